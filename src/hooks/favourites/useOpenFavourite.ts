import { useNavigation } from '@react-navigation/native';

import {
  getBookableOffer,
  getUnbookableReason,
  type FavouriteEntry,
} from '../../utils/favourites/favouriteEntries';
import { requiresOtherDates } from '../../utils/offers/unbookableReasons';
import { getParty } from '../../utils/search/searchCriteria';
import { invalidateDeparture } from '../property/useDeparture';

/** Returns the function that opens Property with a favourite's party, room and board. */
export function useOpenFavourite(): (entry: Pick<FavouriteEntry, 'favourite' | 'offer'>) => void {
  const navigation = useNavigation();

  return ({ favourite, offer }) => {
    const { departureId, roomCode, board } = favourite;
    // Property's cached prices may be older than the list's.
    void invalidateDeparture(departureId);
    navigation.navigate('Property', {
      departureId,
      party: getParty(favourite),
      roomCode,
      board,
      offer: getBookableOffer(offer),
      shouldOpenDates: requiresOtherDates(getUnbookableReason(offer)),
    });
  };
}
