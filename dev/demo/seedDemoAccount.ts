import { toChanges } from '@dev/builders/seedRecords';
import { pushChanges, signUp } from '@dev/server/apiRequests';
import { withDatabaseClient } from '@dev/server/database';

import { DEMO_ACCOUNT } from './demoAccount';
import { generateDemoSeason } from './season';

type SeededServer = { baseUrl: string; databaseUrl: string };

/** Creates the demo account and pushes its season, unless the account exists. */
export async function seedDemoAccount(server: SeededServer, now = new Date()): Promise<void> {
  const { rowCount } = await withDatabaseClient(server.databaseUrl, client =>
    client.query('SELECT FROM users WHERE email = $1', [DEMO_ACCOUNT.email]),
  );
  if (rowCount === 0) {
    const changes = toChanges(generateDemoSeason(now));
    await pushChanges(await signUp(server.baseUrl, DEMO_ACCOUNT), changes);
  }
}
