import { useSupportThread } from './useSupportThread';

/** Returns the number of staff replies that the traveller has not seen. */
export function useUnreadCount(): number {
  return useSupportThread().data?.unreadCount ?? 0;
}
