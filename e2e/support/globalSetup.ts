import { createDatabaseName, dropDatabase } from './databases';
import { exportPreview, prepareDatabase } from './servers';

/**
 * Exports the preview and seeds the database that each worker clones. A run with
 * E2E_TEMPLATE_DATABASE set skips both and uses that database and the last export.
 */
export default function prepareRun(): (() => void) | undefined {
  if (process.env.E2E_TEMPLATE_DATABASE) {
    return undefined;
  }
  const templateName = createDatabaseName();
  exportPreview();
  prepareDatabase(templateName);
  process.env.E2E_TEMPLATE_DATABASE = templateName;
  return () => dropDatabase(templateName);
}
