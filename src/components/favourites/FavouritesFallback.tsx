import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FavouriteCardSkeleton } from './FavouriteCard';
import { useIsSignedIn } from '../../store/session';
import { sizes } from '../../theme';
import { QueryFallback, ScrollContent } from '../common';
import { EmptyState, Skeleton, SkeletonBlock, TextButton } from '../ui';

type Props = {
  /** The query that the list waits for. Without one, there are no favourites. */
  pendingQuery: UseQueryResult | undefined;
};

export function FavouritesFallback({ pendingQuery }: Props): ReactNode {
  return (
    <ScrollContent>
      {pendingQuery ? (
        <QueryFallback query={pendingQuery} skeleton={<ListSkeleton />} />
      ) : (
        <EmptyList />
      )}
    </ScrollContent>
  );
}

function ListSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={sizes.touchTarget} width={128} radius="full" />
      <FavouriteCardSkeleton />
      <FavouriteCardSkeleton />
      <FavouriteCardSkeleton />
    </Skeleton>
  );
}

function EmptyList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  return (
    <EmptyState
      icon="heart"
      iconColor="accent"
      title={t('favourites.empty.title')}
      message={t('favourites.empty.message')}
      action={{ label: t('favourites.empty.action'), onPress: () => navigation.navigate('Search') }}
    >
      {!isSignedIn && (
        <TextButton
          label={t('favourites.guest.findSaved')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </EmptyState>
  );
}
