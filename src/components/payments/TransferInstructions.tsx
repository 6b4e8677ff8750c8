import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CopyRow } from './CopyRow';
import type { BankTransferInstructions } from '../../../api/generated';
import { useDeadlineFormatter } from '../../hooks/payments/useDeadlineFormatter';
import { useFormatters } from '../../i18n/useFormatters';
import { formatBankCode } from '../../utils/bookings/payments';
import { ListCard, Notice } from '../ui';

const GROUP_SEPARATORS = /\D(?=\d{3})/g;

type Props = { instructions: BankTransferInstructions; canBookingExpire: boolean };

export function TransferInstructions({ instructions, canBookingExpire }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPrice } = useFormatters();
  const formatDeadline = useDeadlineFormatter();
  const { accountHolder, iban, amountCents, reference, deadline } = instructions;

  return (
    <>
      {instructions.requiresInstantTransfer && (
        <Notice
          tone="warning"
          title={t('payments.transfer.instantTitle')}
          message={t('payments.transfer.instantMessage')}
        />
      )}
      <ListCard>
        <CopyRow label={t('payments.transfer.accountHolder')} value={accountHolder} />
        <CopyRow
          label={t('payments.transfer.iban')}
          value={formatBankCode(iban)}
          clipboardValue={iban}
        />
        <CopyRow
          label={t('payments.transfer.amount')}
          value={formatPrice(amountCents)}
          clipboardValue={formatNumber(amountCents / 100, 2).replace(GROUP_SEPARATORS, '')}
        />
        <CopyRow
          label={t('payments.transfer.reference')}
          value={formatBankCode(reference)}
          clipboardValue={reference}
          hint={t('payments.transfer.referenceHint')}
        />
        <CopyRow
          label={t('payments.transfer.deadline')}
          value={formatDeadline(deadline)}
          hint={canBookingExpire ? t('payments.transfer.expiryHint') : undefined}
        />
      </ListCard>
    </>
  );
}
