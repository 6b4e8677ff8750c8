import { expect, type Locator, type Page } from '@playwright/test';
import moment from 'moment';

import type { Backend } from './backend';
import { getToday } from './catalogue';
import { addDays, formatDate, ISO_DATE_FORMAT } from '../../src/utils/dates';
import { createSearch } from '../../src/utils/search/searches';

const THURSDAY_INDEX = 4;

/** Returns a Thursday about seven weeks away, on which nothing flies to Marsa Alam. */
export async function findDayWithoutDepartures(backend: Backend): Promise<string> {
  const date = addDays(await getToday(backend), 49);
  return moment(date).isoWeekday(THURSDAY_INDEX).format(ISO_DATE_FORMAT);
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function selectDestination(page: Page, name: string): Promise<void> {
  await pressButton(page, /^Destinazione/);
  await page.getByRole('textbox').fill(name.toLowerCase());
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .click();
}

export async function selectAirports(page: Page, iataCodes: string[]): Promise<void> {
  await pressButton(page, /^Partenza da/);
  for (const iataCode of iataCodes) {
    await page.getByRole('checkbox', { name: iataCode }).click();
  }
  await pressButton(page, 'Conferma');
}

/** Opens the calendar and taps `date`, leaving the sheet open. */
export async function tapCalendarDate(page: Page, date: string): Promise<void> {
  await pressButton(page, /^Data di partenza/);
  const nextMonthButton = page.getByRole('button', { name: 'Mese successivo' });
  const day = page.getByRole('radio', { name: formatDate(date, 'longWithWeekday', 'it') });
  await expect(nextMonthButton).toBeVisible();
  while (!(await day.isVisible())) {
    await nextMonthButton.click();
  }
  await day.click();
}

export async function selectDate(page: Page, date: string): Promise<void> {
  await tapCalendarDate(page, date);
  await pressButton(page, /^Conferma/);
}

export function getResultCards(page: Page): Locator {
  return page.getByTestId('offer-list').getByTestId('offer-card');
}

export async function submitSearch(page: Page): Promise<void> {
  await pressButton(page, /^Cerca.* · \d+ struttur/);
  await expect(getResultCards(page).first()).toBeVisible();
}

export async function setMaxPrice(page: Page, text: string): Promise<void> {
  await pressButton(page, /^Filtri/);
  await page.getByRole('textbox', { name: 'Prezzo massimo' }).fill(text);
  await pressButton(page, /^(Mostra|Nessuna struttura)/);
}

export async function storeLastSearch(page: Page, criteria: object): Promise<void> {
  const storedState = { state: { lastSearch: createSearch(criteria) }, version: 1 };
  await page.addInitScript(
    (value) => localStorage.setItem('salpa.search', value),
    JSON.stringify(storedState),
  );
}
