import { buildAthlete, buildJump } from '@dev/builders/recordBuilders';
import { createJumps, createTestPhone, listAirTimes } from '@/data/local/__tests__/testPhone';
import { runSync } from '../runSync';
import { createSyncedPhones } from './testAccount';

afterEach(() => jest.restoreAllMocks());

it('carries a jump to another phone', async () => {
  const { phone, otherPhone, set, syncPhones } = await createSyncedPhones();
  const jump = phone.database.jumps.create(buildJump({ setId: set.id }));

  await syncPhones(phone, otherPhone);

  expect(otherPhone.database.jumps.listBy('setId', set.id)).toEqual([jump]);
});

it('carries a deletion to another phone', async () => {
  const { phone, otherPhone, roster, syncPhones } = await createSyncedPhones();
  phone.database.rosters.delete(roster.id);

  await syncPhones(phone, otherPhone);

  expect(otherPhone.database.rosters.listAll()).toEqual([]);
});

it('keeps the later of two conflicting edits, whichever syncs last', async () => {
  const { phone, otherPhone, roster, syncPhones } = await createSyncedPhones();
  phone.clock.nowMs += 2000;
  phone.database.rosters.update(roster.id, { name: 'Later' });
  otherPhone.database.rosters.update(roster.id, { name: 'Earlier' });

  await syncPhones(phone, otherPhone, phone);

  expect([phone, otherPhone].map(({ database }) => database.rosters.get(roster.id)?.name)).toEqual([
    'Later',
    'Later',
  ]);
});

it('fails on a 200 response that is not from the sync route', async () => {
  const { phone, postSync, syncPhones } = await createSyncedPhones();
  postSync.mockResolvedValue('<html>' as never);

  await expect(syncPhones(phone)).rejects.toThrow('Expected 0 pushResults');
});

describe('paging', () => {
  it('pushes at most 1,000 records per request', async () => {
    const { phone, set, syncPhones, listPushSizes } = await createSyncedPhones();
    createJumps(phone.database, set.id, 2001);

    await syncPhones(phone);

    expect(listPushSizes()).toEqual([1000, 1000, 1]);
  });

  it('pushes at most 4 MiB per request', async () => {
    const { phone, roster, postSync, syncPhones } = await createSyncedPhones();
    const athlete = buildAthlete({ rosterId: roster.id, notes: '跳'.repeat(2000) });
    phone.database.athletes.createMany(Array.from({ length: 1000 }, () => athlete));

    await syncPhones(phone);

    const byteCounts = postSync.mock.calls.map(([request]) =>
      Buffer.byteLength(JSON.stringify(request)),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(4 * 1024 * 1024);
    expect(phone.database.syncStore.getPendingCount()).toBe(0);
  });

  it('pulls every page and reports progress after each', async () => {
    const { phone, set, postSync, syncPhones } = await createSyncedPhones();
    createJumps(phone.database, set.id, 1500);
    await syncPhones(phone);
    const onProgress = jest.fn();

    await runSync({ syncStore: createTestPhone().database.syncStore, postSync, onProgress });

    expect(onProgress.mock.calls).toEqual([
      [{ pushedCount: 0, pulledCount: 1000 }],
      [{ pushedCount: 0, pulledCount: 1504 }],
    ]);
  });

  it('lets another task run while it applies a page', async () => {
    const { phone, otherPhone, set, syncPhones } = await createSyncedPhones();
    createJumps(phone.database, set.id, 100);
    await syncPhones(phone);
    // Each storage write takes 1 ms on the mocked clock.
    jest
      .spyOn(performance, 'now')
      .mockImplementation(() => otherPhone.storage.getAccessCounts().writeCount);
    let jumpCountInOtherTask;
    setTimeout(() => (jumpCountInOtherTask = listAirTimes(otherPhone.database, set.id).length), 0);

    await syncPhones(otherPhone);

    expect(jumpCountInOtherTask).toBe(25);
  });
});

describe('a rejected record', () => {
  const MASS_ERROR = { field: 'massKg', reason: 'must be at most 250' };

  async function pushRejectedAthleteAndValidJump() {
    const context = await createSyncedPhones();
    const { phone, athlete, set } = context;
    context.validateChange.mockImplementation(change =>
      change.type === 'athlete' && change.massKg === 900 ? MASS_ERROR : undefined,
    );
    phone.database.athletes.update(athlete.id, { massKg: 900 });
    phone.database.jumps.create(buildJump({ setId: set.id, airMs: 500 }));
    await context.syncPhones(phone);
    return { ...context, syncStore: phone.database.syncStore };
  }

  it('blocks no other record', async () => {
    const { otherPhone, set, syncPhones } = await pushRejectedAthleteAndValidJump();

    await syncPhones(otherPhone);

    expect(listAirTimes(otherPhone.database, set.id)).toEqual([500]);
  });

  it('stays failed, with its reason, across a relaunch', async () => {
    const { phone, athlete } = await pushRejectedAthleteAndValidJump();

    expect(phone.relaunch().syncStore.listFailedChanges()).toMatchObject([
      { change: { id: athlete.id }, error: MASS_ERROR },
    ]);
  });

  it('is not pushed by the next sync', async () => {
    const { phone, syncPhones, listPushSizes } = await pushRejectedAthleteAndValidJump();

    await syncPhones(phone);

    expect(listPushSizes()).toEqual([2, 0]);
  });

  it('syncs once it is corrected', async () => {
    const { phone, otherPhone, athlete, syncPhones } = await pushRejectedAthleteAndValidJump();

    phone.database.athletes.update(athlete.id, { massKg: 90 });
    await syncPhones(phone, otherPhone);

    expect(otherPhone.database.athletes.get(athlete.id)?.massKg).toBe(90);
  });

  it('is cleared by a retry after a newer version arrives', async () => {
    const { phone, otherPhone, athlete, syncStore, syncPhones } =
      await pushRejectedAthleteAndValidJump();
    otherPhone.clock.nowMs += 1000;
    otherPhone.database.athletes.update(athlete.id, { massKg: 90 });
    await syncPhones(otherPhone, phone);

    syncStore.retryFailedChanges();
    await syncPhones(phone);

    expect(syncStore.listFailedChanges()).toEqual([]);
  });
});
