import type { Page } from '@playwright/test';

import type { Account, Backend } from './support/backend';
import { getCardPage, submitCardPage } from './support/bookings';
import { findReferenceOffer } from './support/catalogue';
import {
  acceptPlan,
  addChildToParty,
  continueToMethod,
  continueToPlan,
  dropNextBookingResponse,
  fillAdults,
  fillTraveller,
  findRegularOffer,
  getBirthDateForAge,
  getTravellerField,
  openOffer,
  sellOutFlight,
  setAdultRate,
  SUBMIT_LABEL,
  waitForHeading,
} from './support/checkout';
import { expect, test } from './support/fixtures';
import { getLiveTotal } from './support/property';
import { pressButton } from './support/search';
import { signIn } from './support/signIn';
import { listBookings } from '../api/generated';
import { addDays, formatDate } from '../src/utils/dates';

async function listAccountBookings({ client }: Account) {
  return (await listBookings({ client })).data.items;
}

async function openPlanStep(page: Page, backend: Backend, daysUntilDeparture: 20 | 90) {
  await openOffer(page, backend, await findReferenceOffer(backend, daysUntilDeparture));
  await pressButton(page, 'Prenota');
  await fillAdults(page);
  await continueToPlan(page);
}

async function payByCard(page: Page) {
  await pressButton(page, SUBMIT_LABEL);
  await submitCardPage(page, 'approve');
  await waitForHeading(page, 'Prenotazione confermata!');
}

async function bookByTransfer(page: Page) {
  await page.getByRole('radio', { name: 'Bonifico bancario' }).click();
  await pressButton(page, SUBMIT_LABEL);
  await waitForHeading(page, 'Manca solo il bonifico');
}

async function submitWithLostResponse(page: Page, backend: Backend) {
  await continueToMethod(page, 'Acconto e saldo');
  await dropNextBookingResponse(page, backend);
  await pressButton(page, SUBMIT_LABEL);
  await expect(page.getByText('Non sappiamo se la richiesta è arrivata')).toBeVisible();
}

test('acceptance 7: a guest signs in and continues with the same offer', async ({
  page,
  backend,
}) => {
  const offer = await findReferenceOffer(backend, 90);
  await page.goto(`/departures/${offer.departureId}`);
  await page.getByRole('radio', { name: 'Superior vista mare' }).click();

  await pressButton(page, 'Prenota');
  await waitForHeading(page, 'Accedi per prenotare');
  await signIn(page, backend);

  await waitForHeading(page, 'Chi parte?');
  await expect(page.getByText(offer.property.name).filter({ visible: true })).toBeVisible();
  await expect(getLiveTotal(page)).toHaveText('1.740,00 €');
});

test('acceptance 8: a second booking is prefilled from the first', async ({ page, backend }) => {
  await openOffer(page, backend);
  await continueToMethod(page, 'Tutto subito');
  await bookByTransfer(page);

  await page.goto(`/departures/${(await findReferenceOffer(backend, 20)).departureId}`);
  await pressButton(page, 'Prenota');

  await expect(getTravellerField(page, 'Adulto 1', 'Nome')).toHaveValue('Giulia');
  await expect(getTravellerField(page, 'Adulto 2', 'Nome')).toHaveValue('Niccolò');
  await expect(getTravellerField(page, 'Adulto 2', 'Cognome')).toHaveValue('D’Angelo');
  await expect(getTravellerField(page, 'Adulto 2', 'Data di nascita')).toHaveValue('01/02/1988');
});

test('acceptance 9: 1,600.00 has instalments 90 days out', async ({ page, backend }) => {
  await openPlanStep(page, backend, 90);

  await expect(getLiveTotal(page)).toHaveText('1.600,00 €');
  await expect(page.getByRole('radio')).toHaveText([/Tutto subito/, /Acconto e saldo/, /3 rate/]);
});

test('acceptance 9: 1,600.00 has only full payment 20 days out', async ({ page, backend }) => {
  await openPlanStep(page, backend, 20);

  await expect(page.getByRole('radio')).toHaveText([/Tutto subito.*1\.600,00/]);
  await expect(page.getByText(/almeno 30 giorni alla partenza, ne mancano 20/)).toBeVisible();
});

test('acceptance 10: a deposit paid by card shows paid, remaining and due date', async ({
  page,
  backend,
}) => {
  const offer = await findReferenceOffer(backend, 90);
  const dueDate = formatDate(addDays(offer.date, -30), 'longWithYear', 'it');
  await openOffer(page, backend, offer);
  await continueToMethod(page, 'Acconto e saldo');

  await payByCard(page);
  await pressButton(page, 'Vedi la prenotazione');

  await waitForHeading(page, 'Il viaggio');
  await expect(page.getByRole('group', { name: 'Pagato: 400,00 €' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Da pagare: 1.200,00 €' })).toBeVisible();
  await expect(page.getByText(new RegExp(`^Entro (il |l’)${dueDate}$`))).toBeVisible();
});

test('a price that changes before submission is booked only after confirmation', async ({
  page,
  backend,
}) => {
  const offer = await findRegularOffer(backend, 0);
  const account = await openOffer(page, backend, offer);
  await continueToMethod(page, 'Tutto subito');
  const oldTotal = await getLiveTotal(page).innerText();
  await setAdultRate(backend, offer, 250_000);

  await pressButton(page, SUBMIT_LABEL);
  await expect(page.getByTestId('old-value').first()).toContainText(oldTotal);
  await expect(page.getByTestId('new-value').first()).toContainText('5.000,00 €');
  await pressButton(page, 'Accetta il nuovo totale');
  await acceptPlan(page, 'Tutto subito');
  await payByCard(page);

  expect(await listAccountBookings(account)).toMatchObject([{ paidCents: 500_000 }]);
});

test('an offer that sells out during checkout shows the reason and other dates', async ({
  page,
  backend,
}) => {
  const offer = await findRegularOffer(backend, 1);
  await openOffer(page, backend, offer);
  await continueToMethod(page, 'Tutto subito');
  await sellOutFlight(backend, offer);

  await pressButton(page, SUBMIT_LABEL);
  await waitForHeading(page, 'Volo al completo');
  await pressButton(page, 'Vedi altre date');

  await expect(page.getByRole('dialog').getByLabel('Mese successivo')).toBeVisible();
});

test('after a declined card the same trip is booked again without retyping', async ({
  page,
  backend,
}) => {
  const account = await openOffer(page, backend);
  await continueToMethod(page, 'Acconto e saldo');
  await pressButton(page, SUBMIT_LABEL);
  await submitCardPage(page, 'decline');
  await waitForHeading(page, 'Carta rifiutata');

  await pressButton(page, 'Prenota di nuovo');
  await payByCard(page);

  expect(await listAccountBookings(account)).toMatchObject([
    {
      status: 'confirmed',
      plan: 'deposit',
      travellers: [{ firstName: 'Giulia' }, { firstName: 'Niccolò' }],
    },
    { status: 'cancelled' },
  ]);
});

test('a booking by transfer ends on its instructions', async ({ page, backend }) => {
  const account = await openOffer(page, backend, await findReferenceOffer(backend, 20));
  await continueToMethod(page, 'Tutto subito');

  await bookByTransfer(page);

  const [booking] = await listAccountBookings(account);
  const { iban, reference } = booking!.pendingPayment!.bankTransferInstructions!;
  for (const value of [iban, reference]) {
    await expect(page.getByText(new RegExp([...value].join('\\s?')))).toBeVisible();
  }
});

test('a family with a baby pays the first of three instalments', async ({ page, backend }) => {
  const offer = await findReferenceOffer(backend, 90);
  const account = await openOffer(page, backend, offer);
  await addChildToParty(page, 'Meno di 1 anno');
  await pressButton(page, 'Prenota');
  await fillAdults(page);
  await fillTraveller(page, 'Bambino 1', ['Sofia', 'D’Angelo', getBirthDateForAge(offer, 0)]);
  await continueToPlan(page);
  await acceptPlan(page, '3 rate uguali');

  await pressButton(page, SUBMIT_LABEL);
  await expect(getCardPage(page).getByTestId('card-amount')).toContainText('563,34');
  await submitCardPage(page, 'approve');
  await waitForHeading(page, 'Prenotazione confermata!');

  expect(await listAccountBookings(account)).toMatchObject([
    { childAges: [0], plan: 'instalments', totalCents: 169_000, paidCents: 56_334 },
  ]);
});

test('a connection lost while submitting, a restart and a retry give one booking', async ({
  page,
  backend,
}) => {
  const account = await openOffer(page, backend);
  await submitWithLostResponse(page, backend);

  await page.goto('/');
  await pressButton(page, /^Completa la prenotazione/);
  await payByCard(page);

  expect(await listAccountBookings(account)).toMatchObject([{ status: 'confirmed' }]);
});

test('a draft edited after a lost connection gives one booking', async ({ page, backend }) => {
  const account = await openOffer(page, backend);
  await submitWithLostResponse(page, backend);

  await pressButton(page, 'Indietro');
  await acceptPlan(page, '3 rate uguali');
  await pressButton(page, SUBMIT_LABEL);

  await expect(page.getByText(/La richiesta precedente era già arrivata/)).toBeVisible();
  expect(await listAccountBookings(account)).toMatchObject([{ plan: 'deposit' }]);
});
