import type { LocalDatabase } from '@/data/local/localDatabase';
import type { Roster } from '@/domain/records/records';
import type { Clock } from '@/platform/clock/Clock';

export function createRoster(database: LocalDatabase, clock: Clock, name: string): Roster {
  return database.rosters.create({ name, createdAt: new Date(clock.now()).toISOString() });
}
