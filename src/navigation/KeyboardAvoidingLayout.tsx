import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

type Props = { children: ReactNode };

/**
 * Wraps a whole route. A `KeyboardAvoidingView` ignores a keyboard that is open when it mounts, and
 * a route such as sign-in replaces its `Screen` while the keyboard stays open.
 */
export function KeyboardAvoidingLayout({ children }: Props): ReactNode {
  const isFocused = useIsFocused();
  return (
    // Android needs "padding" too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" enabled={isFocused} style={styles.layout}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1 } });
