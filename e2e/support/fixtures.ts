import { test as baseTest, expect, type Page } from '@playwright/test';

import { Backend } from './backend';
import { cloneDatabase, createDatabaseName, dropDatabase } from './databases';
import { emulatePhone } from './phone';
import { startApiServer, startPreviewServer } from './servers';

type TestFixtures = {
  /** Another phone, with storage of its own. */
  secondPage: Page;
};

type WorkerFixtures = {
  /** The worker's own API server and copy of the demo database, shared by its tests. */
  backend: Backend;
  previewUrl: string;
};

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    async ({}, provide, workerInfo) => {
      const databaseName = createDatabaseName();
      cloneDatabase(databaseName, process.env.E2E_TEMPLATE_DATABASE!);
      const server = await startApiServer(databaseName, `output/api-${workerInfo.workerIndex}.log`);
      await provide(new Backend(server.url));
      await server.stop();
      dropDatabase(databaseName);
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  page: async ({ page, backend }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await emulatePhone(page, backend.url);
    await provide(page);
    await backend.setFaults([]);
    await backend.setClock(null);
    expect(uncaughtErrors).toEqual([]);
  },

  secondPage: async ({ browser, backend }, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    await emulatePhone(page, backend.url);
    await provide(page);
    await context.close();
  },
});

export { expect };
