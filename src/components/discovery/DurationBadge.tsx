import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingItem } from '../../hooks/discovery/useListing';
import { formatDuration } from '../../utils/dates';
import { Badge } from '../ui';

type Props = { item: ListingItem };

export function DurationBadge({ item }: Props): ReactNode {
  const { t } = useTranslation();
  const label =
    'dayCount' in item
      ? t('discovery.tours.dayCount', { count: item.dayCount })
      : formatDuration(item.durationMinutes);
  return <Badge tone="info" icon="time-outline" label={label} />;
}
