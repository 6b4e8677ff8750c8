/** `npm run check:bundles`: exports the production bundles and checks their size and sources. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_EXPORT_BYTES = 5_800_000;
const NON_PRODUCTION_SOURCE_PATTERN = /^\/?(dev|e2e|server|src\/testing)\//;

/** Returns the paths of the exported files. */
function exportBundle(platform: string): string[] {
  const outputDirectory = join('output', 'bundles', platform);
  // Hermes' compiler has no build for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const args = ['--platform', platform, '--output-dir', outputDirectory, '--source-maps'];
  execFileSync('npx', ['expo', 'export', ...args, ...(hasHermesCompiler ? [] : ['--no-bytecode'])]);
  return readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

function checkSources(platform: string, sourceMapPaths: string[]): void {
  const sources: string[] = sourceMapPaths.flatMap(
    (path) => JSON.parse(readFileSync(path, 'utf8')).sources,
  );
  if (!sources.some((source) => /^\/?App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list App.tsx relative to the project`);
  }
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
}

function checkSize(platform: string, filePaths: string[]): void {
  const byteCount = filePaths.reduce((sum, path) => sum + statSync(path).size, 0);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, assets included`);
  if (byteCount > MAX_EXPORT_BYTES) {
    throw new Error(`The ${platform} export exceeds MAX_EXPORT_BYTES=${MAX_EXPORT_BYTES}`);
  }
}

for (const platform of ['ios', 'android']) {
  const filePaths = exportBundle(platform);
  checkSources(
    platform,
    filePaths.filter((path) => path.endsWith('.map')),
  );
  checkSize(
    platform,
    filePaths.filter((path) => !path.endsWith('.map')),
  );
}
