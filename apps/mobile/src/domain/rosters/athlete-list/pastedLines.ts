import { splitLines } from '@/domain/text/normalizeText';

export const MAX_LINE_COUNT = 2000;

// A spreadsheet copies an empty row as its delimiters.
const CONTENT_PATTERN = /[^\s,;|"\u200b]/;

/** `lineNumber` starts at 1 and counts blank lines, as an editor or a spreadsheet does. */
export type PastedLine = { lineNumber: number; text: string };

export function listLines(text: string): PastedLine[] {
  return splitLines(text).map((lineText, index) => ({ lineNumber: index + 1, text: lineText }));
}

export function hasContent(line: PastedLine): boolean {
  return CONTENT_PATTERN.test(line.text);
}

/** Returns the first line past `MAX_LINE_COUNT`. Blank lines do not count toward the limit. */
export function findLineOverLimit(text: string): PastedLine | undefined {
  return listLines(text).filter(hasContent)[MAX_LINE_COUNT];
}
