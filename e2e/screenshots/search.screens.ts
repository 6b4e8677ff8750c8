import { addDays } from '../../src/utils/dates';
import { MAX_PARTY_SIZE } from '../../src/utils/search/partyDraft';
import { captureContent, captureState } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { failRequests, setOffline, stallRequests } from '../support/phone';
import {
  findDayWithoutDepartures,
  pressButton,
  selectAirports,
  selectDate,
  selectDestination,
  tapCalendarDate,
} from '../support/search';

test('search form', async ({ page, backend }) => {
  const date = await findDayWithoutDepartures(backend);
  await page.goto('/search');
  await expect(page.getByRole('checkbox', { name: '7 notti' })).toBeVisible();
  await captureContent(page, 'search-initial');

  await page.getByRole('checkbox', { name: '10 notti' }).click();
  await selectDestination(page, 'Marsa Alam');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'search-nights-not-offered');

  await page.getByRole('checkbox', { name: '7 notti' }).click();
  await selectAirports(page, ['MXP', 'BGY']);
  await selectDate(page, date);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureContent(page, 'search-no-departures');

  await tapCalendarDate(page, addDays(date, 2));
  await page.getByRole('dialog').getByRole('radio', { name: '±3 giorni' }).click();
  await captureContent(page, 'search-calendar');
  await pressButton(page, /^Conferma/);

  await setOffline(page, true);
  await captureState(page, 'search-offline');
});

test('search sheets', async ({ page }) => {
  await page.goto('/search');
  await pressButton(page, /^Destinazione/);
  await expect(page.getByRole('heading', { name: 'Mete popolari' })).toBeVisible();
  await captureState(page, 'search-destinations-popular');
  await page.getByRole('textbox').fill('zzzz');
  await expect(page.getByText(/^Nessuna meta/)).toBeVisible();
  await captureState(page, 'search-destinations-empty');
  await page.getByRole('textbox').fill('mar');
  await captureContent(page, 'search-destinations');
  await pressButton(page, /^Marsa Alam/);

  await pressButton(page, /^Partenza da/);
  await page.getByRole('checkbox', { name: 'MXP' }).click();
  await captureContent(page, 'search-airports');
  await pressButton(page, 'Conferma');

  await pressButton(page, /^Viaggiatori/);
  await pressButton(page, 'Aumenta: Bambini');
  await page.getByRole('radio', { name: '8 anni' }).click();
  await pressButton(page, 'Aumenta: Bambini');
  await pressButton(page, 'Conferma');
  await captureContent(page, 'search-party');
});

test('search excluded by its airports or its party', async ({ page }) => {
  await page.goto('/search');
  await selectDestination(page, 'Marsa Alam');
  await selectAirports(page, ['BRI']);
  await expect(page.getByText('Nessun volo dagli aeroporti scelti')).toBeVisible();
  await captureState(page, 'search-no-flights');

  await pressButton(page, /^Viaggiatori/);
  for (let adultCount = 2; adultCount < MAX_PARTY_SIZE; adultCount++) {
    await pressButton(page, 'Aumenta: Adulti');
  }
  await captureState(page, 'search-party-limit');
  await pressButton(page, 'Conferma');
  await expect(page.getByText('Nessuna camera per tutto il gruppo')).toBeVisible();
  await captureState(page, 'search-party-too-large');
});

test('search loading and error', async ({ page }) => {
  await stallRequests(page, '/departures');
  await page.goto('/search');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState(page, 'search-loading');
  await pressButton(page, /^Data di partenza/);
  await captureState(page, 'search-calendar-loading');

  await page.unrouteAll();
  await failRequests(page, '/departures');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
  await captureState(page, 'search-error');
  await pressButton(page, /^Data di partenza/);
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Riprova' })).toBeVisible();
  await captureState(page, 'search-calendar-error');
});
