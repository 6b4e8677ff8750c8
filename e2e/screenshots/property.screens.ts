import type { Page } from '@playwright/test';

import { searchDepartures } from '../../api/generated';
import type { Backend } from '../support/backend';
import { captureWhenShown } from '../support/bookings';
import { captureContent, captureState, scrollToHeading } from '../support/capture';
import { findReferenceOffer } from '../support/catalogue';
import { findRegularOffer, setAdultRate } from '../support/checkout';
import { expect, test } from '../support/fixtures';
import { failRequests, setOffline, stallRequests } from '../support/phone';
import { findDeparture, isFlightSoldOut, openProperty } from '../support/property';
import { pressButton } from '../support/search';

const SECTION_HEADINGS = {
  rooms: 'Camera',
  overview: 'La struttura',
  inclusions: 'Il prezzo comprende',
  extras: 'Extra',
  location: 'Dove si trova',
  reviews: 'Recensioni',
};

async function openReferenceProperty(page: Page, backend: Backend): Promise<void> {
  await openProperty(page, (await findReferenceOffer(backend, 90)).departureId);
}

async function addAdults(page: Page, adultCount: number): Promise<void> {
  await pressButton(page, /^Viaggiatori/);
  for (let pressCount = 0; pressCount < adultCount; pressCount++) {
    await pressButton(page, 'Aumenta: Adulti');
  }
  await pressButton(page, 'Conferma');
  await expect(page.getByRole('alert')).toBeVisible();
}

test('property page', async ({ page, backend }) => {
  await openReferenceProperty(page, backend);
  await captureContent(page, 'property');

  const scarceDeparture = await findDeparture(
    backend,
    ({ seatAllotment, rooms }) => seatAllotment > 0 && rooms.some((room) => room.allotment === 2),
  );
  await openProperty(page, scarceDeparture.id);
  await page.getByRole('checkbox', { name: /Assicurazione/ }).click();
  for (const [sectionName, name] of Object.entries(SECTION_HEADINGS)) {
    await page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
      heading.style.scrollMarginTop = '125px';
      heading.scrollIntoView();
    });
    await captureContent(page, `property-${sectionName}`);
  }
});

test('property with an overnight flight', async ({ page, backend }) => {
  const query = { region: 'indian_ocean' } as const;
  const { data } = await searchDepartures({ client: backend.client, query });
  await openProperty(page, data.items[0]!.departureId);
  await page.getByText(/^Gli orari/).evaluate((note) => note.scrollIntoView({ block: 'center' }));
  await captureContent(page, 'property-flights');
});

test('property sheets', async ({ page, backend }) => {
  await openReferenceProperty(page, backend);
  await page.getByRole('radio', { name: /Superior/ }).click();
  await page.getByRole('checkbox', { name: /Assicurazione/ }).click();
  await pressButton(page, /Dettaglio prezzo/);
  await captureContent(page, 'property-breakdown');
  await pressButton(page, 'Chiudi');

  await pressButton(page, /^Viaggiatori/);
  await captureWhenShown(page, 'Chi viaggia?', 'property-party');
  await pressButton(page, 'Chiudi');

  await failRequests(page, '/departures/calendar');
  await pressButton(page, /Partenza da/);
  await captureWhenShown(page, 'Riprova', 'property-dates-error');
  await page.unrouteAll();
  await pressButton(page, 'Riprova');
  await page
    .getByLabel(/^sabato .*€/)
    .first()
    .click();
  await expect(page.getByRole('button', { name: /^Conferma · / })).toBeVisible();
  await captureContent(page, 'property-dates');

  await page.getByRole('checkbox', { name: /^Solo da/ }).click();
  await page.getByText(/^Totali per/).scrollIntoViewIfNeeded();
  await captureState(page, 'property-dates-airports');
  await stallRequests(page, '/properties');
  await page
    .getByLabel(/^domenica .*€/)
    .last()
    .click();
  await captureState(page, 'property-dates-loading');
});

test('property availability', async ({ page, backend }) => {
  await openReferenceProperty(page, backend);
  await addAdults(page, 2);
  await captureState(page, 'property-room-replaced');
  await page.getByRole('radio', { name: /Superior/ }).scrollIntoViewIfNeeded();
  await captureState(page, 'property-room-too-small');
  await addAdults(page, 2);
  await page.getByRole('button', { name: /foto 1 di/ }).scrollIntoViewIfNeeded();
  await captureState(page, 'property-party-too-large');

  await openProperty(page, (await findDeparture(backend, isFlightSoldOut)).id);
  await captureState(page, 'property-sold-out');
});

for (const [stateName, differenceCents] of [
  ['property-price-decreased', -4_000],
  ['property-price-increased', 4_000],
] as const) {
  test(stateName, async ({ page, backend }) => {
    const offer = await findRegularOffer(backend, 1);
    await page.goto(`/destinations/${offer.property.region}/${offer.property.localityId}`);
    const card = page
      .getByTestId('offer-card')
      .filter({ hasText: offer.property.name, visible: true });
    await card.waitFor();
    await setAdultRate(backend, offer, offer.pricePerPersonCents + differenceCents);
    await card.click();
    await captureWhenShown(page, 'il totale senza extra passa', stateName);
  });
}

test('property fallbacks', async ({ page, backend }) => {
  const { departureId } = await findReferenceOffer(backend, 90);
  await stallRequests(page, '/departures/');
  await page.goto('/');
  await page.getByTestId('offer-card').first().click();
  await captureState(page, 'property-loading-from-card');
  await setOffline(page, true);
  await pressButton(page, 'Indietro');
  await page.getByTestId('offer-card').first().click();
  await captureState(page, 'property-offline-from-card');
  const propertyName = await page.getByRole('heading').first().innerText();
  await page.getByRole('img', { name: propertyName }).waitFor({ state: 'hidden' });
  await scrollToHeading(page, 'Dove si trova', 'center');
  await captureState(page, 'property-map-unavailable');

  await page.goto(`/departures/${departureId}`);
  await expect(page.getByRole('heading', { name: 'Sei offline' })).toBeVisible();
  await captureState(page, 'property-offline');
  await setOffline(page, false);
  await captureState(page, 'property-loading');

  await failRequests(page, '/departures/');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
  await captureState(page, 'property-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('/departures/99999999');
  await expect(page.getByText('Partenza non trovata')).toBeVisible();
  await captureState(page, 'property-not-found');
});

test('gallery', async ({ page, backend }) => {
  await openReferenceProperty(page, backend);
  await pressButton(page, /foto 1 di/);
  await captureContent(page, 'gallery');
  await page.getByRole('radio', { name: 'Foto 4 di 5' }).click();
  await captureState(page, 'gallery-fourth-photo');
});

test('gallery without data', async ({ page, backend }) => {
  const { departureId } = await findReferenceOffer(backend, 90);
  await failRequests(page, '/properties');
  await page.goto(`/departures/${departureId}`);
  await pressButton(page, /foto 1 di/);
  await captureWhenShown(page, 'Riprova', 'gallery-error');

  await setOffline(page, true);
  await pressButton(page, 'Riprova');
  await captureState(page, 'gallery-offline');

  await stallRequests(page, '/properties');
  await setOffline(page, false);
  await captureState(page, 'gallery-loading');
});

test('reviews', async ({ page, backend }) => {
  const reviewsPath = '/properties/baia-dei-coralli-resort/reviews';
  await openReferenceProperty(page, backend);
  await stallRequests(page, reviewsPath);
  await pressButton(page, 'Leggi tutti i commenti');
  await captureState(page, 'reviews-loading');

  await pressButton(page, 'Indietro');
  await failRequests(page, reviewsPath);
  await pressButton(page, 'Leggi tutti i commenti');
  await captureState(page, 'reviews-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await setOffline(page, true);
  await pressButton(page, 'Riprova');
  await captureState(page, 'reviews-offline');

  await setOffline(page, false);
  await expect(page.getByRole('heading', { name: /commenti/ })).toBeVisible();
  await captureContent(page, 'reviews');

  await page.route(`**${reviewsPath}?*`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { totalCount: 0, items: [] } }),
  );
  await openReferenceProperty(page, backend);
  await pressButton(page, 'Leggi tutti i commenti');
  await expect(page.getByText('Ancora nessun commento')).toBeVisible();
  await captureState(page, 'reviews-empty');
});
