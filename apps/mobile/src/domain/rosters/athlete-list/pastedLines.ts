import { splitLines } from '@/domain/text/normalizeText';

import { isListForm } from './majority';

export const MAX_LINE_COUNT = 2000;

// A spreadsheet copies an empty row as its delimiters.
const CONTENT_PATTERN = /[^\s,;|"\u200b]/;
const RECIPIENT_ADDRESS_PATTERN = /(\S) ?<[^\s<>@]+@[^\s<>@]+>/g;
// A row of a PDF or a text table: no delimiter, and a gap wider than a stray double space.
const ALIGNED_ROW_PATTERN = /^[^\t;|]*[^\s,;|] {3,}[^\s,;|(]/;
const COLUMN_GAP_PATTERN = /([^\s,]) {2,}/g;

/** `lineNumber` starts at 1 and counts blank lines, as an editor or a spreadsheet does. */
export type PastedLine = { lineNumber: number; text: string };

export function listLines(text: string): PastedLine[] {
  return splitLines(text).map((lineText, index) => ({ lineNumber: index + 1, text: lineText }));
}

export function hasContent(line: PastedLine): boolean {
  return CONTENT_PATTERN.test(line.text);
}

/** Removes the addresses of mail recipients, and puts tabs between columns aligned with spaces. */
export function normalizeLines(lines: PastedLine[]): PastedLine[] {
  const isAligned = isListForm(lines.filter(hasContent), line =>
    ALIGNED_ROW_PATTERN.test(line.text),
  );
  return lines.map(line => {
    const text = line.text.replace(RECIPIENT_ADDRESS_PATTERN, '$1');
    return { ...line, text: isAligned ? text.replace(COLUMN_GAP_PATTERN, '$1\t') : text };
  });
}

/** Returns the first line past `MAX_LINE_COUNT`. Blank lines do not count toward the limit. */
export function findLineOverLimit(text: string): PastedLine | undefined {
  return listLines(text).filter(hasContent)[MAX_LINE_COUNT];
}
