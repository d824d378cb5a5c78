import Papa from 'papaparse';

import { normalizeEntry } from '../parseAthleteLine';
import { hasUnpairedQuote } from '../validateParsedAthlete';
import { hasContent, type PastedLine } from './pastedLines';

/** In order of precedence: names and notes may contain commas, but rarely the others. */
const DELIMITERS = ['\t', ';', '|', ','];
const MAX_LINES_PER_ROW = 20;
const QUOTED_CELL_PATTERN = /(^|[\t;|,]) *"(?:[^"]|"")*"/g;
const PADDED_QUOTE_PATTERN = /(^|[\t;|,]) +"/g;

export type PastedRow = PastedLine & {
  /** Null for a row with one cell. */
  delimiter: string | null;
  cells: string[];
  hasUnclosedQuote: boolean;
};

function splitCells(
  text: string,
  delimiter: string,
): Pick<PastedRow, 'cells' | 'hasUnclosedQuote'> {
  // Papa Parse accepts spaces after a closing quote only if a delimiter or a line end follows.
  const csv = `${text.replace(PADDED_QUOTE_PATTERN, '$1"')}\n`;
  const { data, errors } = Papa.parse<string[]>(csv, { delimiter, newline: '\n' });
  return { cells: (data[0] ?? []).map(normalizeEntry), hasUnclosedQuote: errors.length > 0 };
}

/** People write a space after a comma, and spreadsheets do not. */
export function isCsvRow(row: PastedRow): boolean {
  return row.delimiter === ',' && /,\S/.test(row.text);
}

/** Each row has its own delimiter, because one paste can mix line forms. */
function chooseDelimiter(text: string, previousRow: PastedRow | undefined): string | null {
  const unquotedText = text.replace(QUOTED_CELL_PATTERN, '$1');
  const continuesCsv =
    previousRow !== undefined &&
    isCsvRow(previousRow) &&
    unquotedText.split(',').length === previousRow.cells.length;
  if (continuesCsv) return ',';
  return DELIMITERS.find(delimiter => unquotedText.includes(delimiter)) ?? null;
}

function splitRow({ lineNumber, text }: PastedLine, previousRow?: PastedRow): PastedRow {
  const delimiter = chooseDelimiter(text, previousRow);
  // Without a delimiter or an escaped quote, a quote belongs to the name: "Bobby" Smith.
  const { cells, hasUnclosedQuote } =
    delimiter === null && !text.includes('""')
      ? { cells: [normalizeEntry(text)], hasUnclosedQuote: false }
      : splitCells(text, delimiter ?? ',');
  return { lineNumber, text, delimiter, cells, hasUnclosedQuote };
}

/**
 * Extends a row with an open quote to the line that closes it. The result must be as wide as the
 * previous row; otherwise the quote is a typo, and must not absorb the athletes after it.
 */
function extendRow(
  row: PastedRow,
  nextLines: PastedLine[],
  previousRow: PastedRow | undefined,
): PastedRow {
  const closingIndex = nextLines.findIndex(line => hasUnpairedQuote(line.text));
  const rowLines = [row, ...nextLines.slice(0, closingIndex + 1)];
  const text = rowLines.map(line => line.text).join('\n');
  const extendedRow = splitRow({ lineNumber: row.lineNumber, text }, previousRow);
  const minCellCount = Math.max(2, previousRow?.cells.length ?? 0);
  return extendedRow.hasUnclosedQuote || extendedRow.cells.length < minCellCount
    ? row
    : extendedRow;
}

export function splitRows(lines: PastedLine[]): PastedRow[] {
  const rows: PastedRow[] = [];
  let nextIndex = 0;
  for (const [index, line] of lines.entries()) {
    if (index < nextIndex || !hasContent(line)) continue;
    const previousRow = rows.at(-1);
    let row = splitRow(line, previousRow);
    if (row.hasUnclosedQuote) {
      row = extendRow(row, lines.slice(index + 1, index + MAX_LINES_PER_ROW), previousRow);
    }
    rows.push(row);
    nextIndex = index + row.text.split('\n').length;
  }
  return rows;
}
