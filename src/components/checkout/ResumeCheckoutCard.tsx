import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TripSummary } from './TripSummary';
import { useOpenDraft } from '../../hooks/checkout/useOpenDraft';
import { useResumeCheckout } from '../../hooks/checkout/useResumeCheckout';
import { discardDraft } from '../../store/bookingDraft';
import { showToast } from '../../store/toast';
import { spacing } from '../../theme';
import { Card, IconButton, Touchable } from '../ui';

/** Leads back to the step that the open draft reached. Empty without an open draft. */
export function ResumeCheckoutCard(): ReactNode {
  const { t } = useTranslation();
  const draft = useOpenDraft();
  const resumeCheckout = useResumeCheckout();
  if (!draft) {
    return null;
  }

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
