import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentMethod } from '../../../api/generated';
import type { PaymentMethods } from '../../hooks/payments/usePaymentMethods';
import { Column, OptionCard } from '../ui';

type Props = PaymentMethods & { onSelect: (method: PaymentMethod) => void };

export function PaymentMethodOptions({ methods, selectedMethod, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Column role="radiogroup" aria-label={t('payments.method')} gap="sm">
      {methods.map((method) => (
        <OptionCard
          key={method}
          role="radio"
          title={t(`payments.methods.${method}.title`)}
          subtitle={t(`payments.methods.${method}.subtitle`)}
          isSelected={method === selectedMethod}
          onPress={() => onSelect(method)}
        />
      ))}
    </Column>
  );
}
