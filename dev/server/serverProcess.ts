import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { buildServer } from './buildServer';

type ServerOptions = {
  databaseUrl: string;
  smtpPort: number;
  /** 0 selects a free port. */
  port: number;
  corsOrigins: string[];
  /** Further settings, as docs/server.md lists them. */
  environment?: Record<string, string>;
  onLogLine?: (line: string) => void;
};

export type ServerProcess = {
  baseUrl: string;
  pid: number;
  exited: Promise<unknown>;
  stop: () => Promise<void>;
};

type LogEntry = { level: string; msg: string; address?: string };

const DEV_JWT_SECRET = 'development-only-secret-never-use-in-production';

/** Builds and starts the Go server, and resolves once it has migrated and is listening. */
export async function startServerProcess(options: ServerOptions): Promise<ServerProcess> {
  const child = spawn(await buildServer(), {
    env: { ...process.env, ...createEnvironment(options) },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close');
  const errorLines: string[] = [];
  createInterface(child.stderr).on('line', line => errorLines.push(line));

  const port = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const entry = JSON.parse(line) as LogEntry;
      if (entry.msg === 'listening') {
        resolve(new URL(`tcp://${entry.address}`).port);
      } else if (entry.level === 'ERROR') {
        process.stderr.write(`${line}\n`);
      } else {
        options.onLogLine?.(line);
      }
    });
    exited.then(() => reject(new Error(errorLines.join('\n'))), reject);
  });
  child.stderr.pipe(process.stderr);

  return {
    baseUrl: `http://127.0.0.1:${port}`,
    pid: Number(child.pid),
    exited,
    stop: async () => {
      child.kill('SIGTERM');
      await exited;
    },
  };
}

function createEnvironment(options: ServerOptions): Record<string, string> {
  return {
    PORT: String(options.port),
    DATABASE_URL: options.databaseUrl,
    JWT_SECRET: DEV_JWT_SECRET,
    CORS_ORIGINS: options.corsOrigins.join(','),
    LOG_LEVEL: 'info',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(options.smtpPort),
    SMTP_USERNAME: '',
    SMTP_TLS: 'none',
    ...options.environment,
  };
}
