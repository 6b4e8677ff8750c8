import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useSupportContacts } from '../../hooks/support/useSupportContacts';
import { showToast } from '../../store/toast';
import { normalizePhoneNumber } from '../../utils/travellers';
import { EmailRow } from '../account/EmailRow';
import { QueryFallback } from '../common';
import { ListCard, ListRow, Skeleton, SkeletonBlock } from '../ui';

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
    const skeleton = (
      <Skeleton>
        <SkeletonBlock height={138} radius="card" />
      </Skeleton>
    );
    return <QueryFallback isCompact query={query} skeleton={skeleton} />;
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
