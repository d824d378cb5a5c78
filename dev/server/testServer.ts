import { randomBytes } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from './database';
import { saveMail } from './mailbox';
import { startMailServer } from './mailServer';
import { ARTIFACTS_DIRECTORY } from './paths';
import { startServerProcess } from './serverProcess';

export type TestServer = {
  baseUrl: string;
  databaseUrl: string;
  /** For `waitForResetCode`. */
  mailDirectory: string;
  pid: number;
  /** Stops the server and deletes its database and its mail. */
  stop: () => Promise<void>;
};

type TestServerOptions = { port?: number; corsOrigins?: string[] };

/** A test run signs up hundreds of accounts from one address. */
const TEST_ENVIRONMENT = {
  LISTEN_HOST: '127.0.0.1',
  BCRYPT_COST: '4',
  RATE_LIMIT_PER_EMAIL_AND_ADDRESS: '1000000',
  RATE_LIMIT_PER_EMAIL: '1000000',
  RATE_LIMIT_PER_ADDRESS: '1000000',
};

/** Starts the Go server on a new database and, unless `port` is given, on a free port. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const databaseName = `airmark_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  const mailDirectory = path.join(ARTIFACTS_DIRECTORY, 'mail', databaseName);

  await createDatabaseIfMissing(databaseUrl);
  await mkdir(mailDirectory, { recursive: true });
  const mailServer = await startMailServer(mail => saveMail(mailDirectory, mail));

  async function releaseResources(): Promise<void> {
    await mailServer.stop();
    await rm(mailDirectory, { recursive: true, force: true });
    await dropDatabase(databaseUrl);
  }

  try {
    const server = await startServerProcess({
      databaseUrl,
      smtpPort: mailServer.port,
      port: options.port ?? 0,
      corsOrigins: options.corsOrigins ?? [],
      environment: TEST_ENVIRONMENT,
    });
    const stop = (): Promise<void> => server.stop().then(releaseResources);
    return { baseUrl: server.baseUrl, databaseUrl, mailDirectory, pid: server.pid, stop };
  } catch (error) {
    await releaseResources();
    throw error;
  }
}
