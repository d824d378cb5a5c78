import { addDays } from 'date-fns/addDays';

import { withDatabaseClient } from '@dev/server/database';
import { startTestServer, type TestServer } from '@dev/server/testServer';

import { generateDemoSeason } from '../season';
import { seedDemoAccount } from '../seedDemoAccount';

jest.setTimeout(180_000);

const NOW = new Date('2026-03-02T15:00:00Z');

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  await seedDemoAccount(server, NOW);
});

afterAll(() => server.stop());

async function selectRows(sql: string) {
  const { rows } = await withDatabaseClient(server.databaseUrl, client =>
    client.query<object>(sql),
  );
  return rows;
}

it('stores every jump of the demo season', async () => {
  expect(await selectRows('SELECT id FROM jumps')).toHaveLength(
    generateDemoSeason(NOW).jumps.length,
  );
});

it('writes nothing when it runs again on a later day', async () => {
  const versionsBefore = await selectRows('SELECT sync_version FROM users');

  await seedDemoAccount(server, addDays(NOW, 1));

  expect(await selectRows('SELECT sync_version FROM users')).toEqual(versionsBefore);
});
