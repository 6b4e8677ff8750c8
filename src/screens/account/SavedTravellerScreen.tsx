import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpiredSessionNotice } from '../../components/account';
import { Screen, ScrollContent } from '../../components/common';
import { TravellerFields } from '../../components/travellers/TravellerFields';
import { Button, Card, ConfirmationSheet, Notice, Text, TextButton } from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/account/useDiscardConfirmation';
import { useTravellerEditor } from '../../hooks/account/useTravellerEditor';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import type { ScreenProps } from '../../navigation/routes';
import { formatFullName } from '../../utils/travellers';

export function SavedTravellerScreen({ route }: ScreenProps<'SavedTraveller'>): ReactNode {
  const { t } = useTranslation();
  const { form, originalTraveller, hasUnsavedChanges, saving, removal } = useTravellerEditor(
    route.params.travellerIndex,
  );
  const discardSheet = useDiscardConfirmation(hasUnsavedChanges);
  const removalSheet = useDisclosure();

  return (
    <Screen
      title={t(originalTraveller ? 'account.travellers.editTitle' : 'account.travellers.newTitle')}
      footer={
        <>
          {saving.errorMessage ? <Notice tone="error" message={saving.errorMessage} /> : null}
          <Button
            label={t('common.save')}
            isPending={saving.isPending}
            onPress={saving.onConfirm}
          />
        </>
      }
    >
      <ScrollContent>
        <ExpiredSessionNotice message={t('account.profile.expiredMessage')} />
        <Text color="textSecondary">{t('account.travellers.formHint')}</Text>
        <Card>
          <TravellerFields form={form} />
        </Card>
        {originalTraveller && (
          <TextButton
            icon="trash-outline"
            color="accent"
            label={t('account.travellers.remove')}
            onPress={removalSheet.onOpen}
          />
        )}
      </ScrollContent>
      {originalTraveller && (
        <ConfirmationSheet
          {...removalSheet}
          {...removal}
          isDestructive
          title={t('account.travellers.removeTitle', { name: formatFullName(originalTraveller) })}
          message={t('account.travellers.removeMessage')}
          confirmLabel={t('account.travellers.removeConfirm')}
        />
      )}
      <ConfirmationSheet
        {...discardSheet}
        isDestructive
        title={t('account.discard.title')}
        message={t('account.discard.message')}
        confirmLabel={t('account.discard.confirm')}
        cancelLabel={t('account.discard.cancel')}
      />
    </Screen>
  );
}
