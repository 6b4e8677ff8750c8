import {
  getCardPage,
  openNewBooking,
  receiveTransfer,
  startNextPayment,
  submitCardPage,
} from './support/bookings';
import { uploadPdf } from './support/documents';
import { expect, test } from './support/fixtures';
import { waitForStoredQuery } from './support/offlineCache';
import { setOffline } from './support/phone';

test('all three instalments are paid by card', async ({ page, backend }) => {
  await openNewBooking(page, backend, { plan: 'instalments' });

  for (const { amount, remaining } of [
    { amount: '533,34', remaining: '1.066,66' },
    { amount: '533,33', remaining: '533,33' },
    { amount: '533,33', remaining: '0,00' },
  ]) {
    await startNextPayment(page, 'card');
    await expect(getCardPage(page).getByTestId('card-amount')).toContainText(amount);
    await submitCardPage(page, 'approve');
    await expect(page.getByRole('group', { name: `Da pagare: ${remaining} €` })).toBeVisible();
  }

  await expect(page.getByRole('group', { name: 'Pagato: 1.600,00 €' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Paga / })).toHaveCount(0);
});

test('a card payment made as the connection drops shows on reconnection', async ({
  page,
  backend,
}) => {
  await openNewBooking(page, backend);
  await startNextPayment(page, 'card');
  await getCardPage(page).getByTestId('card-amount').waitFor();
  await setOffline(page, true);
  // The card provider stays reachable, although the dev server hosts it too.
  await page.route('**/dev/**', (route) => route.continue());
  await submitCardPage(page, 'approve');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Pagamento da verificare')).toBeVisible();

  await setOffline(page, false);

  await expect(page.getByRole('group', { name: 'Pagato: 400,00 €' })).toBeVisible();
});

test('a transfer that staff confirm shows without a refresh', async ({ page, backend }) => {
  const booking = await openNewBooking(page, backend);
  await startNextPayment(page, 'transfer');
  await expect(page.getByRole('button', { name: 'Copia: IBAN' })).toBeVisible();

  await receiveTransfer(backend, booking);

  await expect(page.getByText('Pagato con bonifico')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Copia: IBAN' })).toBeHidden();
});

test('the traveller cancels an unpaid booking', async ({ page, backend }) => {
  await openNewBooking(page, backend);

  await page.getByRole('button', { name: 'Annulla la prenotazione' }).click();
  await page.getByRole('button', { name: 'Sì, annulla' }).click();

  await expect(page.getByText('Hai annullato la prenotazione')).toBeInViewport();
});

test('acceptance 11: an uploaded document appears and then opens offline', async ({
  page,
  browser,
  backend,
}) => {
  const booking = await openNewBooking(page, backend, { paidCents: 160_000 });
  await uploadPdf(browser, backend, booking, 'Voucher hotel');
  const documentRow = page.getByRole('button', { name: 'Voucher hotel' });
  await expect(documentRow).toContainText('Disponibile offline');
  await waitForStoredQuery(page, 'Voucher hotel');

  await setOffline(page, true);
  await page.reload();
  await documentRow.click();

  const content = await page
    .getByTitle('Voucher hotel')
    .evaluate(async (frame: HTMLIFrameElement) => (await fetch(frame.src)).text());
  expect(content).toMatch(/^%PDF-[^]*%%EOF\s*$/);
});
