import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteAccount, signOut } from '../../../api/generated';
import { endSession, getToken } from '../../store/session';

type SessionMutation = UseMutationResult<void, Error, void>;

export function useSignOut(onSuccess: () => void): SessionMutation {
  const { mutate: revokeToken } = useMutation({
    mutationFn: (token: string) => signOut({ auth: token }),
    // Offline, the request waits for the connection and the phone is cleared at once.
    networkMode: 'online',
  });

  return useMutation({
    mutationFn: async () => {
      const token = getToken();
      await endSession();
      if (token) {
        revokeToken(token);
      }
    },
    onSuccess,
  });
}

export function useDeleteAccount(onSuccess: () => void): SessionMutation {
  return useMutation({
    mutationFn: async () => {
      await deleteAccount();
      await endSession();
    },
    onSuccess,
  });
}
