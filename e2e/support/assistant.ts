import type { Page } from '@playwright/test';

/** Submits `description` on the open Assistant screen, in Italian. */
export async function submitDescription(page: Page, description: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Descrivi la tua vacanza' }).fill(description);
  await page.getByRole('button', { name: 'Trova la mia vacanza' }).click();
}
