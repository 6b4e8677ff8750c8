import type { Page } from '@playwright/test';

import type { Account, Backend } from './backend';
import { answerSupportThread } from '../../api/generated';

export async function submitMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Messaggio' }).fill(text);
  await page.getByRole('button', { name: 'Invia', exact: true }).click();
}

export async function sendStaffReply(
  backend: Backend,
  { user }: Account,
  text: string,
): Promise<void> {
  await answerSupportThread({
    client: await backend.getStaffClient(),
    path: { userId: user.id },
    body: { text },
  });
}
