import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountOptions } from './AmountOptions';
import { PaymentMethodOptions } from './PaymentMethodOptions';
import type { BookingDetail, PaymentMethod } from '../../../api/generated';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { usePayment } from '../../hooks/payments/usePayment';
import { usePaymentMethods } from '../../hooks/payments/usePaymentMethods';
import { useFormatters } from '../../i18n/useFormatters';
import { getToken } from '../../store/session';
import { Button, Column, Notice, Sheet, Text } from '../ui';

type Props = {
  booking: BookingDetail;
  isOpen: boolean;
  onClose: () => void;
  /** Called when the stored booking shows the result of a payment attempt. */
  onFinish: () => void;
};

export function PaymentSheet({
  booking: currentBooking,
  isOpen,
  onClose,
  onFinish,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const isOnline = useIsOnline();
  const payment = usePayment();
  const errorMessage = useErrorMessage(payment.error);
  const [isPayingAll, setIsPayingAll] = useState(false);
  const [preferredMethod, setPreferredMethod] = useState<PaymentMethod>('card');
  const { methods, selectedMethod: method } = usePaymentMethods(preferredMethod);

  // iOS presents the card page from this sheet, so neither a live update nor a tap may close it.
  const booking = payment.pendingInput?.booking ?? currentBooking;
  const amountCents = isPayingAll ? booking.remainingCents : booking.nextDueCents;

  function closeSheet(): void {
    payment.resetError();
    setIsPayingAll(false);
    onClose();
  }

  // Once money arrives from elsewhere, the same button would pay the following instalment.
  const closeOutdatedSheet = useEffectEvent(closeSheet);
  useEffect(() => () => closeOutdatedSheet(), [booking.remainingCents]);

  async function submitPayment(): Promise<void> {
    if (await payment.startPayment({ booking, method, amountCents })) {
      closeSheet();
      onFinish();
    } else if (!getToken()) {
      // The screen below offers sign-in.
      closeSheet();
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      isLocked={payment.pendingInput !== undefined}
      onClose={closeSheet}
      title={t('payments.sheet.title')}
      footer={
        <>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          {!isOnline && <Notice tone="warning" message={t('common.offlineBanner')} />}
          <Button
            label={t(`payments.sheet.submit.${method}`, { amount: formatPrice(amountCents) })}
            isPending={payment.isPending}
            isDisabled={!isOnline}
            onPress={submitPayment}
          />
        </>
      }
    >
      {booking.pendingPayment?.method === 'transfer' && (
        <Notice tone="info" message={t('payments.sheet.transferPending')} />
      )}
      <AmountOptions booking={booking} isPayingAll={isPayingAll} onChange={setIsPayingAll} />
      <Column gap="sm">
        <Text role="heading" variant="heading">
          {t('payments.method')}
        </Text>
        <PaymentMethodOptions
          methods={methods}
          selectedMethod={method}
          onSelect={setPreferredMethod}
        />
      </Column>
    </Sheet>
  );
}
