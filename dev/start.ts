import concurrently from 'concurrently';

import { DEMO_ACCOUNT } from './demo/demoAccount';
import { seedDemoAccount } from './demo/seedDemoAccount';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './server/database';
import { startMailServer, type ReceivedMail } from './server/mailServer';
import { ROOT_DIRECTORY } from './server/paths';
import { startServerProcess, type ServerProcess } from './server/serverProcess';

const API_PORT = 8080;
const API_URL = `http://localhost:${API_PORT}`;
const PREVIEW_URL = 'http://localhost:8090';
const PREVIEW_ORIGINS = [PREVIEW_URL, 'http://127.0.0.1:8090'];
const METRO_URL = 'http://localhost:8081';

/** Expo then needs neither a network nor a terminal. */
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

async function runDevEnvironment(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const mailServer = await startMailServer(printMail);

  console.log('Building and starting the server…');
  const server = await startServerProcess({
    databaseUrl,
    smtpPort: mailServer.port,
    port: API_PORT,
    corsOrigins: PREVIEW_ORIGINS,
    onLogLine: line => console.log(`[api] ${line}`),
  });
  try {
    await seedDemoAccount({ baseUrl: server.baseUrl, databaseUrl });
    printAddresses();
    await runBundlers(server);
  } finally {
    await server.stop();
    await mailServer.stop();
  }
}

/** Runs until Ctrl-C, or until a bundler or `server` exits. */
async function runBundlers(server: ServerProcess): Promise<void> {
  const { commands, result } = concurrently(
    [
      {
        name: 'browser',
        command: 'npm start --silent --workspace dev/browser',
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: API_URL },
      },
      {
        name: 'phone',
        command: 'npm start --silent --workspace dev/device',
        env: EXPO_ENVIRONMENT,
      },
    ],
    { cwd: ROOT_DIRECTORY, killOthersOn: ['success', 'failure'] },
  );
  void server.exited.then(() => commands.forEach(command => command.kill()));
  // concurrently has already printed which command failed.
  await result.catch(() => (process.exitCode = 1));
}

function printAddresses(): void {
  console.log(`
  Browser preview   ${PREVIEW_URL}
  Metro for phones  ${METRO_URL}
  API               ${API_URL}
  Demo login        ${DEMO_ACCOUNT.email} / ${DEMO_ACCOUNT.password}

  Password reset mail is printed here. Ctrl-C stops everything.
`);
}

function printMail({ recipient, body }: ReceivedMail): void {
  console.log(`To: ${recipient}\n\n${body}`.replace(/^/gm, '[mail] '));
}

runDevEnvironment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
