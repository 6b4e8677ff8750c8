import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { SplitRow, Text } from '../ui';

type Props = {
  label: string;
  /** Null when no date is available. */
  priceCents: number | null;
};

export function ListingPrice({ label, priceCents }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();

  if (priceCents === null) {
    return (
      <Text weight="semibold" color="textSecondary">
        {t('discovery.experiences.unavailable')}
      </Text>
    );
  }
  return (
    <SplitRow trailing={<Text variant="title">{formatPrice(priceCents)}</Text>}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </SplitRow>
  );
}
