import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TravellerForm } from '../../hooks/travellers/useTravellerForm';
import { useAccountStore } from '../../store/session';
import { formatEmail } from '../../utils/emails';
import { findPhoneError } from '../../utils/travellers/travellers';
import { TravellerFormField } from '../travellers/TravellerFormField';
import { Card, Column, Text } from '../ui';

type Props = { form: TravellerForm };

export function ContactCard({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const email = useAccountStore((state) => state.user?.email ?? '');
  return (
    <Card>
      <Column>
        <Text role="heading" variant="heading">
          {t('checkout.travellers.contacts')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('checkout.travellers.emailNote', { email: formatEmail(email) })}
        </Text>
      </Column>
      <TravellerFormField
        form={form}
        path="contactPhone"
        label={t('checkout.travellers.phone')}
        hint={t('checkout.travellers.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        findError={({ contactPhone }) => findPhoneError(contactPhone)}
      />
    </Card>
  );
}
