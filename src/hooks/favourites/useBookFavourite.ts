import { useOpenFavourite } from './useOpenFavourite';
import { getBookableOffer, type PricedEntry } from '../../utils/favourites/favouriteEntries';
import { getParty } from '../../utils/search/searchCriteria';
import { useStartCheckout } from '../checkout/useStartCheckout';

/** Returns the function that starts an entry's checkout, or opens Property if it is unbookable. */
export function useBookFavourite(): (entry: PricedEntry) => void {
  const startCheckout = useStartCheckout();
  const openFavourite = useOpenFavourite();

  return (entry) => {
    const offer = getBookableOffer(entry.offer);
    if (!offer) {
      openFavourite(entry);
      return;
    }
    const { departureId: id, property, date, nights, roomCode, board, totalCents } = offer;
    const departure = { id, property, date, nights, returnDate: entry.offer.returnDate };
    const party = getParty(entry.favourite);
    startCheckout({ departure, party, roomCode, board, extraIds: [], totalCents });
  };
}
