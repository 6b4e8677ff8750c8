import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Column } from './Stack';
import { Text } from './Text';
import type { Action } from './TextButton';
import { useAnnouncement } from './useAnnouncement';
import { spacing, type ColorName } from '../../theme';

type Props = {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  action?: Action & { isPending?: boolean };
  children?: ReactNode;
};

/** Centres itself in its parent, which must scroll for large text. */
export function EmptyState({
  icon,
  iconColor,
  title,
  message,
  action,
  children,
}: Props): ReactNode {
  useAnnouncement(title);
  return (
    <Column gap="gutter" align="center" justify="center" style={styles.state}>
      <Illustration icon={icon} iconColor={iconColor} />
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.xxl },
  text: { alignSelf: 'stretch' },
  action: { minWidth: 200, maxWidth: '100%' },
});
