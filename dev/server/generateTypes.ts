import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

const GENERATORS = [
  {
    outputPath: 'server/internal/api/api.gen.go',
    command: 'go',
    args: ['tool', 'oapi-codegen', '-config', 'internal/api/oapi-codegen.yaml', 'openapi.yaml'],
  },
  {
    outputPath: 'apps/mobile/src/data/remote/api.generated.ts',
    command: 'openapi-typescript',
    args: ['openapi.yaml'],
  },
];

const { values: flags } = parseArgs({ options: { check: { type: 'boolean' } } });

for (const { outputPath, command, args } of GENERATORS) {
  const source = execFileSync(command, args, { cwd: SERVER_DIRECTORY, encoding: 'utf8' });
  const filePath = path.join(ROOT_DIRECTORY, outputPath);
  if (!flags.check) {
    writeFileSync(filePath, source);
  } else if (readFileSync(filePath, 'utf8') !== source) {
    console.error(`${outputPath} does not match server/openapi.yaml. Run \`npm run generate\`.`);
    process.exitCode = 1;
  }
}
