import { useTranslation } from 'react-i18next';

import { useCardStatus } from './useCardStatus';
import { usePayment } from './usePayment';
import { usePaymentMethods } from './usePaymentMethods';
import type { BookingDetail, PaymentMethod } from '../../../api/generated';
import { hasShortfall } from '../../utils/bookings/payments';

export type UnpaidState = 'notStarted' | 'shortfall' | 'gatewayDown' | 'incomplete' | 'unknown';

type PaymentAction = { label: string; isPending: boolean; onPress: () => void };
type FirstPayment = { state: UnpaidState; actions: PaymentAction[]; error: Error | null };

function getStateWithoutCardPage(booking: BookingDetail): UnpaidState {
  if (booking.pendingPayment?.method === 'card') {
    return 'gatewayDown';
  }
  return hasShortfall(booking) ? 'shortfall' : 'notStarted';
}

/** Returns why the first payment is missing and what can be done, the best action first. */
export function useFirstPayment(booking: BookingDetail): FirstPayment {
  const { t } = useTranslation();
  const { startPayment, pendingInput, error } = usePayment();
  const { outcome, isChecking, checkStatus } = useCardStatus(booking);
  const { methods } = usePaymentMethods('card');

  function createPaymentAction(method: PaymentMethod): PaymentAction {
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
  return { state: outcome ?? getStateWithoutCardPage(booking), actions, error };
}
