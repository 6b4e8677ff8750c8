import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { spacing, type ColorName } from '../../theme';

type Props = {
  title: string;
  /** The field name shown above `title`. */
  label?: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  /** Content before the text, such as a thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  label,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'accent' : 'primary'} />}
      <Column flex={1}>
        {label ? (
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        ) : null}
        <Text variant="heading" color={isDestructive ? 'accent' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable role="button" onPress={() => onPress()} style={styles.row}>
      {content}
      {trailing ?? <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
});
