import { expect, type Locator, type Page } from '@playwright/test';
import moment from 'moment';

import type { Account, Backend } from './backend';
import { findReferenceOffer } from './catalogue';
import { openSignedIn } from './phone';
import { pressButton } from './search';
import {
  changeDeparturePrices,
  getStaffDeparture,
  getTerms,
  publishDepartures,
  publishTermsVersion,
  searchDepartures,
  type DepartureInput,
  type Offer,
  type TermsInput,
} from '../../api/generated';

type TypedTraveller = [firstName: string, lastName: string, birthDate: string];

export const SUBMIT_LABEL = 'Prenota con obbligo di pagamento';

/** Returns an offer that a test may reprice or sell out. Each `offerIndex` is another property. */
export async function findRegularOffer({ client }: Backend, offerIndex: number): Promise<Offer> {
  const query = { destinationId: 'sharm-el-sheikh', sort: 'rating' as const };
  return (await searchDepartures({ client, query })).data.items[offerIndex]!;
}

export async function setAdultRate(
  backend: Backend,
  { departureId }: Offer,
  adultCents: number,
): Promise<void> {
  const client = await backend.getStaffClient();
  await changeDeparturePrices({ client, path: { departureId }, body: { adultCents } });
}

/** Publishes the departure of `offer` again, with no seat beyond those sold. */
export async function sellOutFlight(backend: Backend, { departureId }: Offer): Promise<void> {
  const client = await backend.getStaffClient();
  const { data } = await getStaffDeparture({ client, path: { departureId } });
  const { id, soldSeatCount, withdrawalReason, ...departure } = data;
  const rooms = departure.rooms.map(({ soldCount, ...room }) => room);
  const items = [{ ...departure, rooms, seatAllotment: soldSeatCount } as DepartureInput];
  await publishDepartures({ client, body: { items } });
}

/** Publishes the current terms again, with one more line in the organiser's contacts. */
export async function publishNewTerms(backend: Backend): Promise<void> {
  const client = await backend.getStaffClient();
  const { data: it } = await getTerms({ client, headers: { 'Accept-Language': 'it' } });
  const { data: en } = await getTerms({ client, headers: { 'Accept-Language': 'en' } });
  const getSection = (name: keyof TermsInput, suffix = '') => ({
    it: it[name] + suffix,
    en: en[name] + suffix,
  });
  const body = {
    paymentConditions: getSection('paymentConditions'),
    cancellationFees: getSection('cancellationFees'),
    packageTravelRights: getSection('packageTravelRights'),
    organiserContacts: getSection('organiserContacts', '\nPEC: salpa@example.com'),
  };
  await publishTermsVersion({ client, body });
}

/** Opens the Property page of `offer`, by default 1,600.00 and 90 days out, with a new account. */
export async function openOffer(page: Page, backend: Backend, offer?: Offer): Promise<Account> {
  const account = await backend.createAccount();
  const { departureId } = offer ?? (await findReferenceOffer(backend, 90));
  await openSignedIn(page, account, `/departures/${departureId}`);
  return account;
}

export async function waitForHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function addChildToParty(page: Page, ageLabel: string): Promise<void> {
  await pressButton(page, /^Viaggiatori/);
  await pressButton(page, 'Aumenta: Bambini');
  await page.getByRole('radio', { name: ageLabel, exact: true }).click();
  await pressButton(page, 'Conferma');
}

/** Returns the typed birth date of a child who is `age` on the return date of `offer`. */
export function getBirthDateForAge(offer: Offer, age: number): string {
  return moment(offer.date).subtract({ years: age, months: 6 }).format('DDMMYYYY');
}

export function getTravellerField(page: Page, slotTitle: string, label: string): Locator {
  return page.getByRole('textbox', { name: `${label}, ${slotTitle}`, exact: true });
}

export async function fillTraveller(
  page: Page,
  slotTitle: string,
  [firstName, lastName, birthDate]: TypedTraveller,
): Promise<void> {
  await getTravellerField(page, slotTitle, 'Nome').fill(firstName);
  await getTravellerField(page, slotTitle, 'Cognome').fill(lastName);
  await getTravellerField(page, slotTitle, 'Data di nascita').clear();
  await getTravellerField(page, slotTitle, 'Data di nascita').pressSequentially(birthDate);
}

export async function fillAdults(page: Page): Promise<void> {
  await fillTraveller(page, 'Adulto 1', ['Giulia', 'Rossi', '14031990']);
  await fillTraveller(page, 'Adulto 2', ['Niccolò ', 'D’Angelo', '1/2/1988']);
}

/** Goes from the filled travellers step to the plan step. */
export async function continueToPlan(page: Page): Promise<void> {
  await pressButton(page, 'Continua');
  await waitForHeading(page, 'Vuoi qualche extra?');
  await pressButton(page, 'Continua');
  await waitForHeading(page, 'Condizioni di pagamento');
}

export async function acceptPlan(page: Page, planName: string): Promise<void> {
  await page.getByRole('radio', { name: planName }).click();
  await page.getByRole('checkbox', { name: 'Ho letto e accetto' }).click();
  const quoteResponse = page.waitForResponse('**/quotes');
  await pressButton(page, 'Continua');
  await waitForHeading(page, 'Controlla e prenota');
  await quoteResponse;
}

/** Goes from Property to the last step, for two adults. */
export async function continueToMethod(page: Page, planName: string): Promise<void> {
  await pressButton(page, 'Prenota');
  await fillAdults(page);
  await continueToPlan(page);
  await acceptPlan(page, planName);
}

/** Lets the next booking request reach the server, and drops its response. */
export async function dropNextBookingResponse(page: Page, backend: Backend): Promise<void> {
  await page.route(
    `${backend.url}/bookings`,
    async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
}
