import { splitLines } from '@/domain/text/normalizeText';

import type { LineCorrection } from './importPreview';
import type { NameOrder } from './splitName';

/** Everything that the coach has entered for an import that is not saved yet. */
export type ImportDraft = {
  text: string;
  nameOrder: NameOrder;
  /** By line number. */
  corrections: ReadonlyMap<number, LineCorrection>;
};

export const EMPTY_IMPORT_DRAFT: ImportDraft = {
  text: '',
  nameOrder: 'firstLast',
  corrections: new Map(),
};

export function correctDraftLine(
  draft: ImportDraft,
  lineNumber: number,
  correction: LineCorrection,
): ImportDraft {
  return { ...draft, corrections: new Map(draft.corrections).set(lineNumber, correction) };
}

/** A correction follows its line to a new line number, and is dropped if the line's text changes. */
export function replaceDraftText(draft: ImportDraft, text: string): ImportDraft {
  const previousLines = splitLines(draft.text);
  const lines = splitLines(text);
  const addedLineCount = lines.length - previousLines.length;
  const corrections = new Map<number, LineCorrection>();
  for (const [lineNumber, correction] of draft.corrections) {
    // One edit leaves the lines before it in place, and shifts all the lines after it equally.
    const newLineNumber = [lineNumber, lineNumber + addedLineCount].find(
      candidate => lines[candidate - 1] === previousLines[lineNumber - 1],
    );
    if (newLineNumber !== undefined) corrections.set(newLineNumber, correction);
  }
  return { ...draft, text, corrections };
}
