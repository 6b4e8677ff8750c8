import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import { requestSignInCode, verifySignInCode } from '../../../api/generated';
import { startSession } from '../../store/session';

export type CodeRequest = {
  email: string;
  lifetimeMinutes: number;
  /** Until this time the server refuses to send `email` another code. */
  resendTimeMs: number;
};

export function isWithinResendDelay(request: CodeRequest): boolean {
  return Date.now() < request.resendTimeMs;
}

async function requestCode(email: string): Promise<CodeRequest> {
  const receipt = await getResponseData(requestSignInCode({ body: { email } }));
  return {
    email,
    lifetimeMinutes: Math.floor(receipt.expiresInSeconds / 60),
    resendTimeMs: Date.now() + receipt.resendDelaySeconds * 1000,
  };
}

export function useRequestCode(): UseMutationResult<CodeRequest, Error, string> {
  return useMutation({ mutationFn: requestCode });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (code) => {
      const { token, user } = await getResponseData(verifySignInCode({ body: { email, code } }));
      await startSession(token, user);
    },
  });
}
