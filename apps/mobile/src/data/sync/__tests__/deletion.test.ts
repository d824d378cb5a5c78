import { buildAthlete, buildJump, buildTarget } from '@dev/builders/recordBuilders';
import type { ValidateChange } from '@dev/fakes/server/recordLog';
import { createJumps, listAirTimes } from '@/data/local/__tests__/testPhone';
import { runSync } from '../runSync';
import { createSyncedPhones, NETWORK_ERROR } from './testAccount';

/** Both phones hold a set with one jump. The clock of `otherPhone` is 1 s ahead. */
async function createScenario() {
  const context = await createSyncedPhones();
  const { phone, otherPhone, roster, session, set, recordLog } = context;
  const otherAthlete = phone.database.athletes.create(buildAthlete({ rosterId: roster.id }));
  phone.database.targets.create(buildTarget({ sessionId: session.id }));
  const jump = phone.database.jumps.create(buildJump({ setId: set.id, airMs: 500 }));
  await context.syncPhones(phone, otherPhone);
  phone.clock.nowMs += 1000;
  otherPhone.clock.nowMs += 2000;
  return {
    ...context,
    jump,
    moveSetOnOtherPhone: () =>
      otherPhone.database.sets.update(set.id, { athleteId: otherAthlete.id }),
    listAirTimesByPhone: () =>
      [phone, otherPhone].map(({ database }) => listAirTimes(database, set.id)),
    listUndeletedOnServer: () =>
      recordLog.listChanges().filter(change => change.deletedAt === null),
  };
}

describe('the descendants of a deleted roster', () => {
  it('are all tombstoned on the server, over several pages', async () => {
    const { phone, roster, set, syncPhones, listUndeletedOnServer } = await createScenario();
    createJumps(phone.database, set.id, 1200);

    phone.database.rosters.delete(roster.id);
    await syncPhones(phone);

    expect(listUndeletedOnServer()).toEqual([]);
  });

  it.each([1, 2, 3, 4, 10, 20])(
    'are tombstoned after a kill %i writes into a sync',
    async afterCount => {
      const { phone, roster, syncPhones, listUndeletedOnServer } = await createScenario();
      phone.database.rosters.delete(roster.id);
      phone.storage.failWrites({ afterCount });
      await expect(syncPhones(phone)).rejects.toThrow('write failure');

      phone.relaunch();
      await syncPhones(phone);

      expect(listUndeletedOnServer()).toEqual([]);
    },
  );

  it('are tombstoned after a lost response', async () => {
    const { phone, roster, postSync, handleSync, ...scenario } = await createScenario();
    phone.database.rosters.delete(roster.id);
    postSync.mockImplementationOnce(request =>
      handleSync(request).then(() => Promise.reject(NETWORK_ERROR)),
    );
    await expect(scenario.syncPhones(phone)).rejects.toBe(NETWORK_ERROR);

    await scenario.syncPhones(phone);

    expect(scenario.listUndeletedOnServer()).toEqual([]);
  });

  it('are not tombstoned again by a phone that pulls the deletion', async () => {
    const { phone, otherPhone, roster, postSync, handleSync, ...scenario } = await createScenario();
    phone.database.rosters.delete(roster.id);
    await handleSync({ cursor: null, changes: [...phone.database.syncStore.scanPendingChanges()] });
    postSync.mockClear();

    await scenario.syncPhones(otherPhone);

    expect(scenario.listPushSizes()).toEqual([0]);
  });
});

describe('a rejected write of a roster', () => {
  const rejectRosters: ValidateChange = ({ type }) =>
    type === 'roster' ? { field: 'name', reason: 'is required' } : undefined;

  it('tombstones no descendant if it is a deletion', async () => {
    const { phone, roster, recordLog, validateChange, syncPhones } = await createScenario();
    validateChange.mockImplementation(rejectRosters);

    phone.database.rosters.delete(roster.id);
    await syncPhones(phone);

    expect(recordLog.listChanges().filter(change => change.deletedAt !== null)).toEqual([]);
  });

  it('does not make two phones tombstone and restore its descendants in turn', async () => {
    const { phone, otherPhone, roster, postSync, syncPhones, ...scenario } = await createScenario();
    phone.database.rosters.delete(roster.id);
    await syncPhones(phone);
    scenario.validateChange.mockImplementation(rejectRosters);
    otherPhone.database.rosters.update(roster.id, { name: 'Juniors' });
    await syncPhones(otherPhone);
    postSync.mockClear();

    await syncPhones(phone, otherPhone);

    expect(scenario.listPushSizes()).toEqual([0, 0]);
  });
});

describe.each([
  ['first', ['phone', 'otherPhone', 'phone']],
  ['last', ['otherPhone', 'phone', 'otherPhone']],
] as const)('when the deleting phone syncs %s', (_order, phoneNames) => {
  async function createConflictScenario() {
    const scenario = await createScenario();
    const syncBothPhones = () => scenario.syncPhones(...phoneNames.map(name => scenario[name]));
    return { ...scenario, syncBothPhones };
  }

  it.each([
    ['after the deletion', 0],
    ['before the deletion', -1500],
    ['on a clock that is behind the set itself', -60_000],
  ])('a set keeps its jumps if it left the deleted athlete %s', async (_time, clockOffsetMs) => {
    const { phone, otherPhone, athlete, ...scenario } = await createConflictScenario();
    otherPhone.clock.nowMs += clockOffsetMs;
    scenario.moveSetOnOtherPhone();
    phone.database.athletes.delete(athlete.id);

    await scenario.syncBothPhones();

    expect(scenario.listAirTimesByPhone()).toEqual([[500], [500]]);
  });

  it('a moved set keeps a jump that only the deleting phone held', async () => {
    const { phone, athlete, set, ...scenario } = await createConflictScenario();
    scenario.moveSetOnOtherPhone();
    phone.database.jumps.create(buildJump({ setId: set.id, airMs: 600 }));
    phone.database.athletes.delete(athlete.id);

    await scenario.syncBothPhones();

    expect(scenario.listAirTimesByPhone()).toEqual([
      [500, 600],
      [500, 600],
    ]);
  });

  it('a deleted jump stays deleted after a later move of its set', async () => {
    const { phone, jump, ...scenario } = await createConflictScenario();
    phone.database.jumps.delete(jump.id);
    scenario.moveSetOnOtherPhone();

    await scenario.syncBothPhones();

    expect(scenario.listAirTimesByPhone()).toEqual([[], []]);
  });

  it('a roster that is edited after its deletion comes back with its history', async () => {
    const { phone, otherPhone, roster, ...scenario } = await createConflictScenario();
    phone.database.rosters.delete(roster.id);
    otherPhone.database.rosters.update(roster.id, { name: 'Juniors' });

    await scenario.syncBothPhones();

    expect(scenario.listAirTimesByPhone()).toEqual([[500], [500]]);
  });

  it('a deleted jump stays deleted when its roster comes back', async () => {
    const { phone, otherPhone, roster, jump, ...scenario } = await createConflictScenario();
    phone.database.jumps.delete(jump.id);
    phone.database.rosters.delete(roster.id);
    otherPhone.database.rosters.update(roster.id, { name: 'Juniors' });

    await scenario.syncBothPhones();

    expect(scenario.listAirTimesByPhone()).toEqual([[], []]);
  });
});

describe('the tombstoned jumps of a moved set are restored', () => {
  async function createUnsyncedMove() {
    const scenario = await createScenario();
    scenario.moveSetOnOtherPhone();
    scenario.phone.clock.nowMs += 60_000;
    scenario.phone.database.athletes.delete(scenario.athlete.id);
    await scenario.syncPhones(scenario.phone);
    return scenario;
  }

  const WRITE_COUNTS = [0, 1, 2, 3, 4, 5, 6, 7, 8];

  it.each(WRITE_COUNTS)('after a kill %i writes into a sync', async afterCount => {
    const { phone, otherPhone, syncPhones, listAirTimesByPhone } = await createUnsyncedMove();
    otherPhone.storage.failWrites({ afterCount });
    await expect(syncPhones(otherPhone)).rejects.toThrow('write failure');

    otherPhone.relaunch();
    await syncPhones(otherPhone, phone);

    expect(listAirTimesByPhone()).toEqual([[500], [500]]);
  });

  it.each(WRITE_COUNTS)('after storage fills %i writes into a sync', async afterCount => {
    const { phone, otherPhone, syncPhones, listAirTimesByPhone } = await createUnsyncedMove();
    otherPhone.storage.failWrites({ afterCount });
    await expect(syncPhones(otherPhone)).rejects.toThrow('write failure');

    otherPhone.storage.allowWrites();
    await syncPhones(otherPhone, phone);

    expect(listAirTimesByPhone()).toEqual([[500], [500]]);
  });

  it('by the deleting phone if the moving phone loses its response', async () => {
    const { phone, otherPhone, set, handleSync, syncPhones } = await createUnsyncedMove();
    const changes = [...otherPhone.database.syncStore.scanPendingChanges()];
    await handleSync({ cursor: null, changes });

    await syncPhones(phone);

    expect(listAirTimes(phone.database, set.id)).toEqual([500]);
  });

  it('if the deletion was pulled just before the move', async () => {
    const { phone, otherPhone, athlete, syncPhones, ...scenario } = await createScenario();
    phone.database.athletes.delete(athlete.id);
    await syncPhones(phone, otherPhone);

    scenario.moveSetOnOtherPhone();
    await syncPhones(otherPhone, phone);

    expect(scenario.listAirTimesByPhone()).toEqual([[500], [500]]);
  });
});

it('keeps a jump deleted on a slow clock after another phone clears its cascaded tombstone', async () => {
  const { phone, otherPhone, athlete, jump, syncPhones, ...scenario } = await createScenario();
  phone.database.athletes.delete(athlete.id);
  await syncPhones(phone);
  phone.database.athletes.restore(athlete.id);
  otherPhone.clock.nowMs -= 60_000;
  otherPhone.database.jumps.delete(jump.id);

  await syncPhones(phone, otherPhone, phone);

  expect(scenario.listAirTimesByPhone()).toEqual([[], []]);
});

it.each([0, 1, 2, 3, 4])(
  'keeps the jumps of an athlete who comes back after storage fills %i writes into their deletion',
  async afterCount => {
    const { phone, otherPhone, athlete, set, postSync, syncPhones } = await createScenario();
    phone.database.athletes.delete(athlete.id);
    phone.storage.failWrites({ afterCount });
    await expect(syncPhones(phone)).rejects.toThrow('write failure');
    phone.storage.allowWrites();
    otherPhone.database.athletes.update(athlete.id, { firstName: 'Ana' });
    await syncPhones(otherPhone);

    await runSync({ syncStore: phone.database.syncStore, postSync, pushPageSize: 1 });

    expect(listAirTimes(phone.database, set.id)).toEqual([500]);
  },
);
