import Papa from 'papaparse';

import { isJumpExcluded, listVisibleJumps, type RecordedSet } from '@/domain/metrics/countedJumps';
import { formatMetricValue } from '@/domain/metrics/units';
import type { AthleteIdentity } from '@/domain/rosters/athleteName';

const LINE_END = '\r\n';

export const CSV_HEADER = `athlete_first,athlete_last,bib,roster,session_date,protocol,jump_type,set_id,jump_index,height_cm,air_ms,ground_ms,rsi,excluded${LINE_END}`;

// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export type ExportedSet = {
  set: RecordedSet;
  athlete: AthleteIdentity;
  rosterName: string;
  /** YYYY-MM-DD. */
  sessionDate: string;
};

/** Returns one terminated line for each visible jump of the set. Numbers are always metric. */
export function formatCsvRows({ set, athlete, rosterName, sessionDate }: ExportedSet): string[] {
  const protocol = set.protocolSnapshot;
  // Only the set's columns can need quoting, so they are encoded once for all of its jumps.
  const setColumns = Papa.unparse(
    [
      [
        athlete.firstName,
        athlete.lastName,
        athlete.bib,
        rosterName,
        sessionDate,
        protocol.name,
        protocol.jumpType,
        set.id,
      ],
    ],
    { escapeFormulae: FORMULA_PATTERN },
  );
  return listVisibleJumps(set).map(jump => {
    const jumpColumns = [
      jump.index,
      formatMetricValue('height', jump.heightCm, 'cm'),
      jump.airMs,
      jump.groundMs ?? '',
      jump.rsi === null ? '' : formatMetricValue('rsi', jump.rsi, 'cm'),
      isJumpExcluded(jump, protocol),
    ].join(',');
    return `${setColumns},${jumpColumns}${LINE_END}`;
  });
}
