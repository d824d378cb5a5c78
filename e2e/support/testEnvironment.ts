import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { ARTIFACTS_DIRECTORY, ROOT_DIRECTORY } from '@dev/server/paths';
import { startTestServer, type TestServer } from '@dev/server/testServer';
import sirv from 'sirv';

const PREVIEW_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, 'preview');

export type TestEnvironment = { previewUrl: string; server: TestServer; stop: () => Promise<void> };

function exportPreview(): void {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY], {
    cwd: path.join(ROOT_DIRECTORY, 'dev/browser'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves a production bundle of the browser preview, and the Go server on a new database. */
export async function startTestEnvironment(): Promise<TestEnvironment> {
  exportPreview();
  const fileServer = createServer(sirv(PREVIEW_DIRECTORY)).listen(0, '127.0.0.1').unref();
  await once(fileServer, 'listening');
  const previewUrl = `http://127.0.0.1:${(fileServer.address() as AddressInfo).port}`;
  const server = await startTestServer({ corsOrigins: [previewUrl] });

  return {
    previewUrl,
    server,
    async stop() {
      fileServer.close();
      await server.stop();
    },
  };
}
