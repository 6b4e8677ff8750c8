import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from './Avatar';
import type { UserProfile } from '../../../api/generated';
import { spacing, useTheme } from '../../theme';
import { formatEmail } from '../../utils/emails';
import { Column, Row, Text } from '../ui';

type Props = { user: UserProfile };

export function AccountGreeting({ user: { name, email } }: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <Row gap="md" style={styles.greeting}>
      <Avatar name={name} size="large" />
      <Column flex={1}>
        <Text role="heading" variant={isLargeText ? 'title' : 'headline'}>
          {name ? t('account.greeting', { name }) : t('account.greetingWithoutName')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatEmail(email)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ greeting: { paddingTop: spacing.sm } });
