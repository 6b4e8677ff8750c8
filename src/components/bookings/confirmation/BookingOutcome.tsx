import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingSummary } from './BookingSummary';
import { Celebration } from './Celebration';
import { ConfirmationLayout } from './ConfirmationLayout';
import { OpenBookingButton } from './OpenBookingButton';
import { OutcomeIcon } from './OutcomeIcon';
import { UnpaidOutcome } from './UnpaidOutcome';
import type { BankTransferInstructions, BookingDetail } from '../../../../api/generated';
import {
  useCancellationText,
  type CancellationText,
} from '../../../hooks/bookings/useCancellationText';
import { useAccountStore } from '../../../store/session';
import { canBookAgain } from '../../../utils/bookings/bookings';
import { formatEmail } from '../../../utils/emails';
import { BalanceSummary } from '../../payments/BalanceSummary';
import { NextDueLine } from '../../payments/NextDueLine';
import { RefundNotice } from '../../payments/RefundNotice';
import { TransferInstructions } from '../../payments/TransferInstructions';
import { Card, Illustration } from '../../ui';
import { BookAgainButton } from '../BookAgainButton';

type Props = { booking: BookingDetail };
type TransferProps = Props & { instructions: BankTransferInstructions };

/** Derived from the booking alone, so that a live update moves it to the next outcome. */
export function BookingOutcome({ booking }: Props): ReactNode {
  const cancellationText = useCancellationText(booking);
  const instructions = booking.pendingPayment?.bankTransferInstructions;

  if (cancellationText) {
    return <CancelledOutcome booking={booking} {...cancellationText} />;
  }
  if (booking.status !== 'pending_payment') {
    return <ConfirmedOutcome booking={booking} />;
  }
  if (instructions) {
    return <TransferOutcome booking={booking} instructions={instructions} />;
  }
  return <UnpaidOutcome booking={booking} />;
}

function ConfirmedOutcome({ booking }: Props): ReactNode {
  const { t } = useTranslation();
  const email = useAccountStore((state) => state.user?.email ?? '');
  return (
    <ConfirmationLayout
      illustration={<Celebration />}
      title={t('bookings.confirmation.title')}
      message={t('bookings.confirmation.message', { email: formatEmail(email) })}
      footer={<OpenBookingButton bookingId={booking.id} />}
    >
      <BookingSummary booking={booking} />
      <Card>
        <BalanceSummary booking={booking} variant="title" />
        <NextDueLine booking={booking} />
      </Card>
    </ConfirmationLayout>
  );
}

function TransferOutcome({ booking, instructions }: TransferProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmationLayout
      illustration={<OutcomeIcon name="swap-horizontal" />}
      title={t('payments.states.transfer.title')}
      message={t('payments.states.transfer.message')}
      footer={<OpenBookingButton bookingId={booking.id} />}
    >
      <TransferInstructions canBookingExpire instructions={instructions} />
      <BookingSummary booking={booking} />
    </ConfirmationLayout>
  );
}

function CancelledOutcome({ booking, ...text }: Props & CancellationText): ReactNode {
  const icon = booking.cancellationReason === 'card_declined' ? 'card' : 'close-circle';
  return (
    <ConfirmationLayout
      {...text}
      illustration={<Illustration icon={icon} iconColor="accent" />}
      footer={
        canBookAgain(booking) ? (
          <BookAgainButton booking={booking} />
        ) : (
          <OpenBookingButton bookingId={booking.id} />
        )
      }
    >
      <RefundNotice booking={booking} />
      <BookingSummary booking={booking} />
    </ConfirmationLayout>
  );
}
