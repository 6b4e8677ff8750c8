import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingSummary } from './BookingSummary';
import { ConfirmationLayout } from './ConfirmationLayout';
import { OutcomeIcon } from './OutcomeIcon';
import type { BookingDetail } from '../../../../api/generated';
import { useErrorMessage } from '../../../hooks/common/useErrorMessage';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useFirstPayment, type UnpaidState } from '../../../hooks/payments/useFirstPayment';
import { useIsSignedIn } from '../../../store/session';
import { DeadlineNotice } from '../../payments/DeadlineNotice';
import { PaymentActionButton } from '../../payments/PaymentActionButton';
import { Button, Notice, type IconName } from '../../ui';

type Props = { booking: BookingDetail };

const STATE_ICONS: Record<UnpaidState, IconName> = {
  notStarted: 'wallet',
  shortfall: 'wallet',
  gatewayDown: 'cloud-offline',
  incomplete: 'card',
  unknown: 'hourglass',
};

export function UnpaidOutcome({ booking }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const { state, actions, error } = useFirstPayment(booking);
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
      {otherActions.map((action) => (
        <Button
          key={action.label}
          {...action}
          variant="secondary"
          isDisabled={!isOnline || !isSignedIn}
        />
      ))}
      <BookingSummary booking={booking} />
    </ConfirmationLayout>
  );
}
