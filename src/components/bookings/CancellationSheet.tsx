import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelBooking } from '../../hooks/bookings/useBookings';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { ConfirmationSheet } from '../ui';

type Props = { bookingId: string; isOpen: boolean; onClose: () => void; onCancelled: () => void };

export function CancellationSheet({ bookingId, isOpen, onClose, onCancelled }: Props): ReactNode {
  const { t } = useTranslation();
  const cancellation = useCancelBooking(bookingId);
  const errorMessage = useErrorMessage(cancellation.error);

  function closeSheet(): void {
    cancellation.reset();
    onClose();
  }

  function handleSuccess(): void {
    closeSheet();
    onCancelled();
  }

  return (
    <ConfirmationSheet
      isDestructive
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('bookings.cancel.title')}
      message={t('bookings.cancel.message')}
      confirmLabel={t('bookings.cancel.confirm')}
      cancelLabel={t('bookings.cancel.keep')}
      onConfirm={() => cancellation.mutate(undefined, { onSuccess: handleSuccess })}
      isPending={cancellation.isPending}
      errorMessage={errorMessage}
    />
  );
}
