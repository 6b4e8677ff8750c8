import type { Page } from '@playwright/test';

/** Waits until the stored queries contain `text`. Writes are throttled, and a reload would lose one. */
export async function waitForStoredQuery(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    (expectedText) => localStorage.getItem('salpa.queries')?.includes(expectedText),
    text,
  );
}
