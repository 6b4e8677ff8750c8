import { useEffect, type ReactNode } from 'react';

import { hideToast, useToastStore } from '../../store/toast';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { announceMessage, Row, Text, TextButton } from '../ui';

type Props = { bottomInset: number };

export function ToastHost({ bottomInset }: Props): ReactNode {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  // Not useAnnouncement, which would repeat the message on each screen that gains focus.
  useEffect(
    () => useToastStore.subscribe((state) => state.toast && announceMessage(state.toast.message)),
    [],
  );

  if (!toast) {
    return null;
  }
  const { message, action } = toast;

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Row
      role="status"
      wrap
      justify="space-between"
      style={[styles.toast, { bottom: bottomInset + spacing.md }]}
    >
      <Text weight="semibold" color="background" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton label={action.label} color="primarySurface" onPress={runAction} />}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    rowGap: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.text,
  },
  message: { paddingVertical: spacing.sm },
}));
