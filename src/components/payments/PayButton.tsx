import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '../../../api/generated';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsSignedIn } from '../../store/session';
import { hasShortfall } from '../../utils/bookings/payments';
import { Button } from '../ui';

type Props = { booking: BookingDetail; onPress: () => void };

/** A payment's primary action: disabled offline, and replaced by sign-in when the token expires. */
export function PaymentActionButton(props: ComponentProps<typeof Button>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const signInProps = {
    label: t('payments.signInToPay'),
    onPress: () => navigation.navigate('SignIn'),
  };
  return <Button {...(isSignedIn ? props : signInProps)} isDisabled={!isOnline} />;
}

export function PayButton({ booking, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  // The transfer may be on its way, so the button does not urge a second payment.
  if (booking.pendingPayment?.method === 'transfer') {
    return (
      <PaymentActionButton
        variant="secondary"
        label={t('payments.changePayment')}
        onPress={onPress}
      />
    );
  }
  const amount = formatPrice(booking.nextDueCents);
  const kind = hasShortfall(booking) ? 'shortfall' : booking.nextDueKind;
  const label = t(`payments.pay.${kind ?? 'full'}`, { amount });
  return <PaymentActionButton label={label} onPress={onPress} />;
}
