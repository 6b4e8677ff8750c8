import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationLayout } from './ConfirmationLayout';
import { OutcomeIcon } from './OutcomeIcon';
import { TripSummary } from './TripSummary';
import type { BookingDetail, PaymentMethod } from '../../../../api/generated';
import { useErrorMessage } from '../../../hooks/common/useErrorMessage';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useCardStatus } from '../../../hooks/payments/useCardStatus';
import { usePayment } from '../../../hooks/payments/usePayment';
import { usePaymentMethods } from '../../../hooks/payments/usePaymentMethods';
import { useIsSignedIn } from '../../../store/session';
import { DeadlineNotice } from '../../payments/DeadlineNotice';
import { PaymentActionButton } from '../../payments/PayButton';
import { Button, Notice, type Action, type IconName } from '../../ui';

type UnpaidState = 'notStarted' | 'gatewayDown' | 'incomplete' | 'unknown';
type PendingAction = Action & { isPending: boolean };
type UnpaidOptions = { state: UnpaidState; actions: PendingAction[]; error: Error | null };
type Props = { booking: BookingDetail };

const STATE_ICONS: Record<UnpaidState, IconName> = {
  notStarted: 'wallet',
  gatewayDown: 'cloud-offline',
  incomplete: 'card',
  unknown: 'hourglass',
};

export function UnpaidOutcome({ booking }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const { state, actions, error } = useUnpaidOptions(booking);
  const errorMessage = useErrorMessage(error);
  const [primaryAction, ...otherActions] = actions;

  return (
    <ConfirmationLayout
      illustration={<OutcomeIcon name={STATE_ICONS[state]} />}
      title={t(`payments.states.${state}.title`)}
      message={t(`payments.states.${state}.message`)}
      footer={
        <>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          {primaryAction && <PaymentActionButton {...primaryAction} />}
        </>
      }
    >
      <DeadlineNotice booking={booking} />
      <TripSummary booking={booking} />
      {otherActions.map((action) => (
        <Button
          key={action.label}
          {...action}
          variant="secondary"
          isDisabled={!isOnline || !isSignedIn}
        />
      ))}
    </ConfirmationLayout>
  );
}

/** Returns why the first payment is missing and what can be done, the best action first. */
function useUnpaidOptions(booking: BookingDetail): UnpaidOptions {
  const { t } = useTranslation();
  const { startPayment, pendingInput, error } = usePayment();
  const { outcome, isChecking, checkStatus } = useCardStatus(booking);
  const { methods } = usePaymentMethods('card');
  // A pending card payment has no outcome while the gateway has not given it a page.
  const state = outcome ?? (booking.pendingPayment ? 'gatewayDown' : 'notStarted');

  function createPaymentAction(method: PaymentMethod): PendingAction {
    return {
      label: t(outcome && method === 'card' ? 'payments.resume' : `payments.payBy.${method}`),
      isPending: pendingInput?.method === method,
      onPress: () => startPayment({ booking, method, amountCents: booking.nextDueCents }),
    };
  }

  const actions = methods.map(createPaymentAction);
  const checkAction = {
    label: t('payments.checkAgain'),
    isPending: isChecking,
    onPress: checkStatus,
  };
  if (outcome === 'unknown') {
    actions.unshift(checkAction);
  } else if (outcome === 'incomplete') {
    actions.push(checkAction);
  }
  return { state, actions, error };
}
