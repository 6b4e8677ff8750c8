import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpiredSessionNotice } from './ExpiredSessionNotice';
import type { Traveller } from '../../../api/generated';
import { useTravellerEditor } from '../../hooks/account/useTravellerEditor';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { formatFullName } from '../../utils/travellers/travellers';
import { Screen, ScrollContent } from '../common';
import { TravellerFields } from '../travellers/TravellerFields';
import { Button, Card, ConfirmationSheet, Notice, Text, TextButton } from '../ui';

type Props = { title: string; travellers: Traveller[]; travellerIndex?: number };

export function TravellerEditor({ title, travellers, travellerIndex }: Props): ReactNode {
  const { t } = useTranslation();
  const { form, originalTraveller, discardConfirmation, saving, removal } = useTravellerEditor(
    travellers,
    travellerIndex,
  );
  const removalSheet = useDisclosure();

  return (
    <Screen
      title={title}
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
        {...discardConfirmation}
        isDestructive
        title={t('account.discard.title')}
        message={t('account.discard.message')}
        confirmLabel={t('account.discard.confirm')}
        cancelLabel={t('account.discard.cancel')}
      />
    </Screen>
  );
}
