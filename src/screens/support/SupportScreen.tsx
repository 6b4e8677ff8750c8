import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, Screen, ScrollContent } from '../../components/common';
import { ContactList } from '../../components/support/ContactList';
import { ContactsButton } from '../../components/support/ContactsButton';
import { MessageComposer } from '../../components/support/MessageComposer';
import { MessageList } from '../../components/support/MessageList';
import { ThreadSkeleton } from '../../components/support/ThreadSkeleton';
import { EmptyState, useAnnouncement } from '../../components/ui';
import { useSupportChat } from '../../hooks/support/useSupportChat';
import { useUnreadCount } from '../../hooks/support/useUnreadCount';
import type { ScreenProps } from '../../navigation/routes';

export function SupportScreen({ route }: ScreenProps<'Support'>): ReactNode {
  const { t } = useTranslation();
  const { threadQuery, rows } = useSupportChat(route.params?.bookingId, route.params?.initialText);
  const unreadCount = useUnreadCount();
  useAnnouncement(unreadCount > 0 ? t('support.unreadCount', { count: unreadCount }) : undefined);

  const hasMessages = rows.length > 0;
  const fallback =
    threadQuery.isEnabled && !threadQuery.data ? (
      <QueryFallback query={threadQuery} skeleton={<ThreadSkeleton />} isCompact={hasMessages} />
    ) : null;

  return (
    <Screen
      title={t('support.title')}
      headerAction={<ContactsButton />}
      footer={<MessageComposer />}
    >
      {hasMessages ? (
        <MessageList rows={rows} header={fallback} />
      ) : (
        <ScrollContent>
          {fallback ?? (
            <EmptyState
              icon="chatbubble-ellipses"
              title={t('support.emptyTitle')}
              message={t('support.emptyMessage')}
            />
          )}
          {!threadQuery.isLoading && <ContactList />}
        </ScrollContent>
      )}
    </Screen>
  );
}
