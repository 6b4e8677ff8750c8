import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DepartureDetail, UnbookableReason } from '../../../api/generated';
import type { PropertyScreenState } from '../../hooks/property/usePropertyScreen';
import { useFormatters } from '../../i18n/useFormatters';
import type { PriceChange } from '../../utils/offers/departureOffers';
import type { PricedSelection } from '../../utils/offers/selection';
import { Notice } from '../ui';

type Props = { state: PropertyScreenState };

/** Says why the departure cannot be booked, or how it differs from what the traveller chose. */
export function DepartureNotices({ state }: Props): ReactNode {
  const { t } = useTranslation();
  const { departure, pricedSelection, priceChange } = state;

  if (departure?.unbookableReason) {
    return (
      <Notice
        tone="warning"
        title={t(`catalogue.unbookableReasons.${departure.unbookableReason}`)}
        message={describeReason(departure.unbookableReason, departure, t)}
      />
    );
  }
  return (
    <>
      {priceChange && <PriceChangeNotice {...priceChange} />}
      {pricedSelection && <SubstitutionNotice {...pricedSelection} />}
    </>
  );
}

function describeReason(
  reason: UnbookableReason,
  departure: DepartureDetail,
  t: TFunction,
): string {
  if (reason === 'party_too_large') {
    const maxOccupancy = Math.max(...departure.rooms.map((room) => room.maxOccupancy));
    return t('property.unbookable.largestRoom', { count: maxOccupancy });
  }
  if (reason === 'flight_sold_out' && departure.availableSeatCount > 0) {
    return t('property.unbookable.remainingSeats', { count: departure.availableSeatCount });
  }
  return t('property.unbookable.nextStep');
}

function PriceChangeNotice({ oldTotalCents, newTotalCents }: PriceChange): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const isLower = newTotalCents < oldTotalCents;
  const totals = { oldTotal: formatPrice(oldTotalCents), newTotal: formatPrice(newTotalCents) };

  return (
    <Notice
      tone={isLower ? 'success' : 'warning'}
      message={t(isLower ? 'property.price.decreased' : 'property.price.increased', totals)}
    />
  );
}

function SubstitutionNotice({ substitutions, room, selection }: PricedSelection): ReactNode {
  const { t } = useTranslation();
  const names = { room: room.name, board: t(`catalogue.boards.${selection.board}`) };
  const sentences = substitutions.map((kind) => t(`property.substitutions.${kind}`, names));

  return sentences.length > 0 && <Notice tone="warning" message={sentences.join(' ')} />;
}
