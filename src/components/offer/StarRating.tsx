import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { useTheme } from '../../theme';
import { Icon } from '../ui';

type Props = { stars: number; size?: number };

export function StarRating({ stars, size = 13 }: Props): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useTheme();

  return (
    // TalkBack reads a Text as part of the enclosing card, but an accessible View separately.
    <Text role="img" aria-label={t('offer.starCount', { count: stars })}>
      {Array.from({ length: stars }, (_, starIndex) => (
        <Icon key={starIndex} name="star" size={size * fontScale} color="star" />
      ))}
    </Text>
  );
}
