import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { ARTIFACTS_DIRECTORY, ROOT_DIRECTORY } from '@dev/server/paths';
import { startTestServer } from '@dev/server/testServer';
import sirv from 'sirv';

const PREVIEW_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, 'preview');

export type Teardown = () => Promise<void>;

type PreviewOptions = { isMinified: boolean };

function exportPreview({ isMinified }: PreviewOptions): void {
  const flags = ['--platform', 'web', '--output-dir', PREVIEW_DIRECTORY];
  if (!isMinified) flags.push('--no-minify');
  execFileSync('npx', ['expo', 'export', ...flags], {
    cwd: path.join(ROOT_DIRECTORY, 'dev/browser'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/**
 * Serves a production bundle of the browser preview, and the Go server on a new database.
 * Set E2E_PREVIEW_URL and E2E_API_URL to use a running `npm run dev` instead.
 */
export async function startTestEnvironment(options: PreviewOptions): Promise<Teardown | undefined> {
  if (process.env.E2E_PREVIEW_URL) return undefined;

  exportPreview(options);
  const fileServer = createServer(sirv(PREVIEW_DIRECTORY)).listen(0, '127.0.0.1').unref();
  await once(fileServer, 'listening');
  const previewUrl = `http://127.0.0.1:${(fileServer.address() as AddressInfo).port}`;
  const server = await startTestServer({ corsOrigins: [previewUrl] });

  process.env.E2E_PREVIEW_URL = previewUrl;
  process.env.E2E_API_URL = server.baseUrl;
  process.env.E2E_MAIL_DIRECTORY = server.mailDirectory;
  return async () => {
    fileServer.close();
    await server.stop();
  };
}
