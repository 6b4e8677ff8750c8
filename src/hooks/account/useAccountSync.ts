import { useLiveUpdates } from './useLiveUpdates';
import { useProfileSync } from './useProfile';
import { useTokenRevocation } from './useTokenRevocation';
import { useMessageDelivery } from '../support/useMessageDelivery';
import { useSupportContacts } from '../support/useSupportContacts';

export function useAccountSync(): void {
  useLiveUpdates();
  useMessageDelivery();
  useProfileSync();
  useTokenRevocation();
  // Loaded in advance: the phone number matters most when there is no data connection.
  useSupportContacts();
}
