import moment from 'moment';

import type { ApiErrorCode } from '../../../api/errors';
import type { SupportThreadMessage } from '../../../api/generated';
import { ISO_DATE_FORMAT, type IsoDate } from '../dates';

const MAX_MESSAGE_LENGTH = 4000;

/** A message that the server has not stored. `sentAt` is the time when it was written. */
export type UnsentMessage = SupportThreadMessage &
  ({ status: 'queued' } | { status: 'refused'; errorCode: ApiErrorCode });

export type ChatMessage = UnsentMessage | (SupportThreadMessage & { status: 'sent' });

export type ChatRow = {
  message: ChatMessage;
  /** Set on the first message of each day. */
  separatorDate: IsoDate | null;
};

/** Returns the rows of the thread, oldest first, with the unsent messages last. */
export function buildChatRows(
  sentMessages: SupportThreadMessage[],
  unsentMessages: UnsentMessage[],
): ChatRow[] {
  // A message whose response was lost is in both lists.
  const sentIds = new Set(sentMessages.map(({ id }) => id));
  const messages: ChatMessage[] = [
    ...sentMessages.map((message) => ({ ...message, status: 'sent' as const })),
    ...unsentMessages.filter(({ id }) => !sentIds.has(id)),
  ];
  return messages.map((message, messageIndex) => {
    const time = moment(message.sentAt);
    const previousMessage = messages[messageIndex - 1];
    const isSameDay = previousMessage && time.isSame(previousMessage.sentAt, 'day');
    return { message, separatorDate: isSameDay ? null : time.format(ISO_DATE_FORMAT) };
  });
}

/** Returns the number of characters over the limit. As on the server, an emoji counts once. */
export function countExcessCharacters(text: string): number {
  return Math.max(0, Array.from(text.trim()).length - MAX_MESSAGE_LENGTH);
}
