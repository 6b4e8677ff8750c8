import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useSupportContacts } from '../../hooks/support/useSupportContacts';
import { showToast } from '../../store/toast';
import { normalizePhoneNumber } from '../../utils/travellers/travellers';
import { CardFallback } from '../account/CardFallback';
import { EmailRow } from '../account/EmailRow';
import { ListCard, ListRow } from '../ui';

type Props = { onSelect?: () => void };

export function ContactList({ onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useSupportContacts();

  async function openContact(url: string, contact: string): Promise<void> {
    onSelect?.();
    try {
      await Linking.openURL(url);
    } catch {
      // A tablet has no dialler, and the mail app can be uninstalled.
      await setStringAsync(contact);
      showToast({ message: t('support.contactCopied', { contact }) });
    }
  }

  if (!query.data) {
    return <CardFallback query={query} />;
  }
  const { phone, email } = query.data;
  return (
    <ListCard>
      <ListRow
        icon="call-outline"
        label={t('support.call')}
        title={phone}
        onPress={() => openContact(`tel:${normalizePhoneNumber(phone)}`, phone)}
      />
      <EmailRow
        label={t('support.email')}
        email={email}
        onPress={() => openContact(`mailto:${email}`, email)}
      />
    </ListCard>
  );
}
