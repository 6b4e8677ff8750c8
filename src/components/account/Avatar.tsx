import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, useTheme } from '../../theme';
import { Icon, Text } from '../ui';

const MAX_INITIAL_COUNT = 2;

type Props = { name: string | null; size: 'small' | 'large' };

function getInitials(name: string): string {
  const words = name.split(' ').slice(0, MAX_INITIAL_COUNT);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Decorative, so it gives its width to the name beside it at large text sizes. */
export function Avatar({ name, size }: Props): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const color = size === 'large' ? 'onPrimary' : 'primary';
  if (isLargeText) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.avatar, styles[size]]}>
      {name ? (
        <Text variant={size === 'large' ? 'title' : 'caption'} weight="extrabold" color={color}>
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="person" size={24} color={color} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  small: { width: 40, height: 40, backgroundColor: colors.primarySurface },
  large: { width: 56, height: 56, backgroundColor: colors.primary },
}));
