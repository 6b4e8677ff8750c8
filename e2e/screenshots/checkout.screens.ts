import type { Page } from '@playwright/test';
import moment from 'moment';

import { REQUEST_TIMEOUT_MS } from '../../api/client';
import { cancelBooking } from '../../api/generated';
import { addDays } from '../../src/utils/dates';
import { bookOffer, captureWhenShown, getCardPage } from '../support/bookings';
import { captureContent, captureState, scrollToHeading } from '../support/capture';
import { findReferenceOffer } from '../support/catalogue';
import {
  acceptPlan,
  addChildToParty,
  continueToMethod,
  continueToPlan,
  fillAdults,
  fillTraveller,
  findRegularOffer,
  getBirthDateForAge,
  openOffer,
  publishNewTerms,
  sellOutFlight,
  setAdultRate,
  SUBMIT_LABEL,
  waitForHeading,
} from '../support/checkout';
import { expect, test } from '../support/fixtures';
import { failRequests, setOffline, stallRequests } from '../support/phone';
import { pressButton } from '../support/search';
import { signIn } from '../support/signIn';

type Opener = { path: string; buttonName: RegExp };

/** Captures the loading, error and offline states of a screen, each after a cold start. */
async function captureFallbacks(
  page: Page,
  screenName: string,
  apiPathPrefix: string,
  { path, buttonName }: Opener = { path: '/', buttonName: /^Completa la prenotazione/ },
) {
  // Loading is last: ending its fault releases the stalled request, whose response is then cached.
  const faults = {
    error: () => failRequests(page, apiPathPrefix),
    offline: () => setOffline(page, true),
    loading: () => stallRequests(page, apiPathPrefix),
  };
  for (const [stateName, startFault] of Object.entries(faults)) {
    await page.goto(path);
    await page.getByRole('button', { name: buttonName }).waitFor();
    await startFault();
    await pressButton(page, buttonName);
    await captureState(page, `${screenName}-${stateName}`);
    if (stateName === 'offline') {
      // Reconnecting would load the open screen.
      await page.goto(path);
      await setOffline(page, false);
    }
    await page.unrouteAll();
  }
}

test('checkout steps', async ({ page, backend }) => {
  await bookOffer(backend, await openOffer(page, backend));
  await pressButton(page, 'Prenota');
  await waitForHeading(page, 'Adulto 1');
  await captureContent(page, 'checkout-travellers');
  await pressButton(page, /salvato per Adulto 1/);
  await captureState(page, 'checkout-saved-travellers');
  await pressButton(page, 'Chiudi');
  await scrollToHeading(page, 'Contatti');
  await captureState(page, 'checkout-contacts');

  await pressButton(page, 'Continua');
  await page.getByRole('checkbox', { name: 'Assicurazione' }).click();
  await captureContent(page, 'checkout-extras');
  await pressButton(page, /Dettaglio prezzo/);
  await captureState(page, 'checkout-breakdown');
  await pressButton(page, 'Chiudi');

  await pressButton(page, 'Continua');
  await page.getByRole('radio', { name: '3 rate' }).click();
  await captureContent(page, 'checkout-plan');
  await pressButton(page, 'Continua');
  await captureContent(page, 'checkout-acceptance-missing');
  await pressButton(page, 'Leggi tutte le condizioni');
  await captureContent(page, 'terms');
  await pressButton(page, 'Indietro');

  await acceptPlan(page, '3 rate');
  await captureContent(page, 'checkout-method');
  await scrollToHeading(page, 'Viaggiatori');
  await captureContent(page, 'checkout-review');
  await scrollToHeading(page, 'Scadenze');
  await captureState(page, 'checkout-review-schedule');

  await page.goto('/');
  await expect(page.getByText('Completa la prenotazione')).toBeVisible();
  await captureContent(page, 'checkout-resume');

  await pressButton(page, /^Completa la prenotazione/);
  await pressButton(page, SUBMIT_LABEL);
  await getCardPage(page).getByTestId('card-amount').waitFor();
  await page.goto('/');
  await captureWhenShown(page, 'Completa il pagamento', 'checkout-resume-payment');
});

test('checkout travellers with errors and a changed age', async ({ page, backend }) => {
  const offer = await findReferenceOffer(backend, 90);
  await openOffer(page, backend, offer);
  await addChildToParty(page, '11 anni');
  await pressButton(page, 'Prenota');
  await fillTraveller(page, 'Adulto 1', ['Giulia', '', '31021990']);
  await pressButton(page, 'Continua');
  await captureState(page, 'checkout-travellers-errors');

  await fillAdults(page);
  await fillTraveller(page, 'Bambino 1', ['Sofia', 'D’Angelo', getBirthDateForAge(offer, 12)]);
  await captureState(page, 'checkout-travellers-child');
  await setOffline(page, true);
  await pressButton(page, 'Continua');
  await captureState(page, 'checkout-travellers-offline');
  await setOffline(page, false);
  await pressButton(page, 'Continua');
  await waitForHeading(page, 'Il prezzo è aumentato');
  await captureContent(page, 'checkout-age-changed');
});

test('checkout travellers loading', async ({ page, backend }) => {
  await stallRequests(page, '/me/travellers');
  await openOffer(page, backend);
  await pressButton(page, 'Prenota');
  await captureState(page, 'checkout-travellers-loading');
});

test('checkout plan 20 days out, and terms that fail to load', async ({ page, backend }) => {
  await bookOffer(backend, await openOffer(page, backend, await findReferenceOffer(backend, 20)));
  await failRequests(page, '/terms');
  await pressButton(page, 'Prenota');
  await pressButton(page, 'Continua');
  await waitForHeading(page, 'Vuoi qualche extra?');
  await pressButton(page, 'Continua');
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
  await captureState(page, 'checkout-conditions-error');
  await page.unrouteAll();
  await pressButton(page, 'Riprova');
  await waitForHeading(page, 'Condizioni di pagamento');
  await captureState(page, 'checkout-plan-full-only');
});

test('checkout steps without data', async ({ page, backend }) => {
  await bookOffer(backend, await openOffer(page, backend));
  await pressButton(page, 'Prenota');
  await pressButton(page, 'Continua');
  await waitForHeading(page, 'Vuoi qualche extra?');
  await captureFallbacks(page, 'checkout-extras', '/departures');
  await pressButton(page, 'Continua');
  await waitForHeading(page, 'Condizioni di pagamento');
  await captureFallbacks(page, 'checkout-plan', '/quotes');
  await acceptPlan(page, 'Tutto subito');
  await captureFallbacks(page, 'checkout-method', '/quotes');

  await backend.setFaults([{ kind: 'unauthorized', pathPrefix: '/bookings' }]);
  await pressButton(page, SUBMIT_LABEL);
  await signIn(page, backend);
  await captureState(page, 'checkout-missing-draft');
});

test('terms without data', async ({ page, backend }) => {
  const booking = await bookOffer(backend, await openOffer(page, backend));
  const opener = { path: `/bookings/${booking.id}`, buttonName: /^Condizioni di viaggio/ };
  await captureFallbacks(page, 'terms', '/terms', opener);
});

test('checkout with a changed price, then sold out', async ({ page, backend }) => {
  const offer = await findRegularOffer(backend, 0);
  await openOffer(page, backend, offer);
  await continueToMethod(page, 'Tutto subito');
  await setAdultRate(backend, offer, offer.pricePerPersonCents - 4_000);
  await pressButton(page, SUBMIT_LABEL);
  await waitForHeading(page, 'Il prezzo è sceso');
  await captureState(page, 'checkout-price-changed');

  await sellOutFlight(backend, offer);
  await pressButton(page, 'Accetta il nuovo totale');
  await waitForHeading(page, 'Volo al completo');
  await captureContent(page, 'checkout-sold-out');
});

test('checkout with a removed plan, then changed terms', async ({ page, backend }) => {
  const offer = await findReferenceOffer(backend, 90);
  await backend.setClock(`${addDays(offer.date, -61)}T10:00:00Z`);
  await openOffer(page, backend, offer);
  await continueToMethod(page, '3 rate');
  await backend.setClock(`${addDays(offer.date, -60)}T10:00:00Z`);
  await pressButton(page, SUBMIT_LABEL);
  await waitForHeading(page, 'Piano non più disponibile');
  await captureState(page, 'checkout-plan-removed');

  await pressButton(page, 'Rivedi piano e condizioni');
  await pressButton(page, 'Continua');
  await captureWhenShown(page, 'Scegli un piano', 'checkout-plan-missing');

  await acceptPlan(page, 'Acconto e saldo');
  await publishNewTerms(backend);
  await pressButton(page, SUBMIT_LABEL);
  await waitForHeading(page, 'Le condizioni sono cambiate');
  await captureState(page, 'checkout-terms-changed');
});

test('booking again with another draft open', async ({ page, backend }) => {
  const account = await openOffer(page, backend, await findRegularOffer(backend, 1));
  const { id } = await bookOffer(backend, account);
  await cancelBooking({ client: account.client, path: { id } });
  await pressButton(page, 'Prenota');
  await waitForHeading(page, 'Adulto 1');
  await page.goto(`/bookings/${id}`);
  await pressButton(page, 'Prenota di nuovo');
  await captureContent(page, 'checkout-replace-draft');
});

test('checkout submission states', async ({ page, backend }) => {
  const account = await openOffer(page, backend);
  for (let bookingCount = 0; bookingCount < 3; bookingCount += 1) {
    await bookOffer(backend, account);
  }
  await pressButton(page, 'Prenota');
  await continueToPlan(page);
  await acceptPlan(page, '3 rate');
  await pressButton(page, SUBMIT_LABEL);
  await expect(page.getByText(/Hai già tre prenotazioni/)).toBeVisible();
  await captureState(page, 'checkout-unpaid-limit');

  await backend.setFaults([{ kind: 'unauthorized', pathPrefix: '/bookings' }]);
  await pressButton(page, SUBMIT_LABEL);
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  await pressButton(page, 'Indietro');
  await captureState(page, 'checkout-session-expired');
  await pressButton(page, 'Accedi di nuovo');
  await signIn(page, backend, account.user.email);

  await stallRequests(page, '/bookings');
  await pressButton(page, SUBMIT_LABEL);
  await captureState(page, 'checkout-submitting');
  await expect(page.getByText(/Non sappiamo se/)).toBeVisible({ timeout: 2 * REQUEST_TIMEOUT_MS });
  await captureState(page, 'checkout-unanswered');
  await setOffline(page, true);
  await captureState(page, 'checkout-payment-offline');

  await backend.setClock(moment().add(2, 'days').toISOString());
  await setOffline(page, false);
  await waitForHeading(page, 'Le scadenze sono cambiate');
  await captureContent(page, 'checkout-schedule-changed');
});
