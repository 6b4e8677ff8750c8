import type { Page } from '@playwright/test';

import { searchDepartures, type Offer } from '../../api/generated';
import { MAX_FAVOURITE_COUNT } from '../../src/utils/favourites/favouriteChanges';
import type { Account, Backend } from '../support/backend';
import { captureContent, captureState, scrollToHeading } from '../support/capture';
import { sellOutFlight } from '../support/checkout';
import {
  findOffer,
  getFavouriteCard,
  getFavouriteCards,
  getRemoveButton,
  saveFromProperty,
  saveToAccount,
  selectForComparison,
} from '../support/favourites';
import { expect, test } from '../support/fixtures';
import {
  failRequests,
  openSignedIn,
  setFontScale,
  setOffline,
  stallRequests,
} from '../support/phone';
import { findDeparture, isFlightSoldOut } from '../support/property';
import { pressButton } from '../support/search';

type Shortlist = { account: Account; offers: [Offer, Offer, Offer] };

/** An account with a price drop, a price rise, an unchanged price and a sold-out flight. */
async function createShortlist(backend: Backend): Promise<Shortlist> {
  const account = await backend.createAccount();
  const redSea = await findOffer(backend, 'baia-dei-coralli-resort');
  const maldives = await findOffer(backend, 'maldives');
  const greece = await findOffer(backend, 'greece');
  const { id: departureId } = await findDeparture(backend, isFlightSoldOut);
  await saveToAccount(account, greece, { savedTotalCents: greece.totalCents - 6_400 });
  await saveToAccount(account, await findOffer(backend, 'oasi-blu-beach-club'), { departureId });
  await saveToAccount(account, maldives);
  await saveToAccount(account, redSea, { savedTotalCents: redSea.totalCents + 12_000 });
  return { account, offers: [redSea, maldives, greece] };
}

async function openList(page: Page, account: Account): Promise<void> {
  await openSignedIn(page, account, '/favourites');
  await expect(page.getByText('Prezzi aggiornati')).toBeVisible();
}

test('favourites list', async ({ page, backend }) => {
  const { account, offers } = await createShortlist(backend);
  await openList(page, account);
  await captureContent(page, 'favourites');

  await pressButton(page, /^Ordina/);
  await captureState(page, 'favourites-sort');
  await pressButton(page, 'Chiudi');

  await selectForComparison(page, offers.slice(0, 2));
  await captureContent(page, 'favourites-selecting');
  await pressButton(page, 'Annulla');

  await failRequests(page, '/favourites/prices');
  await page.reload();
  await expect(page.getByText(/^Prezzi controllati/)).toBeVisible();
  await captureState(page, 'favourites-refresh-error');
  await page.unrouteAll();

  await setOffline(page, true);
  await page.reload();
  await captureState(page, 'favourites-offline');
  await getRemoveButton(page, offers[1]).click();
  await captureState(page, 'favourites-removed');

  await backend.setFaults([{ kind: 'unauthorized', pathPrefix: '/me/favourites' }]);
  await setOffline(page, false);
  await expect(page.getByText('La sessione è scaduta')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Prezzi aggiornati')).toBeVisible();
  await captureState(page, 'favourites-expired');
});

test('favourites fallbacks', async ({ page, backend }) => {
  await page.goto('/favourites');
  await captureContent(page, 'favourites-empty');

  const { account } = await createShortlist(backend);
  await stallRequests(page, '/favourites/prices');
  await openSignedIn(page, account, '/favourites');
  await captureState(page, 'favourites-loading');

  await failRequests(page, '/favourites/prices');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
  await captureState(page, 'favourites-error');

  await setOffline(page, true);
  await page.reload();
  await captureState(page, 'favourites-offline-empty');
});

test('favourites limit', async ({ page, backend }) => {
  const account = await backend.createAccount();
  const offer = await findOffer(backend, 'maldives');
  const query = { destinationId: 'greece', limit: 4 };
  const { data } = await searchDepartures({ client: backend.client, query });
  // The list starts with the latest additions, which are four different properties.
  for (let offset = MAX_FAVOURITE_COUNT / query.limit - 1; offset >= 0; offset--) {
    for (const savedOffer of data.items) {
      await saveToAccount(account, savedOffer, { departureId: savedOffer.departureId + offset });
    }
  }
  await openList(page, account);
  await captureState(page, 'favourites-limit');

  await page.goto(`/departures/${offer.departureId}`);
  await pressButton(page, /^Salva nei preferiti/);
  await expect(page.getByText(/limite di 200/)).toBeVisible();
  await captureState(page, 'favourites-limit-toast');
});

test('comparison', async ({ page, backend }) => {
  const { account, offers } = await createShortlist(backend);
  await openList(page, account);
  await selectForComparison(page, offers);
  await pressButton(page, 'Confronta 3 vacanze');
  await captureContent(page, 'comparison');
  await scrollToHeading(page, 'Categoria', 'center');
  await captureContent(page, 'comparison-middle');
  await scrollToHeading(page, 'Servizi', 'center');
  await captureState(page, 'comparison-end');
  await setFontScale(page, 2);
  await pressButton(page, 'Scegli e prenota');
  await captureState(page, 'comparison-booking-sheet');
  await pressButton(page, 'Chiudi');
  await setFontScale(page, 1);

  await saveToAccount(account, offers[0], { childAges: [8] });
  await openList(page, account);
  await expect(getFavouriteCard(page, offers[0])).toContainText('1 bambino');
  await selectForComparison(page, [offers[0], offers[2]]);
  await pressButton(page, 'Confronta 2 vacanze');
  await captureContent(page, 'comparison-parties');
  await setOffline(page, true);
  await captureState(page, 'comparison-offline');
});

test('comparison with a sold-out column', async ({ page, backend }) => {
  const { account, offers } = await createShortlist(backend);
  const soldOutOffer = await findOffer(backend, 'tunisia');
  await saveToAccount(account, soldOutOffer);
  await openList(page, account);
  await selectForComparison(page, [soldOutOffer, ...offers.slice(0, 2)]);
  await sellOutFlight(backend, soldOutOffer);
  await pressButton(page, 'Confronta 3 vacanze');
  await expect(page.getByRole('button', { name: /^Alternative/ })).toBeVisible();
  await captureContent(page, 'comparison-sold-out');
});

test('guest list and comparison fallbacks', async ({ page, backend }) => {
  await saveFromProperty(page, await findOffer(backend, 'greece'));
  await captureState(page, 'favourites-saved-toast');
  await saveFromProperty(page, await findOffer(backend, 'maldives'));
  await stallRequests(page, '/favourites/prices');
  await page.goto('/favourites');
  await expect(getFavouriteCards(page)).toHaveCount(2);
  await captureState(page, 'favourites-guest');

  await pressButton(page, 'Confronta');
  await pressButton(page, 'Confronta 2 vacanze');
  await captureState(page, 'comparison-loading');

  await failRequests(page, '/favourites/prices');
  await page.goto('/favourites');
  await pressButton(page, 'Confronta');
  await pressButton(page, 'Confronta 2 vacanze');
  await captureState(page, 'comparison-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await pressButton(page, 'Riprova');
  await page.getByRole('button', { name: 'Vedi i dettagli' }).first().click();
  await pressButton(page, /^Rimuovi dai preferiti/);
  await pressButton(page, 'Indietro');
  await captureState(page, 'comparison-empty');
});
