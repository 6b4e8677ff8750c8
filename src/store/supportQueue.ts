import { randomUUID } from 'expo-crypto';

import { createPersistedStore } from './createPersistedStore';
import {
  appendDraftText,
  setDraftBooking,
  setDraftText,
  useSupportDraftStore,
} from './supportDraft';
import type { ApiErrorCode } from '../../api/errors';
import type { UnsentMessage } from '../utils/support/messages';

/** The messages that the server has not stored, oldest first. */
export const useSupportQueueStore = createPersistedStore<{ messages: UnsentMessage[] }>({
  name: 'supportQueue',
  version: 1,
  scope: 'account',
  initialState: { messages: [] },
});

/** Moves the draft to the queue, with the id that makes a repeated request store it once. */
export function enqueueDraft(): void {
  const { text, bookingId } = useSupportDraftStore.getState();
  // The second tap of a double tap finds the draft empty.
  if (!text.trim()) {
    return;
  }
  const message: UnsentMessage = {
    id: randomUUID(),
    bookingId,
    from: 'user',
    text: text.trim(),
    sentAt: new Date().toISOString(),
    status: 'queued',
  };
  useSupportQueueStore.setState(({ messages }) => ({ messages: [...messages, message] }));
  setDraftText('');
}

export function removeUnsentMessage(messageId: string): void {
  useSupportQueueStore.setState(({ messages }) => ({
    messages: messages.filter(({ id }) => id !== messageId),
  }));
}

export function markMessageRefused(messageId: string, errorCode: ApiErrorCode): void {
  useSupportQueueStore.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.id === messageId ? { ...message, status: 'refused', errorCode } : message,
    ),
  }));
}

/** Returns `message` to the draft, without its booking if the server did not find that. */
export function moveMessageToDraft(message: UnsentMessage): void {
  const isBookingUnknown = message.status === 'refused' && message.errorCode === 'not_found';
  appendDraftText(message.text);
  setDraftBooking(isBookingUnknown ? null : message.bookingId);
  removeUnsentMessage(message.id);
}
