import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Offer } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { Column, Text } from '../ui';

type Props = {
  offer: Pick<Offer, 'pricePerPersonCents' | 'totalCents'>;
  variant?: 'title' | 'heading';
  align?: 'left' | 'right';
  isOnPicture?: boolean;
};

export function OfferPrice({
  offer,
  variant = 'title',
  align = 'left',
  isOnPicture = false,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const amountColor = isOnPicture ? 'onPicture' : 'text';
  const labelColor = isOnPicture ? 'onPicture' : 'textSecondary';

  return (
    <Column>
      <Text variant={variant} weight="extrabold" color={amountColor} align={align}>
        {formatPrice(offer.pricePerPersonCents)}{' '}
        <Text variant="small" weight="medium" color={labelColor} style={styles.nestedText}>
          {t('offer.perPersonShort')}
        </Text>
      </Text>
      <Text variant="caption" color={labelColor} align={align}>
        {t('offer.total')}{' '}
        <Text variant="caption" weight="bold" color={amountColor}>
          {formatPrice(offer.totalCents)}
        </Text>
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // On Android, the lineHeight of nested text applies to the whole line and would clip the amount.
  nestedText: { lineHeight: undefined, letterSpacing: 0 },
});
