import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/account/useSignOut';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { useHasQueuedChanges } from '../../store/favourites';
import { useSupportQueueStore } from '../../store/supportQueue';
import { ConfirmationSheet, ListRow } from '../ui';

type Props = { onSignedOut: () => void };

export function SignOutRow({ onSignedOut }: Props): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const signOut = useSignOut(onSignedOut);
  const errorMessage = useErrorMessage(signOut.error);
  const unsentCount = useSupportQueueStore((state) => state.messages.length);
  const hasUnsentFavourites = useHasQueuedChanges();
  const warnings = [
    unsentCount > 0 && t('account.signOut.unsentWarning', { count: unsentCount }),
    hasUnsentFavourites && t('account.signOut.favouritesWarning'),
  ].filter(Boolean);

  return (
    <>
      <ListRow icon="log-out-outline" title={t('account.signOut.action')} onPress={sheet.onOpen} />
      <ConfirmationSheet
        {...sheet}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.confirm')}
        isDestructive={warnings.length > 0}
        isPending={signOut.isPending}
        errorMessage={errorMessage ?? warnings.join('\n')}
        onConfirm={signOut.mutate}
      />
    </>
  );
}
