import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCanSync } from './useCanSync';
import { getResponseData } from '../../../api/client';
import {
  getProfile,
  updateProfile,
  type UserProfile,
  type UserProfileUpdate,
} from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { ACCOUNT_QUERY_KEY, queryClient } from '../../store/queryCache';
import { useAccountStore, useIsSignedIn } from '../../store/session';

const PROFILE_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'profile'];

function storeProfile(user: UserProfile): UserProfile {
  useAccountStore.setState({ user });
  return user;
}

export function useUpdateProfile(): UseMutationResult<UserProfile, Error, UserProfileUpdate> {
  return useMutation({
    mutationFn: async (body) => {
      const user = await getResponseData(updateProfile({ body }));
      await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
      return storeProfile(user);
    },
  });
}

/** Loads changes made on another phone, and gives the server the app's language for its emails. */
export function useProfileSync(): void {
  const { language } = useFormatters();
  const canSync = useCanSync();
  const emailLanguage = useAccountStore((state) => state.user?.language);
  const { mutate: saveProfile } = useUpdateProfile();

  useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: async ({ signal }) => storeProfile(await getResponseData(getProfile({ signal }))),
    enabled: useIsSignedIn(),
  });

  useEffect(() => {
    if (canSync && emailLanguage !== language) {
      saveProfile({ language });
    }
  }, [canSync, emailLanguage, language, saveProfile]);
}
