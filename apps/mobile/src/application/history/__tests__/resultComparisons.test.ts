import { runInSlices } from '@/data/local/runInSlices';
import { COUNTERMOVEMENT } from '@/domain/protocols/defaultProtocols';

import { loadComparisons } from '../resultComparisons';
import { buildDailySessions, maya, seedHistory } from './seedHistory';

const TEN_SESSIONS_AT_30_CM = Array<number>(10).fill(30);

async function compareLastSession({ database, sessions }: ReturnType<typeof seedHistory>) {
  const steps = loadComparisons(database, sessions.at(-1)!.id, COUNTERMOVEMENT.id);
  return (await runInSlices(steps)).get(maya.id)!;
}

it('finds no personal best below a result from before the last ten sessions', async () => {
  const history = seedHistory(buildDailySessions([40, ...TEN_SESSIONS_AT_30_CM, 35]));

  const { personalBest } = await compareLastSession(history);

  expect(personalBest).toBeNull();
});

it('measures a personal best against a result from before the last ten sessions', async () => {
  const history = seedHistory(buildDailySessions([40, ...TEN_SESSIONS_AT_30_CM, 42]));

  const { personalBest } = await compareLastSession(history);

  expect(personalBest?.improvement).toBeCloseTo(2);
});

it('fills the baseline from an older session when a recent one has no jump left', async () => {
  const history = seedHistory(buildDailySessions([40, ...TEN_SESSIONS_AT_30_CM, 29]));
  history.database.jumps.delete(history.jumps[5]!.id);

  const { baseline } = await compareLastSession(history);

  expect(baseline).toMatchObject({ baselineMean: 31 });
});

it('reads no older jump for a result that one of the last ten sessions beats', async () => {
  const history = seedHistory(buildDailySessions([40, ...TEN_SESSIONS_AT_30_CM, 29]));
  const listJumps = jest.spyOn(history.database.jumps, 'listBy');

  await compareLastSession(history);

  expect(listJumps.mock.calls.map(([, setId]) => setId)).not.toContain(history.sets[0]!.id);
});
