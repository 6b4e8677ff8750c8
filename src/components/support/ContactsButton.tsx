import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactList } from './ContactList';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { IconButton, Sheet, Text } from '../ui';

export function ContactsButton(): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon="call-outline" label={t('support.contacts')} onPress={sheet.onOpen} />
      <Sheet {...sheet} title={t('support.contacts')}>
        <Text color="textSecondary">{t('support.contactsHint')}</Text>
        <ContactList onSelect={sheet.onClose} />
      </Sheet>
    </>
  );
}
