import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../../theme';
import { joinDetails } from '../../utils/lists';
import { appendDistantYear } from '../../utils/search/distantDates';
import { RemotePicture } from '../common';
import {
  OfferBadgeRow,
  OfferCard,
  OfferLink,
  OfferPrice,
  ScarcityBadge,
  TagBadge,
  type OfferProps,
} from '../offer';
import { PictureScrim, SplitRow, Text } from '../ui';

export const DEAL_CARD_SIZE = { width: 316, height: 240 };

export function DealCard({ offer, party }: OfferProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isLargeText } = useTheme();
  const date = appendDistantYear(formatDate(offer.date, 'short'), offer.date);
  const nights = t('common.nightCount', { count: offer.nights });

  // Large text would cover the picture and lose its contrast.
  if (isLargeText) {
    return <OfferCard offer={offer} party={party} />;
  }

  return (
    <OfferLink offer={offer} party={party}>
      <RemotePicture picture={offer.property.picture} style={styles.picture}>
        <OfferBadgeRow>
          <TagBadge tags={offer.tags} />
          <ScarcityBadge availableRoomCount={offer.availableRoomCount} />
        </OfferBadgeRow>
        <PictureScrim>
          <Text variant="heading" weight="extrabold" color="onPicture">
            {offer.property.name}
          </Text>
          <SplitRow
            align="flex-end"
            trailing={<OfferPrice offer={offer} layout="right" isOnPicture />}
          >
            <Text variant="caption" color="onPicture">
              {offer.property.localityName}
            </Text>
            <Text variant="caption" color="onPicture">
              {joinDetails(date, nights)}
            </Text>
          </SplitRow>
        </PictureScrim>
      </RemotePicture>
    </OfferLink>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: DEAL_CARD_SIZE.height },
});
