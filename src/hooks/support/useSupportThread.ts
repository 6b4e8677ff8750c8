import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getResponseData } from '../../../api/client';
import {
  getSupportThread,
  markSupportThreadRead,
  type SupportThread,
  type SupportThreadMessage,
} from '../../../api/generated';
import { ACCOUNT_QUERY_KEY, OFFLINE_QUERY_OPTIONS, queryClient } from '../../store/queryCache';
import { useIsSignedIn } from '../../store/session';
import { useCanSync } from '../account/useCanSync';

const THREAD_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'support'];
const EMPTY_THREAD: SupportThread = { items: [], unreadCount: 0 };

export function useSupportThread(): UseQueryResult<SupportThread> {
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: THREAD_QUERY_KEY,
    queryFn: ({ signal }) => getResponseData(getSupportThread({ signal })),
    enabled: useIsSignedIn(),
  });
}

export function invalidateSupportThread(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: THREAD_QUERY_KEY });
}

/** Shows `message` at once, then reloads the thread, which discards any older response in flight. */
export function storeSentMessage(message: SupportThreadMessage): void {
  queryClient.setQueryData<SupportThread>(THREAD_QUERY_KEY, (thread = EMPTY_THREAD) =>
    thread.items.some(({ id }) => id === message.id)
      ? thread
      : { ...thread, items: [...thread.items, message] },
  );
  void invalidateSupportThread();
}

/** Marks staff replies as read while the calling screen is visible. */
export function useReadMarking(): void {
  const { data: thread } = useSupportThread();
  const canSync = useCanSync();
  const isScreenFocused = useIsFocused();
  const lastMessageId = thread?.unreadCount ? thread.items.at(-1)?.id : undefined;
  const { mutate: markRead } = useMutation({
    mutationFn: (messageId: string) =>
      markSupportThreadRead({ body: { lastMessageId: messageId } }),
    onSuccess: invalidateSupportThread,
  });

  useEffect(() => {
    if (canSync && isScreenFocused && lastMessageId) {
      markRead(lastMessageId);
    }
  }, [canSync, isScreenFocused, lastMessageId, markRead]);
}
