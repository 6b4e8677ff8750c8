import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from './Avatar';
import type { UserProfile } from '../../../api/generated';
import { spacing } from '../../theme';
import { Column, Row, Text } from '../ui';

type Props = { user: UserProfile };

export function AccountGreeting({ user: { name, email } }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.greeting}>
      <Avatar name={name} size="large" />
      <Column flex={1}>
        <Text role="heading" variant="headline">
          {name ? t('account.greeting', { name }) : t('account.greetingWithoutName')}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ greeting: { paddingTop: spacing.sm } });
