import { runInSlices } from '@/data/local/runInSlices';
import { SQUAT_JUMP } from '@/domain/protocols/defaultProtocols';

import { listLatestSessionEntries, loadSessionEntries } from '../sessionEntries';
import { buildDailySessions, maya, seedHistory } from './seedHistory';

describe('loadSessionEntries', () => {
  it('lists the newest session first', async () => {
    const { database, sessions } = seedHistory(buildDailySessions([30, 31]));

    const entries = await runInSlices(loadSessionEntries(database));

    expect(entries.map(entry => entry.session)).toEqual([sessions[1], sessions[0]]);
  });

  it('omits a session whose only jump is deleted', async () => {
    const { database, jumps } = seedHistory(buildDailySessions([30]));
    database.jumps.delete(jumps[0]!.id);

    expect(await runInSlices(loadSessionEntries(database))).toEqual([]);
  });

  it('omits a protocol whose sets are all discarded', async () => {
    const { database } = seedHistory([
      {
        startedAt: '2026-03-02T15:00',
        sets: [
          { athlete: maya, jumps: [30], protocol: SQUAT_JUMP, state: 'discarded' },
          { athlete: maya, jumps: [30], state: 'discarded' },
          { athlete: maya, jumps: [30] },
        ],
      },
    ]);

    const [entry] = await runInSlices(loadSessionEntries(database));

    expect(entry?.protocols.map(protocol => protocol.name)).toEqual(['Countermovement ×3']);
  });
});

describe('listLatestSessionEntries', () => {
  it('is the first eight of all entries', async () => {
    const { database } = seedHistory(buildDailySessions(Array<number>(10).fill(30)));

    const allEntries = await runInSlices(loadSessionEntries(database));

    expect(listLatestSessionEntries(database)).toEqual(allEntries.slice(0, 8));
  });
});
