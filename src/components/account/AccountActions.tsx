import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount, useSignOut } from '../../hooks/account/useSignOut';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import type { StackNavigation } from '../../navigation/routes';
import { useIsSignedIn } from '../../store/session';
import { useSupportQueueStore } from '../../store/supportQueue';
import { showToast } from '../../store/toast';
import { ConfirmationSheet, ListCard, ListRow } from '../ui';

export function AccountActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const isSignedIn = useIsSignedIn();
  const unsentCount = useSupportQueueStore((state) => state.messages.length);
  const signOutSheet = useDisclosure();
  const deletionSheet = useDisclosure();
  const signOut = useSignOut(() => returnToHome(t('account.signOut.done')));
  const deletion = useDeleteAccount(() => returnToHome(t('account.deletion.done')));
  const signOutError = useErrorMessage(signOut.error);
  const deletionError = useErrorMessage(deletion.error);
  const unsentWarning =
    unsentCount > 0 ? t('account.signOut.unsentWarning', { count: unsentCount }) : undefined;

  function returnToHome(message: string): void {
    navigation.popTo('Home');
    showToast({ message });
  }

  function openDeletionSheet(): void {
    deletion.reset();
    deletionSheet.onOpen();
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="log-out-outline"
          title={t('account.signOut.action')}
          onPress={signOutSheet.onOpen}
        />
        {isSignedIn && (
          <ListRow
            isDestructive
            icon="trash-outline"
            title={t('account.deletion.action')}
            onPress={openDeletionSheet}
          />
        )}
      </ListCard>
      <ConfirmationSheet
        {...signOutSheet}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.confirm')}
        isDestructive={unsentCount > 0}
        isPending={signOut.isPending}
        errorMessage={signOutError ?? unsentWarning}
        onConfirm={signOut.mutate}
      />
      <ConfirmationSheet
        {...deletionSheet}
        title={t('account.deletion.title')}
        message={t('account.deletion.message')}
        confirmLabel={t('account.deletion.confirm')}
        isDestructive
        isPending={deletion.isPending}
        errorMessage={deletionError}
        onConfirm={deletion.mutate}
      />
    </>
  );
}
