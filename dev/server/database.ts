import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const MAINTENANCE_DATABASE = 'postgres';

/** DATABASE_URL, or `airmark_dev` on the server that `psql` reaches without arguments. */
export function getDevDatabaseUrl(): string {
  const environment: Record<string, string | undefined> = process.env;
  if (environment.DATABASE_URL) {
    return environment.DATABASE_URL;
  }
  // A default Linux installation needs a password over TCP, but none over its socket.
  const socketName = `.s.PGSQL.${environment.PGPORT ?? 5432}`;
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/${socketName}`),
  );
  const parameters = new URLSearchParams({
    host: environment.PGHOST ?? socketDirectory ?? 'localhost',
    user: environment.PGUSER ?? userInfo().username,
  });
  return `postgres:///airmark_dev?${parameters.toString()}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withDatabaseClient(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), async client => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
      );
    }
  });
}

/** Close all clients first. `WITH (FORCE)` would fail for an ordinary role while autovacuum runs. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withDatabaseClient(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), client =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)}`),
  );
}

export async function withDatabaseClient<T>(
  databaseUrl: string,
  run: (client: Client) => Promise<T>,
): Promise<T> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code}). ` +
        'Start it with a role that may create databases, or set DATABASE_URL.',
      { cause },
    );
  });
  try {
    return await run(client);
  } finally {
    await client.end();
  }
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}
