import { expect, type Locator, type Page } from '@playwright/test';

import { createEmailAddress, type Backend } from './backend';

export function getCodeInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Codice di 6 cifre' });
}

/** Submits `email` on the open sign-in screen and waits for the code step. */
export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Invia il codice' }).click();
  await expect(getCodeInput(page)).toBeVisible();
}

/** Completes the open sign-in screen with the code that `email` receives. */
export async function signIn(
  page: Page,
  backend: Backend,
  email = createEmailAddress(),
): Promise<void> {
  await submitEmail(page, email);
  await getCodeInput(page).fill(await backend.readSignInCode(email));
  await expect(getCodeInput(page)).toBeHidden();
}
