import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { queueTokenRevocation } from './useTokenRevocation';
import { deleteAccount } from '../../../api/generated';
import { endSession, getToken } from '../../store/session';

type SessionMutation = UseMutationResult<void, Error, void>;

export function useSignOut(onSuccess: () => void): SessionMutation {
  return useMutation({
    mutationFn: async () => {
      const token = getToken();
      await endSession();
      if (token) {
        await queueTokenRevocation(token);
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
