import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../theme';
import { Icon, Row } from '../ui';

type Props = { stars: number; size?: number };

export function StarRating({ stars, size = 13 }: Props): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useTheme();

  return (
    <Row accessible role="img" aria-label={t('offer.starCount', { count: stars })} gap="none">
      {Array.from({ length: stars }, (_, starIndex) => (
        <Icon key={starIndex} name="star" size={size * fontScale} color="star" />
      ))}
    </Row>
  );
}
