import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Row, Text } from '../ui';

const BENEFITS = [
  { name: 'bookings', icon: 'wallet-outline' },
  { name: 'documents', icon: 'document-text-outline' },
  { name: 'support', icon: 'chatbubble-ellipses-outline' },
] as const;

export function AccountBenefits(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <Icon name={icon} color="primary" />
          <Text color="textSecondary">{t(`signIn.benefits.${name}`)}</Text>
        </Row>
      ))}
    </Column>
  );
}
