import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '../../../api/errors';
import { useDeleteAccount } from '../../hooks/account/useSignOut';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { ConfirmationSheet, ListRow } from '../ui';

type Props = { onDeleted: () => void };

export function DeleteAccountRow({ onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const deletion = useDeleteAccount(onDeleted);
  const errorMessage = useErrorMessage(deletion.error);

  function openSheet(): void {
    deletion.reset();
    sheet.onOpen();
  }

  function openSupport(): void {
    sheet.onClose();
    navigation.navigate('Support');
  }

  return (
    <>
      <ListRow
        isDestructive
        icon="trash-outline"
        title={t('account.deletion.action')}
        onPress={openSheet}
      />
      {isRefusal(deletion.error) ? (
        <ConfirmationSheet
          {...sheet}
          title={t('account.deletion.refusedTitle')}
          message={t('account.deletion.refusedMessage')}
          errorMessage={errorMessage}
          confirmLabel={t('account.deletion.contactSupport')}
          cancelLabel={t('account.deletion.acknowledge')}
          onConfirm={openSupport}
        />
      ) : (
        <ConfirmationSheet
          {...sheet}
          isDestructive
          title={t('account.deletion.title')}
          message={t('account.deletion.message')}
          errorMessage={errorMessage}
          confirmLabel={t('account.deletion.confirm')}
          isPending={deletion.isPending}
          onConfirm={deletion.mutate}
        />
      )}
    </>
  );
}
