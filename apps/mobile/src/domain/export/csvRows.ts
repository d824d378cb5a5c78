import Papa from 'papaparse';

import { isJumpExcluded, listVisibleJumps, type RecordedSet } from '@/domain/metrics/countedJumps';
import { formatMetricValue } from '@/domain/metrics/units';
import type { Protocol } from '@/domain/protocols/protocol';
import type { Jump } from '@/domain/records/records';
import type { AthleteIdentity } from '@/domain/rosters/athleteName';

const LINE_END = '\r\n';

export const CSV_HEADER = `athlete_first,athlete_last,bib,roster,session_date,protocol,jump_type,set_id,jump_index,height_cm,air_ms,ground_ms,rsi,excluded${LINE_END}`;

// Papa Parse's default pattern misses a formula that contains a line break, and full-width signs.
const FORMULA_PATTERN = /^[=+\-@＝＋－＠\t\r]/;

export type ExportedSet = {
  set: RecordedSet;
  athlete: AthleteIdentity;
  rosterName: string;
  /** YYYY-MM-DD. */
  sessionDate: string;
};

function formatJumpColumns(jump: Jump, protocol: Protocol): string {
  return [
    jump.index,
    formatMetricValue('height', jump.heightCm, 'cm'),
    jump.airMs,
    jump.groundMs ?? '',
    jump.rsi === null ? '' : formatMetricValue('rsi', jump.rsi, 'cm'),
    isJumpExcluded(jump, protocol),
  ].join(',');
}

/**
 * The formatter returns one terminated line for each visible jump of a set. Numbers are always
 * metric. Thousands of sets share a few names, so it encodes each distinct text once.
 */
export function createCsvRowFormatter(): (exportedSet: ExportedSet) => string[] {
  const cellsByText = new Map<string, string>();

  function encodeCell(text: string): string {
    const cachedCell = cellsByText.get(text);
    if (cachedCell !== undefined) return cachedCell;
    const cell = Papa.unparse([[text]], { escapeFormulae: FORMULA_PATTERN });
    cellsByText.set(text, cell);
    return cell;
  }

  return ({ set, athlete: { firstName, lastName, bib }, rosterName, sessionDate }) => {
    const protocol = set.protocolSnapshot;
    const texts = [firstName, lastName, bib ?? '', rosterName, sessionDate, protocol.name];
    const setColumns = [...texts.map(encodeCell), protocol.jumpType, set.id].join(',');
    return listVisibleJumps(set).map(
      jump => `${setColumns},${formatJumpColumns(jump, protocol)}${LINE_END}`,
    );
  };
}
