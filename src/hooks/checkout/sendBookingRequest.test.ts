import AsyncStorage from '@react-native-async-storage/async-storage';

import { sendBookingRequest } from './sendBookingRequest';
import type { BookingDetail, BookingRequest } from '../../../api/generated';
import { GIULIA, MARCO } from '../../testing/checkout';
import { createUnpaidBooking } from '../../testing/fixtures/bookings';
import { mockApi, renderApp, stopApp } from '../../testing/renderApp';
import { listPostRequests } from '../../testing/requests';

const REQUEST: BookingRequest = {
  departureId: 1,
  roomCode: 'classic-garden',
  board: 'AI',
  travellers: [GIULIA],
  plan: 'full',
  expectedTotalCents: 80_000,
  expectedSchedule: [{ amountCents: 80_000, dueDate: '2027-01-08' }],
  termsVersion: 1,
};
const EDITED_REQUEST = { ...REQUEST, contactPhone: '3331234567' };

type Fault = 'lostRequest' | 'lostResponse' | 'refusal';

const recordsByKey = new Map<string, { body: string; booking: BookingDetail }>();
let currentFault: Fault | undefined;

/** Answers as the server does: one booking a key, and a conflict for another body. */
function applyRequest(idempotencyKey: string, body: string): [number, object] {
  const record = recordsByKey.get(idempotencyKey) ?? {
    body,
    booking: createUnpaidBooking({
      id: `booking-${recordsByKey.size + 1}`,
      travellers: JSON.parse(body).travellers,
    }),
  };
  recordsByKey.set(idempotencyKey, record);
  return record.body === body ? [201, record.booking] : [409, { code: 'idempotency_conflict' }];
}

async function sendWithFault(request: BookingRequest, fault: Fault) {
  currentFault = fault;
  await expect(sendBookingRequest(request)).rejects.toThrow();
  currentFault = undefined;
}

function setBookingStatus(status: BookingDetail['status']) {
  recordsByKey.forEach(({ booking }) => Object.assign(booking, { status }));
}

function countSentKeys() {
  return new Set(listPostRequests('/bookings').map(({ idempotencyKey }) => idempotencyKey)).size;
}

beforeEach(async () => {
  recordsByKey.clear();
  mockApi.onPost('/bookings').reply(({ headers, data }) => {
    if (currentFault === 'refusal') {
      return [429, { code: 'rate_limited' }];
    }
    if (currentFault === 'lostRequest') {
      return [504];
    }
    const reply = applyRequest(headers?.['Idempotency-Key'], data);
    return currentFault === 'lostResponse' ? [504] : reply;
  });
  await renderApp({ isSignedIn: true });
});

test('stores the key before sending it', async () => {
  let storedState: string | null = null;
  mockApi.onPost('/bookings').reply(async () => {
    storedState = await AsyncStorage.getItem('salpa.bookingDraft');
    return [201, createUnpaidBooking()];
  });

  await sendBookingRequest(REQUEST);

  expect(storedState).toContain(listPostRequests('/bookings')[0]?.idempotencyKey);
});

test('renews the key after a booking', async () => {
  await sendBookingRequest(REQUEST);
  await sendBookingRequest(REQUEST);

  expect(countSentKeys()).toBe(2);
});

test('renews the key after a refusal', async () => {
  await sendWithFault(REQUEST, 'refusal');
  await sendBookingRequest(REQUEST);

  expect(countSentKeys()).toBe(2);
});

test('makes one booking when a lost response is followed by a restart', async () => {
  await sendWithFault(REQUEST, 'lostResponse');
  await stopApp();
  await renderApp({ isSignedIn: true });

  expect(await sendBookingRequest(REQUEST)).toMatchObject({
    booking: { id: 'booking-1' },
    isFromEarlierRequest: false,
  });
});

test('keeps the key of an unanswered request through the refusal of a later one', async () => {
  await sendWithFault(REQUEST, 'lostResponse');
  await sendWithFault(REQUEST, 'refusal');

  await sendBookingRequest(REQUEST);

  expect(recordsByKey.size).toBe(1);
});

test('returns the earlier booking when the draft was edited after a lost response', async () => {
  await sendWithFault(REQUEST, 'lostResponse');
  await sendWithFault({ ...REQUEST, extraIds: ['extra-bag'] }, 'lostRequest');

  expect(await sendBookingRequest(EDITED_REQUEST)).toMatchObject({
    booking: { id: 'booking-1' },
    isFromEarlierRequest: true,
  });
});

test('books the edited draft when the earlier request never arrived', async () => {
  await sendWithFault(REQUEST, 'lostRequest');

  await sendBookingRequest(EDITED_REQUEST);

  expect([...recordsByKey.values()].map(({ body }) => JSON.parse(body))).toEqual([EDITED_REQUEST]);
});

test('makes a new booking when that of the unanswered request has been cancelled', async () => {
  await sendWithFault(REQUEST, 'lostResponse');
  setBookingStatus('cancelled');

  expect(await sendBookingRequest(REQUEST)).toMatchObject({ booking: { id: 'booking-2' } });
});

test('books another departure once the booking of the unanswered request is paid', async () => {
  await sendWithFault(REQUEST, 'lostResponse');
  setBookingStatus('paid');

  expect(await sendBookingRequest({ ...REQUEST, departureId: 2 })).toMatchObject({
    booking: { id: 'booking-2' },
  });
});

test('books a second room for other people once the unanswered request’s is paid', async () => {
  await sendWithFault(REQUEST, 'lostResponse');
  setBookingStatus('confirmed');

  expect(await sendBookingRequest({ ...REQUEST, travellers: [MARCO] })).toMatchObject({
    booking: { id: 'booking-2' },
  });
});

test('does not book the same people again once the unanswered request’s booking is paid', async () => {
  await sendWithFault(REQUEST, 'lostResponse');
  setBookingStatus('confirmed');

  expect(await sendBookingRequest(EDITED_REQUEST)).toMatchObject({ booking: { id: 'booking-1' } });
});
