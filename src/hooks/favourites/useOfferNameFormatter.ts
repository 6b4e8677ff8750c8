import type { PricedFavourite } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import type { PricedEntry } from '../../utils/favourites/favouriteEntries';
import { joinDetails } from '../../utils/lists';

/** Names an offer by its property, with its date and airport if `entries` has the property twice. */
export function useOfferNameFormatter(entries: PricedEntry[]): (offer: PricedFavourite) => string {
  const { formatDate } = useFormatters();

  return ({ property, date, airportIata }) => {
    const isAmbiguous = entries.filter(({ offer }) => offer.property.id === property.id).length > 1;
    return isAmbiguous
      ? joinDetails(property.name, formatDate(date, 'short'), airportIata)
      : property.name;
  };
}
