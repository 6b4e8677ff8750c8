import { create } from 'zustand';

import type { UserProfile } from '../../api/generated';
import { getServices } from '../services';
import { createPersistedStore, resetAccountStores } from './createPersistedStore';
import { ACCOUNT_QUERY_KEY, queryClient } from './queryCache';

export const TOKEN_STORAGE_KEY = 'salpa.token';

/** The account whose data is on the phone. It outlives an expired token. */
export const useAccountStore = createPersistedStore<{ user: UserProfile | null }>({
  name: 'account',
  version: 1,
  scope: 'account',
  initialState: { user: null },
});

/** The in-memory copy of the token in secure storage. */
export const useSessionStore = create<{ token: string | null }>(() => ({ token: null }));

export function getToken(): string | null {
  return useSessionStore.getState().token;
}

export function getAccountId(): string | undefined {
  return useAccountStore.getState().user?.id;
}

/** False after a token expires: the phone still holds the account's data. */
export function isGuest(): boolean {
  return getAccountId() === undefined;
}

export function useIsGuest(): boolean {
  return useAccountStore(({ user }) => user === null);
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}

export async function restoreSession(): Promise<void> {
  // The iOS keychain survives an uninstall, so a token counts only beside its account.
  const token = isGuest() ? null : await getServices().secureStorage.getItem(TOKEN_STORAGE_KEY);
  useSessionStore.setState({ token });
}

async function clearAccountCaches(): Promise<void> {
  // removeQueries would leave the data on mounted screens, and resetQueries would refetch it.
  for (const query of queryClient.getQueryCache().findAll({ queryKey: [ACCOUNT_QUERY_KEY] })) {
    query.reset();
  }
  await getServices().documentFiles.deleteAllFiles();
}

async function clearAccountData(): Promise<void> {
  await resetAccountStores();
  await clearAccountCaches();
}

/** Completes a sign-out that ended with the process, after the account record was removed. */
export async function clearOrphanedCaches(): Promise<void> {
  if (isGuest()) {
    await clearAccountCaches();
  }
}

export async function startSession(token: string, user: UserProfile): Promise<void> {
  if (!isGuest() && getAccountId() !== user.id) {
    await clearAccountData();
  }
  await getServices().secureStorage.setItem(TOKEN_STORAGE_KEY, token);
  await useAccountStore.setState({ user });
  useSessionStore.setState({ token });
}

/** Drops the token and keeps the account's bookings, documents and draft readable. */
export async function expireSession(): Promise<void> {
  useSessionStore.setState({ token: null });
  await getServices().secureStorage.removeItem(TOKEN_STORAGE_KEY);
}

/** Removes the token and all of the account's data from the phone. */
export async function endSession(): Promise<void> {
  // Concurrent, so that a keychain failure does not leave the data behind.
  await Promise.all([expireSession(), clearAccountData()]);
}
