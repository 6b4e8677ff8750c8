import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from './IconButton';
import { spacing } from '../../theme';

type Props = { label: string; onPress: () => void; style?: StyleProp<ViewStyle> };

/** The `trailing` control that empties a `TextField`. */
export function ClearButton({ style, ...buttonProps }: Props): ReactNode {
  return (
    <View style={[styles.frame, style]}>
      <IconButton {...buttonProps} variant="plain" icon="close-circle" color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { marginLeft: -spacing.sm, marginRight: -spacing.md } });
