import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Offer } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { Row, Text } from '../ui';

type Props = {
  offer: Pick<Offer, 'pricePerPersonCents' | 'totalCents'>;
  /** `row` fills the width. `left` and `right` put the total below a smaller price per person. */
  layout?: 'row' | 'left' | 'right';
  isOnPicture?: boolean;
};

export function OfferPrice({ offer, layout = 'left', isOnPicture = false }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const amountColor = isOnPicture ? 'onPicture' : 'text';
  const labelColor = isOnPicture ? 'onPicture' : 'textSecondary';

  return (
    <View style={styles[layout]}>
      <Row wrap gap="xs" align="baseline" style={styles.pricePerPerson}>
        <Text
          variant={layout === 'row' ? 'title' : 'heading'}
          weight="extrabold"
          color={amountColor}
        >
          {formatPrice(offer.pricePerPersonCents)}
        </Text>
        <Text aria-label={t('offer.perPerson')} variant="small" weight="medium" color={labelColor}>
          {t('offer.perPersonShort')}
        </Text>
      </Row>
      <Text variant="caption" color={labelColor}>
        {t('offer.total')}{' '}
        <Text variant="caption" weight="bold" color={amountColor}>
          {formatPrice(offer.totalCents)}
        </Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  pricePerPerson: { flexShrink: 1, rowGap: 0 },
});
