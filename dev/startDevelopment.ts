/** `npm run dev`: starts the API, the browser preview and Expo, and stops them together. */
import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import { setTimeout as waitMilliseconds } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import getPort from 'get-port';
import { lanNetwork } from 'lan-network';
import { sync as findExecutable } from 'which';

import { API_PORT, EXPO_PORT, PREVIEW_PORT } from './ports';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const HEALTH_POLL_INTERVAL_MS = 300;

const childProcesses: ChildProcess[] = [];

function stopChildProcesses(): void {
  childProcesses.forEach((childProcess) => childProcess.kill());
}

function startProcess(command: string, args: string[], options: SpawnOptions): void {
  const childProcess = spawn(command, args, options);
  childProcesses.push(childProcess);
  childProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

async function checkPrerequisites(): Promise<void> {
  if (!findExecutable('uv', { nothrow: true })) {
    throw new Error('uv is not on PATH. Install it, then run `uv sync --directory server`.');
  }
  if (!existsSync('server/.venv')) {
    throw new Error('server/.venv does not exist. Run `uv sync --directory server`.');
  }
  for (const port of [API_PORT, EXPO_PORT, PREVIEW_PORT]) {
    if ((await getPort({ port })) !== port) {
      throw new Error(`Port ${port} is in use. Stop the process that listens on it.`);
    }
  }
}

function isApiHealthy(): Promise<boolean> {
  return fetch(`http://127.0.0.1:${API_PORT}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

async function startApi(isLocalhost: boolean): Promise<void> {
  const addressArgs = ['--host', isLocalhost ? '127.0.0.1' : '0.0.0.0', '--port', `${API_PORT}`];
  startProcess('uv', ['run', 'python', '-m', 'dev.main', ...addressArgs], {
    cwd: 'server',
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  while (!(await isApiHealthy())) {
    await waitMilliseconds(HEALTH_POLL_INTERVAL_MS);
  }
}

function startPreview(): void {
  const args = ['start', '--localhost', '--port', `${PREVIEW_PORT}`, 'dev/preview'];
  startProcess(process.execPath, [EXPO_CLI_PATH, ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Expo gets the terminal, because it prints its QR code only to a TTY. */
function startExpo(isLocalhost: boolean, apiUrl: string): void {
  const args = ['start', isLocalhost ? '--localhost' : '--lan', '--port', `${EXPO_PORT}`];
  startProcess(process.execPath, [EXPO_CLI_PATH, ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
  });
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { localhost: { type: 'boolean', default: false } } });
  await checkPrerequisites();
  const host = values.localhost ? '127.0.0.1' : (await lanNetwork()).address;
  const apiUrl = `http://${host}:${API_PORT}`;

  await startApi(values.localhost);
  console.log(`\nAPI              ${apiUrl} (reference at /docs)`);
  console.log(`Phone            exp://${host}:${EXPO_PORT}`);
  console.log(`Browser preview  http://localhost:${PREVIEW_PORT}\n`);
  startPreview();
  startExpo(values.localhost, apiUrl);
}

process.on('exit', stopChildProcesses);
process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
