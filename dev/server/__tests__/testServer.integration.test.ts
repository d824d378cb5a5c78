import { signUp } from '../apiRequests';
import { withDatabaseClient } from '../database';
import { waitForResetCode } from '../mailbox';
import { startTestServer, type TestServer } from '../testServer';

jest.setTimeout(180_000);

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

function postJson(path: string, body: object) {
  return fetch(server.baseUrl + path, { method: 'POST', body: JSON.stringify(body) });
}

it('delivers a working reset code over SMTP', async () => {
  const email = 'coach@example.com';
  await signUp(server.baseUrl, { email, password: 'old password' });
  await postJson('/auth/password-reset', { email });

  const code = await waitForResetCode(server.mailDirectory, email);

  const response = await postJson('/auth/password-reset/confirm', {
    email,
    code,
    newPassword: 'new password',
  });
  expect(response.status).toBe(200);
});

it('reports a port that is in use', async () => {
  const port = Number(new URL(server.baseUrl).port);

  await expect(startTestServer({ port })).rejects.toThrow('address already in use');
});

it('drops its database when it stops', async () => {
  const stoppedServer = await startTestServer();

  await stoppedServer.stop();

  await expect(
    withDatabaseClient(stoppedServer.databaseUrl, client => client.query('SELECT 1')),
  ).rejects.toThrow('does not exist');
});
