import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../ui';

type Props = { changeCents: number };

export function PriceChangeBadge({ changeCents }: Props): ReactNode {
  const { t } = useTranslation();
  const amount = useFormatters().formatPrice(Math.abs(changeCents));

  if (changeCents === 0) {
    return null;
  }
  return changeCents < 0 ? (
    <Badge tone="success" icon="trending-down" label={t('favourites.priceDrop', { amount })} />
  ) : (
    <Badge tone="error" icon="trending-up" label={t('favourites.priceRise', { amount })} />
  );
}
