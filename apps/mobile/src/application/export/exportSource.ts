import type { LocalDatabase } from '@/data/local/localDatabase';
import type { Athlete, Roster, Session } from '@/domain/records/records';

export const EXPORT_SCOPES = ['athlete', 'roster', 'session'] as const;

export type ExportScope = (typeof EXPORT_SCOPES)[number];

/** The athlete, roster or session whose jumps are exported. */
export type ExportSource = { scope: ExportScope; id: string };

/** The source's roster, and its athlete or session if that is the scope. */
export type SourceRecords = {
  roster: Roster;
  rosterSize: number;
  athlete?: Athlete;
  session?: Session;
};

/** Returns undefined if the source is deleted. */
export function getSourceRecords(
  database: LocalDatabase,
  { scope, id }: ExportSource,
): SourceRecords | undefined {
  const athlete = scope === 'athlete' ? database.athletes.get(id) : undefined;
  const session = scope === 'session' ? database.sessions.get(id) : undefined;
  const rosterId = scope === 'roster' ? id : (athlete ?? session)?.rosterId;
  const roster = rosterId === undefined ? undefined : database.rosters.get(rosterId);
  if (roster === undefined) return undefined;
  const rosterSize = database.athletes.listBy('rosterId', roster.id).length;
  return { roster, rosterSize, athlete, session };
}
