// Exports the production iOS and Android bundles, and fails if one contains a module from dev/.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ARTIFACTS_DIRECTORY, ROOT_DIRECTORY } from './server/paths';

const OUTPUT_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, 'bundles');
const PLATFORMS = ['ios', 'android'] as const;
const APP_MODULE_PATH = '/apps/mobile/src/App.tsx';

type ExportMetadata = { fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }> };

function readOutputJson<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as T;
}

const platformFlags = PLATFORMS.map(platform => `--platform=${platform}`);
execFileSync(
  'npx',
  ['expo', 'export', ...platformFlags, '--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
  {
    cwd: path.join(ROOT_DIRECTORY, 'apps/mobile'),
  },
);

for (const platform of PLATFORMS) {
  const { bundle } = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes(APP_MODULE_PATH)) {
    throw new Error(`The ${platform} source map does not list ${APP_MODULE_PATH}`);
  }
  const devModulePaths = sources.filter(source => source.startsWith('/dev/'));
  if (devModulePaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devModulePaths.join(', ')}`);
  }
  const sizeMb = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB of Hermes bytecode, ${sources.length} modules`);
}
