import { useQuery } from '@tanstack/react-query';

import { getErrorCode } from '../../../api/errors';
import { signOut } from '../../../api/generated';
import { getServices } from '../../services';
import { queryClient } from '../../store/queryCache';

const SIGNED_OUT_TOKEN_STORAGE_KEY = 'salpa.signedOutToken';
const REVOCATION_QUERY_KEY = ['tokenRevocation'];

async function revokeToken(token: string): Promise<void> {
  try {
    await signOut({ auth: token });
  } catch (error) {
    // `unauthorized` means that the token has expired or is already revoked.
    if (getErrorCode(error) !== 'unauthorized') {
      throw error;
    }
  }
}

async function revokeStoredToken(): Promise<null> {
  const { secureStorage } = getServices();
  const token = await secureStorage.getItem(SIGNED_OUT_TOKEN_STORAGE_KEY);
  if (token) {
    await revokeToken(token);
    await secureStorage.removeItem(SIGNED_OUT_TOKEN_STORAGE_KEY);
  }
  return null;
}

/** Keeps `token` in secure storage until the server has revoked it. Resolves once it is stored. */
export async function queueTokenRevocation(token: string): Promise<void> {
  await getServices().secureStorage.setItem(SIGNED_OUT_TOKEN_STORAGE_KEY, token);
  void queryClient.invalidateQueries({ queryKey: REVOCATION_QUERY_KEY });
}

/** A query, so that it runs again at start-up, on reconnection and on return to the foreground. */
export function useTokenRevocation(): void {
  useQuery({ queryKey: REVOCATION_QUERY_KEY, queryFn: revokeStoredToken, staleTime: 0 });
}
