import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCheckoutStack } from '../../hooks/checkout/useCheckoutStack';
import { useBookingDraftStore } from '../../store/bookingDraft';
import type { BookingDraft } from '../../utils/checkout/bookingDraft';
import { Screen, ScrollContent } from '../common';
import { EmptyState } from '../ui';

type Props = { children: (draft: BookingDraft) => ReactNode };

/** Renders a step with the draft. There is none after another account has signed in. */
export function DraftGate({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const rebuildStack = useCheckoutStack();
  const draft = useBookingDraftStore((state) => state.draft);
  if (draft) {
    return children(draft);
  }

  const leaveCheckout = (): void => rebuildStack((otherRoutes) => otherRoutes);
  return (
    <Screen title={t('checkout.missingDraft.screenTitle')}>
      <ScrollContent>
        <EmptyState
          icon="briefcase"
          title={t('checkout.missingDraft.title')}
          message={t('checkout.missingDraft.message')}
          action={{ label: t('checkout.missingDraft.action'), onPress: leaveCheckout }}
        />
      </ScrollContent>
    </Screen>
  );
}
