import fc from 'fast-check';
import { Client } from 'pg';
import {
  buildAthlete,
  buildCustomProtocol,
  buildJump,
  buildTarget,
} from '@dev/builders/recordBuilders';
import { startTestServer, type TestServer } from '@dev/server/testServer';
import {
  ACCOUNT_ID,
  createJumps,
  createSetWithParents,
  createTestPhone,
  listAirTimes,
  type TestPhone,
} from '@/data/local/__tests__/testPhone';
import { openAccountFiles } from '@/data/local/accountFiles';
import type { Change } from '@/data/local/changes';
import { getParentId, listParentRelations } from '@/data/local/relations';
import { updateSettings } from '@/data/local/settings';
import { isCascadedTombstone } from '@/data/local/versions';
import type { SyncFields } from '@/domain/records/records';
import { runSync } from '../runSync';
import { listVisibleRecords } from './simulation/edits';
import { createServerAccount } from './simulation/serverAccount';
import { runSimulation } from './simulation/simulation';
import { stepsArbitrary } from './simulation/steps';

const SEED = Number(process.env.SYNC_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 30);
/** Starting compiles the server, and dropping its database waits for a PostgreSQL checkpoint. */
const SERVER_HOOK_TIMEOUT_MS = 300_000;
/** Includes time to shrink a failing scenario. */
const PROPERTY_TIMEOUT_MS = 300_000 + SEED_COUNT * 2000;

let server: TestServer;
let postgres: Client;

jest.setTimeout(30_000);

beforeAll(async () => {
  server = await startTestServer();
  postgres = new Client({ connectionString: server.databaseUrl });
  await postgres.connect();
}, SERVER_HOOK_TIMEOUT_MS);

afterAll(async () => {
  await postgres?.end();
  await server?.stop();
}, SERVER_HOOK_TIMEOUT_MS);

function listStoredRecords({ storage }: TestPhone) {
  return [...openAccountFiles(storage, ACCOUNT_ID).records.scanRecords()].map(
    ({ record }) => record,
  );
}

function listVersions(records: SyncFields[]) {
  return records.map(({ id, changeId }) => `${id} ${changeId}`).sort();
}

function listVisibleVersions({ database }: TestPhone) {
  return listVersions(Object.values(listVisibleRecords(database)).flat());
}

function listCascadedTombstonesWithoutDeletedParent(changes: Change[]) {
  const undeletedIds = changes.filter(change => change.deletedAt === null).map(({ id }) => id);
  return changes
    .filter(isCascadedTombstone)
    .filter(change =>
      listParentRelations(change.type).every(relation =>
        undeletedIds.includes(getParentId(change, relation)),
      ),
    );
}

async function syncToNewPhone(phone: TestPhone) {
  const { postSync } = await createServerAccount(server.baseUrl, postgres);
  const newPhone = createTestPhone();
  await runSync({ syncStore: phone.database.syncStore, postSync });
  await runSync({ syncStore: newPhone.database.syncStore, postSync });
  return newPhone;
}

it('carries every field of every record type to another phone', async () => {
  const phone = createTestPhone();
  const { database } = phone;
  const { athlete, session, set } = createSetWithParents(database);
  database.athletes.update(athlete.id, {
    bib: '02',
    birthDate: '2008-02-29',
    sex: 'F',
    massKg: 72.5,
    notes: 'O’Neill 🏐',
  });
  database.sessions.update(session.id, { athleteIds: [athlete.id], matId: 'AA:BB' });
  database.protocols.create(buildCustomProtocol());
  database.targets.create(buildTarget({ sessionId: session.id, athleteId: athlete.id }));
  database.jumps.create(buildJump({ setId: set.id, groundMs: 213 }));
  updateSettings(database, { units: 'in' });

  const newPhone = await syncToNewPhone(phone);

  expect(new Set(listStoredRecords(newPhone))).toEqual(new Set(listStoredRecords(phone)));
});

it('carries 2,500 jumps to another phone in pages', async () => {
  const phone = createTestPhone();
  const { set } = createSetWithParents(phone.database);
  createJumps(phone.database, set.id, 2500);

  const newPhone = await syncToNewPhone(phone);

  expect(listAirTimes(newPhone.database, set.id)).toHaveLength(2500);
});

it('marks only the record that the server rejects as failed', async () => {
  const phone = createTestPhone();
  const { set } = createSetWithParents(phone.database);
  phone.database.jumps.createMany([5000, 500].map(airMs => buildJump({ setId: set.id, airMs })));

  const newPhone = await syncToNewPhone(phone);

  expect(phone.database.syncStore.listFailedChanges()).toMatchObject([
    { error: { field: 'airMs' } },
  ]);
  expect(listAirTimes(newPhone.database, set.id)).toEqual([500]);
});

it.each([
  ['deleting', 'moving'],
  ['moving', 'deleting'],
] as const)(
  'keeps a set that was moved before its old athlete was deleted, if the %s phone syncs first',
  async (firstName, secondName) => {
    const { postSync } = await createServerAccount(server.baseUrl, postgres);
    const phones = { moving: createTestPhone(), deleting: createTestPhone() };
    async function syncPhones(...names: (keyof typeof phones)[]) {
      for (const name of names)
        await runSync({ syncStore: phones[name].database.syncStore, postSync });
    }
    const { database } = phones.moving;
    const { roster, athlete, set } = createSetWithParents(database);
    const newAthlete = database.athletes.create(buildAthlete({ rosterId: roster.id }));
    database.jumps.create(buildJump({ setId: set.id, airMs: 500 }));
    await syncPhones('moving', 'deleting');
    database.sets.update(set.id, { athleteId: newAthlete.id });
    phones.deleting.clock.nowMs += 60_000;
    phones.deleting.database.athletes.delete(athlete.id);

    await syncPhones(firstName, secondName, firstName);

    const expectedRecords = { sets: [{ athleteId: newAthlete.id }], jumps: [{ airMs: 500 }] };
    expect(listVisibleRecords(phones.moving.database)).toMatchObject(expectedRecords);
    expect(listVisibleRecords(phones.deleting.database)).toMatchObject(expectedRecords);
  },
);

it(
  'converges three phones under mixed faults, with nothing lost or duplicated',
  async () => {
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      const account = await createServerAccount(server.baseUrl, postgres);

      const { phones, serverChanges, lostChanges } = await runSimulation(account, steps);

      const jumpIndexes = serverChanges.flatMap(change =>
        change.type === 'jump' ? [change.index] : [],
      );
      expect(lostChanges).toEqual([]);
      expect(listCascadedTombstonesWithoutDeletedParent(serverChanges)).toEqual([]);
      expect(jumpIndexes).toEqual([...new Set(jumpIndexes)]);
      for (const phone of phones) {
        expect(listVersions(listStoredRecords(phone))).toEqual(listVersions(serverChanges));
        expect(listVisibleVersions(phone)).toEqual(listVisibleVersions(phones[0]!));
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: SEED_COUNT });
  },
  PROPERTY_TIMEOUT_MS,
);
