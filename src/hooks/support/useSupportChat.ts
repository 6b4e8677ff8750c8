import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useReadMarking, useSupportThread } from './useSupportThread';
import type { SupportThread } from '../../../api/generated';
import { prepareDraft } from '../../store/supportDraft';
import { useSupportQueueStore } from '../../store/supportQueue';
import { buildChatRows, type ChatRow } from '../../utils/support/messages';

type SupportChat = { threadQuery: UseQueryResult<SupportThread>; rows: ChatRow[] };

/** Prepares the draft, marks replies as read, and returns the sent and unsent messages. */
export function useSupportChat(bookingId?: string, initialText?: string): SupportChat {
  const threadQuery = useSupportThread();
  const sentMessages = threadQuery.data?.items;
  const unsentMessages = useSupportQueueStore((state) => state.messages);
  useReadMarking();
  useEffect(() => prepareDraft(bookingId, initialText), [bookingId, initialText]);

  const rows = useMemo(
    () => buildChatRows(sentMessages ?? [], unsentMessages),
    [sentMessages, unsentMessages],
  );
  return { threadQuery, rows };
}
