import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountBenefits } from './AccountBenefits';
import { Card, Column, Illustration, Text } from '../ui';

export function GuestInvitation(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="lg" padding="gutter">
      <Column gap="lg" align="center">
        <Illustration icon="person" />
        <Text role="heading" variant="title" align="center">
          {t('account.guestHeading')}
        </Text>
      </Column>
      <AccountBenefits />
    </Card>
  );
}
