import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeparturePicker } from '../../hooks/property/useDeparturePicker';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/lists';
import type { Party } from '../../utils/party';
import { QueryFallback } from '../common';
import { CardsSkeleton, Column, Notice, OptionCard, Text } from '../ui';

type Props = { picker: DeparturePicker; party: Party };
type OptionsProps = { picker: DeparturePicker; label: string };

/** The airports and night counts of the selected day. */
export function DayOffers({ picker, party }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatParty } = useFormatters();

  if (!picker.selectedDate) {
    return <Notice tone="info" message={t('property.dates.selectDay')} />;
  }
  const date = formatDate(picker.selectedDate, 'longWithWeekday');
  const title = t('property.dates.dayDepartures', { date });
  return (
    <Column gap="sm">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <OfferOptions picker={picker} label={title} />
      <Text variant="caption" color="textSecondary">
        {t('property.dates.dayNote', { party: formatParty(party) })}
      </Text>
    </Column>
  );
}

function OfferOptions({ picker, label }: OptionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { offersQuery, offers, selectedOffer, updateDraft } = picker;

  if (!offers) {
    const skeleton = <CardsSkeleton cardHeights={[70, 70]} />;
    return <QueryFallback isCompact query={offersQuery} skeleton={skeleton} />;
  }
  if (offers.length === 0) {
    return <Notice tone="info" message={t('property.dates.dayEmpty')} />;
  }
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {offers.map(({ departureId, airportShortName, nights, pricePerPersonCents, totalCents }) => (
        <OptionCard
          key={departureId}
          role="radio"
          title={joinDetails(airportShortName, t('common.nightCount', { count: nights }))}
          subtitle={t('property.price.per.person', { price: formatPrice(pricePerPersonCents) })}
          value={formatPrice(totalCents)}
          isSelected={departureId === selectedOffer?.departureId}
          onPress={() => updateDraft({ departureId })}
        />
      ))}
    </Column>
  );
}
