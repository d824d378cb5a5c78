import { buildAthlete, buildJump, buildTarget } from '@dev/builders/recordBuilders';
import { createJumps, listAirTimes } from '@/data/local/__tests__/testPhone';
import { createSyncedPhones, NETWORK_ERROR } from './testAccount';

/** Both phones hold a set with one jump. The clock of `otherPhone` is 1 s ahead. */
async function createScenario() {
  const context = await createSyncedPhones();
  const { phone, otherPhone, roster, session, set, recordLog } = context;
  const otherAthlete = phone.database.athletes.create(buildAthlete({ rosterId: roster.id }));
  phone.database.targets.create(buildTarget({ sessionId: session.id }));
  phone.database.jumps.create(buildJump({ setId: set.id, airMs: 500 }));
  await context.syncPhones(phone, otherPhone);
  phone.clock.nowMs += 1000;
  otherPhone.clock.nowMs += 2000;
  return {
    ...context,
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

  it('are not tombstoned if another phone wrote them after the deletion', async () => {
    const { phone, otherPhone, roster, set, ...scenario } = await createScenario();
    phone.database.rosters.delete(roster.id);
    otherPhone.database.jumps.create(buildJump({ setId: set.id, airMs: 600 }));

    await scenario.syncPhones(otherPhone, phone);

    expect(scenario.listUndeletedOnServer()).toMatchObject([{ type: 'jump', airMs: 600 }]);
  });

  it('are kept if the server already holds a later edit of the roster', async () => {
    const { phone, otherPhone, roster, ...scenario } = await createScenario();
    phone.database.rosters.delete(roster.id);
    otherPhone.database.rosters.update(roster.id, { name: 'Juniors' });

    await scenario.syncPhones(otherPhone, phone, otherPhone);

    expect(scenario.listAirTimesByPhone()).toEqual([[500], [500]]);
  });
});

describe('a set that another phone moves away from a deleted athlete', () => {
  it('keeps its jumps if the move is later and syncs last', async () => {
    const { phone, otherPhone, athlete, ...scenario } = await createScenario();
    phone.database.athletes.delete(athlete.id);
    scenario.moveSetOnOtherPhone();
    phone.clock.nowMs += 60_000;

    await scenario.syncPhones(phone, otherPhone, phone);

    expect(scenario.listAirTimesByPhone()).toEqual([[500], [500]]);
  });

  it('keeps its jumps if the move is later and syncs first', async () => {
    const { phone, otherPhone, athlete, ...scenario } = await createScenario();
    phone.database.athletes.delete(athlete.id);
    scenario.moveSetOnOtherPhone();

    await scenario.syncPhones(otherPhone, phone, otherPhone);

    expect(scenario.listAirTimesByPhone()).toEqual([[500], [500]]);
  });

  it('keeps its jumps if the move is earlier and syncs first', async () => {
    const { phone, otherPhone, athlete, ...scenario } = await createScenario();
    scenario.moveSetOnOtherPhone();
    phone.clock.nowMs += 60_000;
    phone.database.athletes.delete(athlete.id);

    await scenario.syncPhones(otherPhone, phone, otherPhone);

    expect(scenario.listAirTimesByPhone()).toEqual([[500], [500]]);
  });

  it('is deleted if the move is earlier and syncs last', async () => {
    const { phone, otherPhone, athlete, set, ...scenario } = await createScenario();
    scenario.moveSetOnOtherPhone();
    phone.clock.nowMs += 60_000;
    phone.database.athletes.delete(athlete.id);

    await scenario.syncPhones(phone, otherPhone);

    expect(otherPhone.database.sets.get(set.id)).toBeUndefined();
  });
});
