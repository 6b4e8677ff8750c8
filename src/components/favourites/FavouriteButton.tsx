import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

import type { Offer } from '../../../api/generated';
import { useFavouriteActions } from '../../hooks/favourites/useFavouriteActions';
import { useIsFavourite } from '../../store/favourites';
import { useReducedMotion } from '../../theme';
import type { Party } from '../../utils/party';
import { IconButton } from '../ui';

const PRESSED_SCALE = 0.7;

type Props = {
  offer: Offer;
  /** The party that `offer` was priced for. */
  party: Party;
  style?: StyleProp<ViewStyle>;
};

export function FavouriteButton({ offer, party, style }: Props): ReactNode {
  const { t } = useTranslation();
  const isFavourite = useIsFavourite(offer.departureId);
  const { saveOffer, removeWithUndo } = useFavouriteActions();
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const { name } = offer.property;

  function toggleFavourite(): void {
    if (isFavourite) {
      removeWithUndo(offer.departureId);
      return;
    }
    saveOffer(offer, party);
    if (!isMotionReduced) {
      scale.setValue(PRESSED_SCALE);
      Animated.spring(scale, {
        toValue: 1,
        speed: 24,
        bounciness: 18,
        useNativeDriver: true,
      }).start();
    }
  }

  return (
    <Animated.View style={[style, { transform: [{ scale }] }]}>
      <IconButton
        icon={isFavourite ? 'heart' : 'heart-outline'}
        color={isFavourite ? 'accent' : 'text'}
        label={t(isFavourite ? 'favourites.remove' : 'favourites.save', { name })}
        onPress={toggleFavourite}
      />
    </Animated.View>
  );
}
