import { seedChanges } from '@dev/builders/seedRecords';
import { getSettings, updateSettings } from '../settings';
import { createTestPhone } from './testPhone';

it('defaults to centimeters with sound on', () => {
  expect(getSettings(createTestPhone().database)).toEqual({ units: 'cm', soundOn: true });
});

it('keeps the other settings when one changes', () => {
  const { database } = createTestPhone();

  updateSettings(database, { units: 'in' });
  updateSettings(database, { soundOn: false });

  expect(getSettings(database)).toMatchObject({ units: 'in', soundOn: false });
});

it('applies settings that arrive from another phone', () => {
  const source = createTestPhone().database;
  const { database } = createTestPhone();
  updateSettings(source, { units: 'in' });

  seedChanges(database, [...source.syncStore.scanPendingChanges()]);

  expect(getSettings(database).units).toBe('in');
});
