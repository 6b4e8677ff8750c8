import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

export function createDatabaseName(): string {
  return `salpa_e2e_${randomUUID().replaceAll('-', '')}`;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///salpa');
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Calls the server's own helper, so that both sides read DATABASE_URL in the same way. */
function callDatabaseHelper(functionName: string, args: string[]): void {
  const script = `import asyncio, sys, dev.databases as d; asyncio.run(d.${functionName}(*sys.argv[1:]))`;
  execFileSync('uv', ['run', 'python', '-c', script, ...args], { cwd: 'server' });
}

export function cloneDatabase(databaseName: string, templateName: string): void {
  callDatabaseHelper('create_database', [databaseName, templateName]);
}

export function dropDatabase(databaseName: string): void {
  callDatabaseHelper('drop_database', [databaseName]);
}
