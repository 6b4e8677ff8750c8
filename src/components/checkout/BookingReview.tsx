import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Quote } from '../../../api/generated';
import { useDeparture } from '../../hooks/property/useDeparture';
import type { StackNavigation } from '../../navigation/routes';
import { useBookingDraftStore } from '../../store/bookingDraft';
import type { BookingDraft, CheckoutStep } from '../../utils/checkout/bookingDraft';
import { findSchedule } from '../../utils/checkout/quoteChanges';
import { parseTravellerValues } from '../../utils/travellers/travellers';
import { ItinerarySection, PriceSection, TravellersSection } from '../bookings/TripSections';
import { QueryFallback } from '../common';
import { ScheduleTimeline } from '../payments';
import { Card, CardsSkeleton, ListCard, ListRow, Section, type Action } from '../ui';

type Props = { draft: BookingDraft; quote: Quote };

/** Everything that the traveller is about to book, each part with the way back to its step. */
export function BookingReview({ draft, quote }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const schedule = findSchedule(quote, draft.plan);
  const { countryCode } = draft.departure.property;
  const formValues = useBookingDraftStore((state) => state.formValues);
  const travellers = formValues.travellers.map((values, slotIndex) => ({
    ...parseTravellerValues(values),
    isChild: draft.slots[slotIndex]?.childAge !== null,
  }));

  function createEditAction(step: Exclude<CheckoutStep, 'CheckoutMethod'>): Action {
    return {
      label: t('checkout.method.edit'),
      accessibilityLabel: t(`checkout.method.editStep.${step}`),
      onPress: () => navigation.popTo(step),
    };
  }

  return (
    <>
      <DraftItinerary draft={draft} />
      <TravellersSection
        booking={{ ...draft.party, travellers, contactPhone: formValues.contactPhone.trim() }}
        action={createEditAction('CheckoutTravellers')}
      />
      <PriceSection booking={quote} action={createEditAction('CheckoutExtras')} />
      <Section title={t('checkout.method.schedule')} action={createEditAction('CheckoutPlan')}>
        {schedule && (
          <Card>
            <ScheduleTimeline plan={draft.plan} schedule={schedule} today={quote.today} />
          </Card>
        )}
        <ListCard>
          <ListRow
            icon="document-text-outline"
            title={t('checkout.terms.title')}
            subtitle={t('checkout.method.termsScope')}
            onPress={() =>
              navigation.navigate('Terms', { version: quote.termsVersion, countryCode })
            }
          />
        </ListCard>
      </Section>
    </>
  );
}

function DraftItinerary({ draft }: Pick<Props, 'draft'>): ReactNode {
  const departure = useDeparture(draft.departure.id, draft.party);
  if (!departure.data) {
    return (
      <QueryFallback
        isCompact
        query={departure}
        skeleton={<CardsSkeleton cardHeights={[180, 140]} />}
      />
    );
  }
  const roomName = departure.data.rooms.find(({ code }) => code === draft.roomCode)?.name ?? '';
  return <ItinerarySection booking={{ ...departure.data, roomName, board: draft.board }} />;
}
