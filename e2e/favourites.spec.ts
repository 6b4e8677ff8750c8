import type { Account } from './support/backend';
import { setAdultRate, sellOutFlight } from './support/checkout';
import {
  findOffer,
  getFavouriteCard,
  getFavouriteCards,
  getRemoveButton,
  listAccountDepartureIds,
  saveFromProperty,
  saveToAccount,
  selectForComparison,
} from './support/favourites';
import { expect, test } from './support/fixtures';
import { openSignedIn, setOffline } from './support/phone';
import { getLiveTotal } from './support/property';
import { pressButton } from './support/search';
import { signIn } from './support/signIn';
import { getStaffDeparture, type Offer } from '../api/generated';
import { formatPrice } from '../src/utils/numbers';

let account: Account;
/** Already in the list of `account`. */
let savedOffer: Offer;
let otherOffer: Offer;

test.beforeEach(async ({ backend }) => {
  account = await backend.createAccount();
  savedOffer = await findOffer(backend, 'maldives');
  otherOffer = await findOffer(backend, 'greece');
  await saveToAccount(account, savedOffer);
});

test('a guest’s favourite survives a restart, with the total of its card', async ({ page }) => {
  await page.goto('/');
  const cardText = await page.getByTestId('offer-card').first().innerText();
  await page.getByRole('button', { name: 'Salva nei preferiti' }).first().click();

  await page.reload();
  await pressButton(page, 'Preferiti');

  await expect(page.getByText('Prezzi aggiornati')).toBeVisible();
  await expect(getFavouriteCards(page)).toContainText(cardText.match(/Totale\s+(\S+)/)![1]!);
});

test('sign-in merges overlapping lists, and the account’s copy wins', async ({ page, backend }) => {
  await saveToAccount(account, savedOffer, { adultCount: 1 });
  await saveFromProperty(page, savedOffer);
  await saveFromProperty(page, otherOffer);
  await page.goto('/favourites');

  await pressButton(page, 'Accedi');
  await signIn(page, backend, account.user.email);

  await expect(getFavouriteCard(page, savedOffer)).toContainText('per 1 adulto');
  await expect(getFavouriteCards(page)).toHaveCount(2);
  expect(await listAccountDepartureIds(account)).toHaveLength(2);
});

test('a merge whose answer is lost is retried without duplicates', async ({ page }) => {
  await saveFromProperty(page, otherOffer);
  await page.route(
    '**/me/favourites/sync',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await openSignedIn(page, account, '/favourites');

  await expect(getFavouriteCards(page)).toHaveCount(2);
  expect(await listAccountDepartureIds(account)).toHaveLength(2);
});

test('an offline addition and removal outlive a restart and reach the account', async ({
  page,
}) => {
  await openSignedIn(page, account, '/favourites');
  await expect(getFavouriteCard(page, savedOffer)).toBeVisible();
  await page.goto(`/departures/${otherOffer.departureId}`);
  await expect(getLiveTotal(page)).toContainText('€');
  await setOffline(page, true);

  await pressButton(page, /^Salva nei preferiti/);
  await page.goto('/favourites');
  await getRemoveButton(page, savedOffer).click();
  await page.reload();
  await expect(getFavouriteCards(page)).toContainText(otherOffer.property.name);
  expect(await listAccountDepartureIds(account)).toEqual([savedOffer.departureId]);
  await setOffline(page, false);

  await expect.poll(() => listAccountDepartureIds(account)).toEqual([otherOffer.departureId]);
});

test('a second phone with an older list does not undo a removal', async ({ page, secondPage }) => {
  await openSignedIn(secondPage, account, '/favourites');
  await expect(getFavouriteCard(secondPage, savedOffer)).toBeVisible();
  await secondPage.goto(`/departures/${otherOffer.departureId}`);
  await expect(getLiveTotal(secondPage)).toContainText('€');
  await setOffline(secondPage, true);
  await openSignedIn(page, account, '/favourites');
  await getRemoveButton(page, savedOffer).click();
  await expect.poll(() => listAccountDepartureIds(account)).toEqual([]);

  await pressButton(secondPage, /^Salva nei preferiti/);
  await secondPage.goto('/favourites');
  await expect(getFavouriteCards(secondPage)).toHaveCount(2);
  await setOffline(secondPage, false);

  for (const phone of [secondPage, page]) {
    await expect(getFavouriteCards(phone)).toHaveText([new RegExp(otherOffer.property.name)]);
  }
});

test('undo restores a favourite whose removal has reached the server', async ({ page }) => {
  await openSignedIn(page, account, '/favourites');
  await getRemoveButton(page, savedOffer).click();
  await expect.poll(() => listAccountDepartureIds(account)).toEqual([]);

  await pressButton(page, 'Ripristina');

  await expect.poll(() => listAccountDepartureIds(account)).toEqual([savedOffer.departureId]);
});

test('a price change appears in the list', async ({ page, backend }) => {
  await saveFromProperty(page, otherOffer);
  const client = await backend.getStaffClient();
  const { data } = await getStaffDeparture({
    client,
    path: { departureId: otherOffer.departureId },
  });

  await setAdultRate(backend, otherOffer, data.adultCents - 6_000);
  await page.goto('/favourites');

  await expect(getFavouriteCards(page)).toContainText('Sceso di 120,00 €');
  await expect(getFavouriteCards(page)).toContainText(
    formatPrice(otherOffer.totalCents - 12_000, 'it'),
  );
});

test('a sell-out appears in the list and leads to other dates', async ({ page, backend }) => {
  await saveFromProperty(page, otherOffer);

  await sellOutFlight(backend, otherOffer);
  await page.goto('/favourites');

  await expect(getFavouriteCards(page)).toContainText('Volo al completo');
  await page.getByText('Vedi altre date').click();
  await expect(page.getByRole('heading', { name: 'Date e aeroporti' })).toBeVisible();
});

test('a compared favourite is booked at the compared total', async ({ page }) => {
  await saveToAccount(account, otherOffer);
  await openSignedIn(page, account, '/favourites');
  await selectForComparison(page, [savedOffer, otherOffer]);
  await pressButton(page, 'Confronta 2 vacanze');
  const total = formatPrice(otherOffer.totalCents, 'it');
  const lowestTotal = page.getByTestId('comparison-total').filter({ hasText: 'Più basso' });
  await expect(lowestTotal).toContainText(total);

  await pressButton(page, `Prenota: ${otherOffer.property.name}`);

  await expect(page.getByRole('heading', { name: 'Chi parte?' })).toBeVisible();
  await expect(getLiveTotal(page)).toHaveText(total);
});

test('sign-out leaves none of the account’s favourites', async ({ page }) => {
  await openSignedIn(page, account, '/favourites');
  await expect(getFavouriteCards(page)).toHaveCount(1);
  await page.goto('/account');

  await pressButton(page, /^Profilo/);
  await pressButton(page, 'Esci dall’account');
  await pressButton(page, 'Esci');
  await expect(page).toHaveURL('/');
  await page.goto('/favourites');

  await expect(page.getByText('Ancora nessun preferito')).toBeVisible();
});
