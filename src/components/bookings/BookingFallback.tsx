import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookings } from '../../hooks/bookings/useBookings';
import type { StackNavigation } from '../../navigation/routes';
import { useIsSignedIn } from '../../store/session';
import { QueryFallback, Screen, ScrollContent } from '../common';
import { EmptyState, Skeleton, SkeletonBlock } from '../ui';

const BOOKING_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={184} radius="card" />
    <SkeletonBlock height={200} radius="card" />
    <SkeletonBlock height={26} width="40%" />
    <SkeletonBlock height={132} radius="card" />
  </Skeleton>
);

/** The whole screen for a booking that the phone does not have. */
export function BookingFallback(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('bookings.title')}>
      <ScrollContent>
        <FallbackContent />
      </ScrollContent>
    </Screen>
  );
}

function FallbackContent(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const isSignedIn = useIsSignedIn();
  const query = useBookings();

  if (!isSignedIn) {
    return (
      <EmptyState
        icon="lock-closed"
        title={t('bookings.signInTitle')}
        message={t('bookings.signInMessage')}
        action={{ label: t('signIn.title'), onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  if (!query.isSuccess || query.fetchStatus !== 'idle') {
    return <QueryFallback query={query} skeleton={BOOKING_SKELETON} />;
  }
  return (
    <EmptyState
      icon="search"
      title={t('bookings.notFoundTitle')}
      message={t('bookings.notFoundMessage')}
      action={{ label: t('bookings.seeAll'), onPress: () => navigation.popTo('PersonalArea') }}
    />
  );
}
