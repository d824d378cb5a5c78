import { buildJump } from '@dev/builders/recordBuilders';
import {
  listAirTimes,
  OUTBOX_STORE_ID,
  RECORDS_STORE_ID,
  type TestPhone,
} from '@/data/local/__tests__/testPhone';
import { createSyncedPhones, NETWORK_ERROR } from './testAccount';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

async function createScenario() {
  const context = await createSyncedPhones();
  const { phone, otherPhone, set, syncPhones } = context;
  return {
    ...context,
    saveJump: ({ database }: TestPhone, airMs: number) =>
      database.jumps.create(buildJump({ setId: set.id, airMs })),
    async expectBothPhonesToConvergeOn(expectedAirTimes: number[]) {
      await syncPhones(phone, otherPhone, phone);
      expect(listAirTimes(phone.database, set.id)).toEqual(expectedAirTimes);
      expect(listAirTimes(otherPhone.database, set.id)).toEqual(expectedAirTimes);
    },
  };
}

function listIntegersBelow(limit: number) {
  return Array.from({ length: limit }, (_, index) => index);
}

describe('nothing is lost or duplicated by', () => {
  it('a lost response', async () => {
    const { phone, postSync, handleSync, ...scenario } = await createScenario();
    scenario.saveJump(phone, 500);
    postSync.mockImplementationOnce(request =>
      handleSync(request).then(() => Promise.reject(NETWORK_ERROR)),
    );

    await expect(scenario.syncPhones(phone)).rejects.toBe(NETWORK_ERROR);

    await scenario.expectBothPhonesToConvergeOn([500]);
  });

  it('a request that is repeated after a later edit', async () => {
    const { phone, postSync, handleSync, ...scenario } = await createScenario();
    scenario.saveJump(phone, 500);
    const deletedJump = scenario.saveJump(phone, 600);
    await scenario.syncPhones(phone);
    phone.database.jumps.delete(deletedJump.id);
    await scenario.syncPhones(phone);

    await handleSync(postSync.mock.calls[0]![0]);

    await scenario.expectBothPhonesToConvergeOn([500]);
  });

  it('an edit during a push', async () => {
    const { phone, postSync, handleSync, ...scenario } = await createScenario();
    const jump = scenario.saveJump(phone, 500);
    phone.database.jumps.delete(jump.id);
    postSync.mockImplementationOnce(request => {
      phone.database.jumps.restore(jump.id);
      return handleSync(request);
    });

    await scenario.syncPhones(phone);

    await scenario.expectBothPhonesToConvergeOn([500]);
  });

  it('a clock that is a year ahead', async () => {
    const { phone, otherPhone, ...scenario } = await createScenario();
    otherPhone.clock.nowMs += YEAR_MS;
    const jump = scenario.saveJump(otherPhone, 500);
    await scenario.syncPhones(otherPhone, phone);

    phone.database.jumps.update(jump.id, { airMs: 600 });

    await scenario.expectBothPhonesToConvergeOn([600]);
  });

  it('a clock that is a year behind', async () => {
    const { phone, ...scenario } = await createScenario();
    phone.clock.nowMs -= YEAR_MS;

    scenario.saveJump(phone, 500);

    await scenario.expectBothPhonesToConvergeOn([500]);
  });

  // The second write is the outbox entry. Before it, the jump was never counted.
  it.each([
    [0, [500]],
    [1, [500]],
    [2, [500, 600]],
    [3, [500, 600]],
    [4, [500, 600]],
  ])('a kill after %i writes of a save', async (afterCount, expectedAirTimes) => {
    const { phone, ...scenario } = await createScenario();
    scenario.saveJump(phone, 500);

    phone.storage.failWrites({ afterCount });
    expect(() => scenario.saveJump(phone, 600)).toThrow('write failure');
    phone.relaunch();

    await scenario.expectBothPhonesToConvergeOn(expectedAirTimes);
  });

  it.each(listIntegersBelow(7))('a kill after %i writes of a sync', async afterCount => {
    const { phone, otherPhone, ...scenario } = await createScenario();
    scenario.saveJump(phone, 500);
    scenario.saveJump(otherPhone, 600);
    await scenario.syncPhones(otherPhone);

    phone.storage.failWrites({ afterCount });
    await expect(scenario.syncPhones(phone)).rejects.toThrow('write failure');
    phone.relaunch();

    await scenario.expectBothPhonesToConvergeOn([500, 600]);
  });

  it('full storage during a sync', async () => {
    const { phone, otherPhone, ...scenario } = await createScenario();
    scenario.saveJump(phone, 500);
    scenario.saveJump(otherPhone, 600);
    await scenario.syncPhones(otherPhone);

    phone.storage.failWrites({ afterCount: 5 });
    await expect(scenario.syncPhones(phone)).rejects.toThrow('write failure');
    phone.storage.allowWrites();

    await scenario.expectBothPhonesToConvergeOn([500, 600]);
  });

  it('full storage during a save that is later repeated', async () => {
    const { phone, ...scenario } = await createScenario();

    phone.storage.failWrites({ afterCount: 2 });
    expect(() => scenario.saveJump(phone, 500)).toThrow('write failure');
    await expect(scenario.syncPhones(phone)).rejects.toThrow('write failure');
    phone.storage.allowWrites();
    scenario.saveJump(phone, 500);

    await scenario.expectBothPhonesToConvergeOn([500]);
  });

  it.each([RECORDS_STORE_ID, OUTBOX_STORE_ID])('a corrupt %s file', async storeId => {
    const { phone, ...scenario } = await createScenario();
    scenario.saveJump(phone, 500);
    await scenario.syncPhones(phone);
    scenario.saveJump(phone, 600);

    phone.storage.corruptStore(storeId, key => key.startsWith('jump/'));
    phone.relaunch();

    await scenario.expectBothPhonesToConvergeOn([500, 600]);
  });

  it('a server database restored to an earlier state', async () => {
    const { phone, otherPhone, recordLog, ...scenario } = await createScenario();
    const restoreBackup = recordLog.createBackup();
    scenario.saveJump(phone, 500);
    await scenario.syncPhones(phone);

    restoreBackup();
    // This jump takes the version number that the dropped one had.
    scenario.saveJump(otherPhone, 600);
    await scenario.syncPhones(otherPhone);

    await scenario.expectBothPhonesToConvergeOn([500, 600]);
  });

  it.each(listIntegersBelow(4))(
    'a server restore after a kill %i writes into a sync',
    async afterCount => {
      const { phone, recordLog, ...scenario } = await createScenario();
      const restoreBackup = recordLog.createBackup();
      scenario.saveJump(phone, 500);

      phone.storage.failWrites({ afterCount });
      await expect(scenario.syncPhones(phone)).rejects.toThrow('write failure');
      phone.relaunch();
      restoreBackup();

      await scenario.expectBothPhonesToConvergeOn([500]);
    },
  );
});
