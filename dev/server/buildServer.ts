import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { ARTIFACTS_DIRECTORY, SERVER_DIRECTORY } from './paths';

const runCommand = promisify(execFile);

/** Returns the binary's path. `go run` is no substitute: it leaves the server up after SIGTERM. */
export async function buildServer(): Promise<string> {
  await runCommand('go', ['version']).catch((cause: unknown) => {
    throw new Error('Go is not on PATH. Install Go 1.26 or later: https://go.dev/dl/', { cause });
  });

  const outputDirectory = path.join(ARTIFACTS_DIRECTORY, 'server');
  const binaryPath = path.join(outputDirectory, 'airmark-server');
  await mkdir(outputDirectory, { recursive: true });
  await runCommand('go', ['build', '-buildvcs=false', '-o', binaryPath, './cmd/server'], {
    cwd: SERVER_DIRECTORY,
    // On one file system Go renames the binary into place, so parallel test files can all build.
    env: { ...process.env, GOTMPDIR: outputDirectory },
  });
  return binaryPath;
}
