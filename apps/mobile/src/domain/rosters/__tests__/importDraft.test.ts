import { correctDraftLine, EMPTY_IMPORT_DRAFT, replaceDraftText } from '../importDraft';
import { buildIdentity } from './identities';

const SAM = buildIdentity('Sam', 'Reed');
const DRAFT = correctDraftLine(
  replaceDraftText(EMPTY_IMPORT_DRAFT, 'Maya Okafor\nSam Red'),
  2,
  SAM,
);

function listCorrections(text: string) {
  return [...replaceDraftText(DRAFT, text).corrections];
}

describe('replaceDraftText', () => {
  it('keeps a correction when a line is added below it', () => {
    expect(listCorrections('Maya Okafor\nSam Red\nHana Ito')).toEqual([[2, SAM]]);
  });

  it('moves a correction when a line is removed above it', () => {
    expect(listCorrections('Sam Red')).toEqual([[1, SAM]]);
  });

  it('drops a correction when its line changes', () => {
    expect(listCorrections('Maya Okafor\nHana Ito')).toEqual([]);
  });
});
