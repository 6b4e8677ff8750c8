import { useEffect } from 'react';

import { storeSentMessage } from './useSupportThread';
import { getResponseData } from '../../../api/client';
import { isRefusal, type ApiErrorCode } from '../../../api/errors';
import { sendSupportMessage } from '../../../api/generated';
import { useIsSignedIn } from '../../store/session';
import {
  markMessageRefused,
  removeUnsentMessage,
  useSupportQueueStore,
} from '../../store/supportQueue';
import { computeBackoffDelay } from '../../utils/backoff';
import type { UnsentMessage } from '../../utils/support/messages';
import { useIsOnline } from '../common/useIsOnline';

/** Refusals that do not depend on the message, which therefore stays queued. */
const TRANSIENT_ERROR_CODES: ApiErrorCode[] = ['unauthorized', 'rate_limited'];

/** Retries until the server stores or refuses the message. Returns the function that cancels. */
function startDelivery({ id, bookingId, text }: UnsentMessage): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  async function sendMessage(retryCount: number): Promise<void> {
    try {
      const body = { id, bookingId, text };
      storeSentMessage(await getResponseData(sendSupportMessage({ body, signal })));
      removeUnsentMessage(id);
    } catch (error) {
      if (isRefusal(error) && !TRANSIENT_ERROR_CODES.includes(error.code)) {
        markMessageRefused(id, error.code);
      } else if (!signal.aborted) {
        const delayMs = computeBackoffDelay(retryCount);
        retryTimeoutId = setTimeout(() => sendMessage(retryCount + 1), delayMs);
      }
    }
  }

  void sendMessage(0);
  return () => {
    controller.abort();
    clearTimeout(retryTimeoutId);
  };
}

/** Sends the queued support messages one at a time, so that they arrive in order. */
export function useMessageDelivery(): void {
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const nextMessage = useSupportQueueStore(({ messages }) =>
    messages.find(({ status }) => status === 'queued'),
  );

  useEffect(() => {
    if (isSignedIn && isOnline && nextMessage) {
      return startDelivery(nextMessage);
    }
  }, [isSignedIn, isOnline, nextMessage]);
}
