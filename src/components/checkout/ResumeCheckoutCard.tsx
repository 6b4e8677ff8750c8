import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TripSummary } from './TripSummary';
import {
  useInterruptedPayment,
  type InterruptedPayment,
} from '../../hooks/checkout/useInterruptedPayment';
import { useOpenDraft } from '../../hooks/checkout/useOpenDraft';
import { useResumeCheckout } from '../../hooks/checkout/useResumeCheckout';
import { discardDraft } from '../../store/bookingDraft';
import { showToast } from '../../store/toast';
import { spacing } from '../../theme';
import type { BookingDraft } from '../../utils/checkout/bookingDraft';
import { Card, Column, Icon, IconButton, Touchable } from '../ui';

type DraftProps = { draft: BookingDraft };

/** Leads back to where checkout was left: a step of the open draft, or the first payment. */
export function ResumeCheckoutCard(): ReactNode {
  const draft = useOpenDraft();
  const interruptedPayment = useInterruptedPayment();
  if (interruptedPayment) {
    return <PaymentCard {...interruptedPayment} />;
  }
  return draft && <DraftCard draft={draft} />;
}

function PaymentCard({ draft, booking }: InterruptedPayment): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      role="button"
      onPress={() => navigation.navigate('Confirmation', { bookingId: booking.id })}
    >
      <Card padding="md" style={styles.card}>
        <Column flex={1}>
          <TripSummary draft={draft} label={t('checkout.resume.payment')} />
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

function DraftCard({ draft }: DraftProps): ReactNode {
  const { t } = useTranslation();
  const resumeCheckout = useResumeCheckout();

  function discardWithUndo(): void {
    const undoDiscard = discardDraft();
    const action = { label: t('checkout.resume.undo'), onPress: undoDiscard };
    showToast({ message: t('checkout.resume.discarded'), action });
  }

  return (
    <Card gap="none" padding="none" style={styles.card}>
      <Touchable role="button" onPress={() => resumeCheckout(draft.step)} style={styles.link}>
        <TripSummary draft={draft} label={t('checkout.resume.title')} />
      </Touchable>
      <IconButton
        variant="plain"
        icon="close"
        color="textSecondary"
        label={t('checkout.resume.discard')}
        onPress={discardWithUndo}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, padding: spacing.md, paddingRight: 0 },
});
