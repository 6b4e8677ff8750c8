import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from './Avatar';
import type { UserProfile } from '../../../api/generated';
import { Column, Row, Text } from '../ui';

type Props = { user: UserProfile };

export function AccountGreeting({ user: { name, email } }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Avatar name={name} size="large" />
      <Column flex={1}>
        <Text role="heading" variant="headline">
          {name ? t('account.greeting', { name }) : t('account.greetingWithoutName')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {email}
        </Text>
      </Column>
    </Row>
  );
}
