import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { createServer } from 'node:http';
import { resolve } from 'node:path';

import { expect } from '@playwright/test';
import getPort from 'get-port';
import sirv from 'sirv';

import { getDatabaseUrl } from './databases';

const PREVIEW_DIRECTORY = resolve('dev/preview/dist');
const DEV_SERVER_ARGS = [
  'run',
  'python',
  '-m',
  'dev.main',
  '--storage-directory',
  resolve('output/e2e-storage'),
];

export type RunningServer = { url: string; stop: () => Promise<void> };

export function exportPreview(): void {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', 'dev/preview']);
}

function getDevServerOptions(databaseName: string) {
  return { cwd: 'server', env: { ...process.env, DATABASE_URL: getDatabaseUrl(databaseName) } };
}

/** Creates and migrates `databaseName`, and adds the demo catalogue. */
export function prepareDatabase(databaseName: string): void {
  execFileSync('uv', [...DEV_SERVER_ARGS, '--prepare-only'], getDevServerOptions(databaseName));
}

export async function startApiServer(
  databaseName: string,
  logPath: string,
): Promise<RunningServer> {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const logFile = openSync(logPath, 'w');
  const serverProcess = spawn('uv', [...DEV_SERVER_ARGS, '--port', `${port}`], {
    ...getDevServerOptions(databaseName),
    stdio: ['ignore', logFile, logFile],
  });
  const exit = once(serverProcess, 'exit');
  await expect(() => fetch(`${url}/health`), `API start-up, logged in ${logPath}`).toPass({
    intervals: [200],
    timeout: 60_000,
  });
  return {
    url,
    async stop() {
      serverProcess.kill();
      await exit;
    },
  };
}

export async function startPreviewServer(): Promise<RunningServer> {
  const port = await getPort({ host: '127.0.0.1' });
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
