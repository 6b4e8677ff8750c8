import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Offer } from '../../../api/generated';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useBookSelection } from '../../hooks/property/useBookSelection';
import type { PropertyScreenState } from '../../hooks/property/usePropertyScreen';
import { useStayLabel } from '../../hooks/property/useStayLabel';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/lists';
import { TotalBar } from '../price';
import { Button, Card, Text } from '../ui';

type Props = { state: PropertyScreenState };
type SummaryProps = { offer: Offer };

/** The live total and Book, or the next step for a departure that cannot be booked. */
export function PropertyFooter({ state }: Props): ReactNode {
  const { t } = useTranslation();
  const { departure, setActiveSheet } = state;

  if (departure?.unbookableReason === 'party_too_large') {
    const label = t('property.unbookable.changeParty');
    return <Button icon="people-outline" label={label} onPress={() => setActiveSheet('party')} />;
  }
  if (departure?.unbookableReason) {
    const label = t('property.unbookable.otherDates');
    return <Button icon="calendar-outline" label={label} onPress={() => setActiveSheet('dates')} />;
  }
  return <BookingBar state={state} />;
}

function BookingBar({ state }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatParty } = useFormatters();
  const isOnline = useIsOnline();
  const bookSelection = useBookSelection(state);
  const { departureQuery, pricedSelection, offer, party } = state;
  // A total that is being reloaded may be out of date, so it cannot be booked yet.
  const isPending = departureQuery.isFetching;
  const isDisabled = !isOnline || (!pricedSelection && !isPending);

  const action = { label: t('property.book'), onPress: bookSelection, isPending, isDisabled };
  if (!offer && !isPending) {
    return <Button {...action} />;
  }
  return (
    <TotalBar
      label={t('property.price.totalFor', { party: formatParty(party) })}
      totalCents={pricedSelection?.totalCents ?? offer?.totalCents}
      priceLines={pricedSelection?.priceLines}
      action={action}
    >
      {offer && <OfferSummary offer={offer} />}
    </TotalBar>
  );
}

function OfferSummary({ offer }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const details = [
    joinDetails(useStayLabel(offer), offer.airportShortName),
    joinDetails(offer.roomName, t(`catalogue.boards.${offer.board}`)),
    t('property.price.perPerson', { price: formatPrice(offer.pricePerPersonCents) }),
  ];

  return (
    <Card accessible gap="xs">
      <Text variant="heading">{offer.property.name}</Text>
      {details.map((detail) => (
        <Text key={detail} variant="caption" color="textSecondary">
          {detail}
        </Text>
      ))}
    </Card>
  );
}
