import type { Client } from 'pg';
import { signUp } from '@dev/server/apiRequests';
import type { Change } from '@/data/local/changes';
import { createAccountApi } from '@/data/remote/accountApi';
import { createHttpClient } from '@/data/remote/httpClient';
import type { Schemas } from '@/data/remote/Schemas';

const ACCOUNT_TABLES = [
  'sync_checkpoints',
  'rosters',
  'athletes',
  'protocols',
  'targets',
  'sessions',
  'sets',
  'jumps',
  'settings',
];

export type ServerAccount = Awaited<ReturnType<typeof createServerAccount>>;

/** A new account on the Go server. `postgres` is connected to that server's database. */
export async function createServerAccount(baseUrl: string, postgres: Client) {
  const { token, userId } = await signUp(baseUrl, {
    email: `${crypto.randomUUID()}@example.com`,
    password: 'integration test',
  });

  const { postSync } = createAccountApi(createHttpClient(baseUrl), {
    sendAuthorized: sendRequest => sendRequest(token),
    close: jest.fn(),
  });

  async function pullAllChanges() {
    const changes: Change[] = [];
    let response: Schemas['SyncResponse'] | undefined;
    do {
      response = await postSync({ cursor: response?.cursor ?? null, changes: [] });
      changes.push(...response.changes);
    } while (response.hasMore);
    return changes;
  }

  async function dumpRows(table: string, ownerColumn: string) {
    const { rows } = await postgres.query<{ dump: string | null }>(
      `SELECT json_agg(t)::text AS dump FROM ${table} t WHERE ${ownerColumn} = $1`,
      [userId],
    );
    return rows[0]!.dump;
  }

  /** Returns a function that restores the account's current rows, and keeps its auth session. */
  async function createBackup() {
    const userDump = await dumpRows('users', 'id');
    const dumpsByTable = new Map<string, string | null>();
    for (const table of ACCOUNT_TABLES) dumpsByTable.set(table, await dumpRows(table, 'owner_id'));

    return async () => {
      await postgres.query(
        `UPDATE users SET sync_version = backup.sync_version, checkpoint_id = backup.checkpoint_id
         FROM json_populate_recordset(NULL::users, $1) backup WHERE users.id = backup.id`,
        [userDump],
      );
      for (const [table, dump] of dumpsByTable) {
        await postgres.query(`DELETE FROM ${table} WHERE owner_id = $1`, [userId]);
        await postgres.query(
          `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
          [dump],
        );
      }
    };
  }

  return { postSync, pullAllChanges, createBackup };
}
