import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackNavigation } from '../../navigation/routes';
import { useBookingDraftStore } from '../../store/bookingDraft';
import type { BookingDraft } from '../../utils/bookingDraft';
import { Screen, ScrollContent } from '../common';
import { EmptyState } from '../ui';

type Props = { children: (draft: BookingDraft) => ReactNode };

/** Renders a step with the draft. There is none after another account has signed in. */
export function DraftGate({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const draft = useBookingDraftStore((state) => state.draft);
  if (draft) {
    return children(draft);
  }

  function leaveCheckout(): void {
    const stepRoutes = navigation
      .getState()
      .routes.filter(({ name }) => name.startsWith('Checkout'));
    navigation.pop(stepRoutes.length);
  }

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
