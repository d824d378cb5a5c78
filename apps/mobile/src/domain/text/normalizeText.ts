// Soft hyphens, zero-width spaces and direction marks. The joiners U+200C and U+200D are kept,
// because Persian and Indic names and some emoji need them.
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const SPACE_OR_CONTROL_PATTERN = /[\s\p{Cc}]+/gu;
const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// NFKC is limited to these, because it also splits "´" and the Thai vowel "ำ" in two.
const LIGATURE_OR_FULL_WIDTH_PATTERN = /[\ufb00-\ufb06\uff01-\uff5e]/g;
// Arabic and Persian digits. The last hexadecimal digit of each code point is its value.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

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

/** Replaces the forms of ASCII characters that PDFs and East Asian or Arabic keyboards produce. */
export function normalizeCharacterForms(text: string): string {
  return text
    .replace(LIGATURE_OR_FULL_WIDTH_PATTERN, character => character.normalize('NFKC'))
    .replace(ARABIC_DIGIT_PATTERN, digit => String(digit.charCodeAt(0) % 16));
}

export function normalizeMultilineText(text: string): string {
  return splitLines(text).map(normalizeLine).join('\n').trim();
}
