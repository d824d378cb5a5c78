import type { RecordFields, Settings } from '@/domain/records/records';
import type { LocalDatabase } from './localDatabase';

/** The same on every phone, so that an account's settings merge into one record. */
const SETTINGS_ID = '00000000-0000-4000-8000-000000000100';

const DEFAULT_SETTINGS: RecordFields<Settings> = { units: 'cm', soundOn: true };

export function getSettings(database: LocalDatabase): RecordFields<Settings> {
  return database.settings.get(SETTINGS_ID) ?? DEFAULT_SETTINGS;
}

export function updateSettings(
  database: LocalDatabase,
  patch: Partial<RecordFields<Settings>>,
): void {
  database.settings.create({ ...getSettings(database), ...patch }, SETTINGS_ID);
}
