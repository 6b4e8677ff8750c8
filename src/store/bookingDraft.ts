import { createPersistedStore } from './createPersistedStore';
import type { BookingDetail, BookingRequest } from '../../api/generated';
import {
  createDraft,
  createDraftFromBooking,
  type BookingDraft,
  type CheckoutOffer,
} from '../utils/checkout/bookingDraft';
import type { QuoteChange } from '../utils/checkout/quoteChanges';
import { reassignTravellers } from '../utils/checkout/travellerSlots';
import { createTravellerValues, type TravellerFormValues } from '../utils/travellers/travellers';

/** The requests sent with `idempotencyKey` that got no answer, newest first. */
export type Submission = { idempotencyKey: string; requests: BookingRequest[] };

type State = {
  draft: BookingDraft | null;
  /** Separate from `draft`, so that a keystroke does not re-render the screens. */
  formValues: TravellerFormValues;
  /** Outlives `draft`: a new or discarded draft does not settle an unanswered request. */
  submission: Submission | null;
};

const EMPTY_FORM_VALUES: TravellerFormValues = { travellers: [], contactPhone: '' };

export const useBookingDraftStore = createPersistedStore<State>({
  name: 'bookingDraft',
  version: 1,
  scope: 'account',
  initialState: { draft: null, formValues: EMPTY_FORM_VALUES, submission: null },
});

export function selectOpenDraft({ draft }: State): BookingDraft | null {
  return draft?.isBooked ? null : draft;
}

/** Starts the draft of `offer`. An open draft passes on what the traveller typed and chose. */
export function startDraft(offer: CheckoutOffer): void {
  useBookingDraftStore.setState((state) => {
    const openDraft = selectOpenDraft(state);
    const draft = createDraft(offer);
    const { plan, method } = openDraft?.departure.id === draft.departure.id ? openDraft : draft;
    const typedTravellers = openDraft ? state.formValues.travellers : [];
    const travellers = reassignTravellers(typedTravellers, openDraft?.slots ?? [], draft.slots);
    return { draft: { ...draft, plan, method }, formValues: { ...state.formValues, travellers } };
  });
}

function createFormValues({ travellers, contactPhone }: BookingDetail): TravellerFormValues {
  return { travellers: travellers.map(createTravellerValues), contactPhone: contactPhone ?? '' };
}

export function restoreDraft(booking: BookingDetail): void {
  useBookingDraftStore.setState({
    draft: createDraftFromBooking(booking),
    formValues: createFormValues(booking),
  });
}

/** Whether the stored draft has the departure and the typed text that `restoreDraft` would set. */
export function isDraftOfBooking(booking: BookingDetail): boolean {
  const { draft, formValues } = useBookingDraftStore.getState();
  return (
    draft?.departure.id === booking.departureId &&
    JSON.stringify(formValues) === JSON.stringify(createFormValues(booking))
  );
}

export function updateDraft(changes: Partial<BookingDraft>): void {
  useBookingDraftStore.setState(({ draft }) => ({ draft: draft && { ...draft, ...changes } }));
}

/** Takes the new total of `change`. The plan and the terms must then be accepted again. */
export function confirmQuoteChange({ totalCents }: QuoteChange): void {
  updateDraft({ acceptance: null, ...(totalCents && { totalCents: totalCents.newValue }) });
}

export function saveFormValues(formValues: TravellerFormValues): void {
  useBookingDraftStore.setState({ formValues });
}

/** Removes the draft and returns the function that puts it back. */
export function discardDraft(): () => void {
  const { draft, formValues } = useBookingDraftStore.getState();
  useBookingDraftStore.setState({ draft: null, formValues: EMPTY_FORM_VALUES });
  return () => useBookingDraftStore.setState({ draft, formValues });
}

/** Resolves once `submission` is in storage. */
export async function saveSubmission(submission: Submission | null): Promise<void> {
  await useBookingDraftStore.setState({ submission });
}

/** One write drops the key and closes the draft, so a restart cannot send it with a new key. */
export async function completeSubmission({ departureId }: BookingDetail): Promise<void> {
  await useBookingDraftStore.setState(({ draft }) => ({
    submission: null,
    draft: draft && { ...draft, isBooked: draft.departure.id === departureId },
  }));
}
