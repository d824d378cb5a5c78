// Soft hyphens, zero-width spaces and direction marks. The joiners U+200C and U+200D are kept,
// because Persian and Indic names and some emoji need them.
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const SPACE_OR_CONTROL_PATTERN = /[\s\p{Cc}]+/gu;
const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK_PATTERN);
}

/** Returns `text` as one trimmed line with single spaces and no invisible or control characters. */
export function normalizeLine(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(SPACE_OR_CONTROL_PATTERN, ' ')
    .trim()
    .normalize('NFC');
}

export function normalizeMultilineText(text: string): string {
  return splitLines(text).map(normalizeLine).join('\n').trim();
}
