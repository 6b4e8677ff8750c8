import { useNavigation } from '@react-navigation/native';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import type { Offer } from '../../../api/generated';
import { addFavourite, getFavourites, removeFavourite } from '../../store/favourites';
import { hideToast, showToast } from '../../store/toast';
import { findByDeparture, MAX_FAVOURITE_COUNT } from '../../utils/favourites/favouriteChanges';
import type { Party } from '../../utils/party';

type FavouriteActions = {
  saveOffer: (offer: Offer, party: Party) => void;
  removeWithUndo: (departureId: number) => void;
};

/** What a heart does. Reads the list on press, so a change to it renders no caller again. */
export function useFavouriteActions(): FavouriteActions {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function showListToast(message: string): void {
    const onPress = (): void => navigation.navigate('Favourites');
    showToast({ message, action: { label: t('favourites.openList'), onPress } });
  }

  function saveOffer(offer: Offer, party: Party): void {
    const favouriteCount = getFavourites().length;
    if (favouriteCount >= MAX_FAVOURITE_COUNT) {
      void notificationAsync(NotificationFeedbackType.Warning);
      showListToast(t('favourites.limit.toast', { limit: MAX_FAVOURITE_COUNT }));
      return;
    }
    void impactAsync(ImpactFeedbackStyle.Medium);
    addFavourite(offer, party);
    if (favouriteCount === 0) {
      showListToast(t('favourites.saved'));
    } else {
      hideToast();
    }
  }

  function removeWithUndo(departureId: number): void {
    const favourite = findByDeparture(getFavourites(), departureId);
    if (favourite) {
      void impactAsync(ImpactFeedbackStyle.Light);
      const undoRemoval = removeFavourite(favourite);
      const action = { label: t('favourites.undo'), onPress: undoRemoval };
      showToast({ message: t('favourites.removed'), action });
    }
  }

  return { saveOffer, removeWithUndo };
}
