import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DepositValue, PricePerPersonValue, TotalValue } from './priceValues';
import { ValueLines } from './ValueLines';
import type { Amenity, FlightLeg, PricedFavourite } from '../../../../api/generated';
import { useFlightFormatters } from '../../../hooks/property/useFlightFormatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { formatDuration } from '../../../utils/dates';
import { findFlight, type Criterion } from '../../../utils/favourites/comparison';
import type { PricedEntry } from '../../../utils/favourites/favouriteEntries';
import { joinDetails } from '../../../utils/lists';
import { formatDayOffset, formatFlightTime } from '../../../utils/offers/flights';
import { appendDistantYear } from '../../../utils/search/distantDates';
import { RatingSummary, StarRating } from '../../offer';

type Props = {
  criterion: Criterion;
  entry: PricedEntry;
  /** The row lists these once, so the value names only the others. */
  sharedAmenities: Amenity[];
};
type OfferProps = { offer: PricedFavourite };

export function CriterionValue({ criterion, entry, sharedAmenities }: Props): ReactNode {
  const { t } = useTranslation();
  const { offer } = entry;
  const { stars, rating, reviewCount } = offer.property;

  switch (criterion) {
    case 'total':
      return <TotalValue entry={entry} />;
    case 'pricePerPerson':
      return <PricePerPersonValue entry={entry} />;
    case 'deposit':
      return <DepositValue entry={entry} />;
    case 'dates':
      return <DatesValue offer={offer} />;
    case 'airport':
      return <ValueLines value={offer.airportShortName} details={[offer.airportIata]} />;
    case 'out':
    case 'back':
      return <FlightValue leg={findFlight(offer, criterion)} />;
    case 'board':
      return <ValueLines value={t(`catalogue.boards.${offer.board}`)} />;
    case 'room':
      return (
        <ValueLines value={offer.roomName ?? t('catalogue.unbookableReasons.option_unavailable')} />
      );
    case 'stars':
      return <StarRating stars={stars} size={16} />;
    case 'rating':
      return <RatingSummary isCompact rating={rating} reviewCount={reviewCount} />;
    case 'beach':
      return <ValueLines details={[offer.beach ?? t('favourites.comparison.noBeach')]} />;
    case 'amenities':
      return <AmenitiesValue offer={offer} sharedAmenities={sharedAmenities} />;
  }
}

function DatesValue({ offer }: OfferProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dateRange = `${formatDate(offer.date, 'short')} – ${formatDate(offer.returnDate, 'short')}`;
  return (
    <ValueLines
      value={appendDistantYear(dateRange, offer.returnDate)}
      details={[t('common.nightCount', { count: offer.nights })]}
    />
  );
}

function FlightValue({ leg }: { leg: FlightLeg | undefined }): ReactNode {
  const { formatStops } = useFlightFormatters();
  if (!leg) {
    return null;
  }
  const times = `${formatFlightTime(leg.depart)} – ${formatFlightTime(leg.arrive)}`;
  return (
    <ValueLines
      value={`${times} ${formatDayOffset(leg.arrivalDayOffset)}`.trim()}
      details={[joinDetails(formatStops(leg.stops), formatDuration(leg.durationMinutes))]}
    />
  );
}

function AmenitiesValue({
  offer,
  sharedAmenities,
}: OfferProps & Pick<Props, 'sharedAmenities'>): ReactNode {
  const { t } = useTranslation();
  const otherAmenities = offer.amenities.filter((amenity) => !sharedAmenities.includes(amenity));
  return (
    <ValueLines
      value={t('favourites.comparison.amenityCount', { count: offer.amenities.length })}
      details={otherAmenities.map((amenity) => `+\u00A0${t(`catalogue.amenities.${amenity}`)}`)}
    />
  );
}
