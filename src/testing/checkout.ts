import { screen } from '@testing-library/react-native';

import { createBooking, createCardPayment, createUnpaidBooking } from './fixtures/bookings';
import { createDeparture } from './fixtures/departures';
import { createPricedDeparture, createQuote, createTerms } from './fixtures/quotes';
import { advanceTime, flushResponses, mockApi, navigationRef, renderApp } from './renderApp';
import type { PaymentPlan, Quote, Traveller } from '../../api/generated';
import { DOUBLE_TAP_INTERVAL_MS } from '../hooks/checkout/useDoubleTapGuard';
import type { Services } from '../services';
import { saveFormValues, startDraft, updateDraft } from '../store/bookingDraft';
import { CHECKOUT_STEPS, getStepNumber, type CheckoutStep } from '../utils/checkout/bookingDraft';
import { findSchedule } from '../utils/checkout/quoteChanges';
import { DEFAULT_PARTY, type Party } from '../utils/party';
import { createTravellerValues } from '../utils/travellers/travellers';

export const GIULIA = { firstName: 'Giulia', lastName: 'Rossi', birthDate: '1990-03-14' };
export const MARCO = { firstName: 'Marco', lastName: 'D’Angelo', birthDate: '1988-11-02' };
/** Aged 5 on the return date. */
export const SOFIA = { firstName: 'Sofia', lastName: 'Rossi', birthDate: '2022-02-01' };

export const SUBMIT_LABEL = 'Prenota con obbligo di pagamento';

const SELECTION = { roomCode: 'classic-garden', board: 'AI' as const, extraIds: [] };

type Options = { party?: Party; travellers?: Traveller[]; plan?: PaymentPlan; services?: Services };

/** Mocks a checkout that succeeds. A change to the returned object applies to later quotes. */
export function mockCheckoutApi() {
  const catalogue = { adultCents: 80_000, quoteOverrides: {} as Partial<Quote> };
  mockApi.onGet(/^\/departures\/1(\?|$)/).reply(({ url }) => {
    const query = new URLSearchParams(url?.split('?')[1]);
    const party = {
      adultCount: Number(query.get('adultCount')),
      childAges: query.getAll('childAges').map(Number),
    };
    return [200, createPricedDeparture(party, catalogue.adultCents)];
  });
  mockApi
    .onPost('/quotes')
    .reply(({ data }) => [
      200,
      { ...createQuote(JSON.parse(data), catalogue.adultCents), ...catalogue.quoteOverrides },
    ]);
  mockApi.onGet(/^\/terms/).reply(200, createTerms());
  mockApi.onGet('/me/travellers').reply(200, { items: [] });
  mockApi.onGet('/payment-methods').reply(200, { items: ['card', 'transfer'] });
  mockApi.onPost('/bookings').reply(201, createUnpaidBooking());
  mockApi.onPost('/bookings/booking-1/payments').reply(201, createCardPayment());
  mockApi.onPost('/bookings/booking-1/payments/refresh').reply(200, createBooking());
  return catalogue;
}

/** Opens `step` with the earlier steps completed. The first step starts empty by default. */
export async function openCheckout(step: CheckoutStep, options: Options = {}) {
  const defaultTravellers = step === 'CheckoutTravellers' ? undefined : [GIULIA, MARCO];
  const {
    party = DEFAULT_PARTY,
    travellers = defaultTravellers,
    plan = 'deposit',
    services,
  } = options;
  const quote = createQuote({ departureId: 1, ...SELECTION, ...party });

  function prepareState() {
    startDraft({ ...SELECTION, departure: createDeparture(), party, totalCents: quote.totalCents });
    if (travellers) {
      saveFormValues({ travellers: travellers.map(createTravellerValues), contactPhone: '' });
    }
    if (step === 'CheckoutMethod') {
      updateDraft({ plan, acceptance: { schedule: findSchedule(quote, plan)!, termsVersion: 1 } });
    }
  }

  const routes = CHECKOUT_STEPS.slice(0, getStepNumber(step)).map((name) => ({ name }));
  await renderApp({ routes, isSignedIn: true, services, prepareState });
  await flushResponses();
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

export function getTravellerField(slotTitle: string, label: string) {
  return screen.getByLabelText(`${label}, ${slotTitle}`);
}

export function getCurrentRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}

export function listRouteNames() {
  return navigationRef.getRootState()?.routes.map(({ name }) => name);
}
