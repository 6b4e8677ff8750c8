import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardsSkeleton } from './CardsSkeleton';
import type { Quote } from '../../../api/generated';
import { useDeparture } from '../../hooks/property/useDeparture';
import type { StackNavigation } from '../../navigation/routes';
import { useBookingDraftStore } from '../../store/bookingDraft';
import type { BookingDraft, CheckoutStep } from '../../utils/bookingDraft';
import { joinDetails } from '../../utils/lists';
import { formatLocation } from '../../utils/offers';
import { findSchedule } from '../../utils/quoteChanges';
import { formatFullName } from '../../utils/travellers';
import { QueryFallback } from '../common';
import { FlightsCard } from '../flights';
import { ScheduleTimeline } from '../payments';
import { PriceLines } from '../price';
import { Card, ListCard, ListRow, Section, type Action } from '../ui';

type Props = { draft: BookingDraft; quote: Quote };

/** Everything that the traveller is about to book, each part with the way back to its step. */
export function BookingReview({ draft, quote }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const schedule = findSchedule(quote, draft.plan);
  const { countryCode } = draft.departure.property;

  function getSectionProps(title: string, step: CheckoutStep): { title: string; action: Action } {
    const label = t('checkout.method.edit');
    const onPress = (): void => navigation.popTo(step);
    return { title, action: { label, accessibilityLabel: `${label}: ${title}`, onPress } };
  }

  return (
    <>
      <Section title={t('checkout.method.itinerary')}>
        <Itinerary draft={draft} />
      </Section>
      <Section {...getSectionProps(t('checkout.method.travellers'), 'CheckoutTravellers')}>
        <TravellerList />
      </Section>
      <Section {...getSectionProps(t('checkout.method.price'), 'CheckoutExtras')}>
        <Card>
          <PriceLines priceLines={quote.priceLines} totalCents={quote.totalCents} />
        </Card>
      </Section>
      <Section {...getSectionProps(t('checkout.method.schedule'), 'CheckoutPlan')}>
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

function Itinerary({ draft }: Pick<Props, 'draft'>): ReactNode {
  const { t } = useTranslation();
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
  const { flights, property, nights, rooms } = departure.data;
  const nightCount = t('common.nightCount', { count: nights });
  return (
    <>
      <FlightsCard flights={flights} />
      <ListCard>
        <ListRow
          icon="location-outline"
          title={property.name}
          subtitle={joinDetails(formatLocation(property), t('checkout.method.transfersIncluded'))}
        />
        <ListRow
          icon="bed-outline"
          title={joinDetails(nightCount, t(`catalogue.boards.${draft.board}`))}
          subtitle={rooms.find(({ code }) => code === draft.roomCode)?.name}
        />
      </ListCard>
    </>
  );
}

function TravellerList(): ReactNode {
  const { travellers, contactPhone } = useBookingDraftStore((state) => state.formValues);
  return (
    <ListCard>
      {travellers.map((values, travellerIndex) => (
        <ListRow
          key={travellerIndex}
          icon="person-outline"
          title={formatFullName(values)}
          subtitle={joinDetails(values.birthDate, values.documentNo.trim())}
        />
      ))}
      {contactPhone.trim() !== '' && <ListRow icon="call-outline" title={contactPhone} />}
    </ListCard>
  );
}
