import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { getBookingsAgeDays, useBookings } from '../../hooks/bookings/useBookings';
import { useIsSignedIn } from '../../store/session';
import { spacing } from '../../theme';
import { groupBookings } from '../../utils/bookings/bookings';
import { BookingCard, LargeBookingCard } from '../bookings/BookingCard';
import { QueryFallback, useContentPadding, useRefreshControl } from '../common';
import { EmptyState, Skeleton, SkeletonBlock, Text } from '../ui';

type Props = { header: ReactElement };

export function BookingList({ header }: Props): ReactNode {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const isSignedIn = useIsSignedIn();
  const { data: bookings = [], refetch } = useBookings();
  const refreshControl = useRefreshControl(refetch);
  const { current, upcoming, past } = groupBookings(bookings, getBookingsAgeDays());
  const hasActiveBookings = past.length < bookings.length;
  const sections = [
    { key: 'current', data: current },
    { key: 'next', data: upcoming.slice(0, 1) },
    { key: 'upcoming', data: upcoming.slice(1) },
    { key: 'past', data: past },
  ] as const;

  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={({ id }) => id}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <Text role="heading" variant="title" style={styles.section}>
          {t(`account.bookings.${section.key}`)}
        </Text>
      )}
      renderItem={({ item, section }) => (
        <View style={styles.item}>
          {section.key === 'current' || section.key === 'next' ? (
            <LargeBookingCard booking={item} />
          ) : (
            <BookingCard booking={item} />
          )}
        </View>
      )}
      ListHeaderComponent={
        <>
          {header}
          {isSignedIn && !hasActiveBookings && <ActiveBookingsFallback />}
        </>
      }
      ListHeaderComponentStyle={hasActiveBookings ? undefined : styles.fullHeight}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.fullHeight, contentPadding]}
    />
  );
}

function ActiveBookingsFallback(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useBookings();

  if (!query.data) {
    const skeleton = (
      <Skeleton style={styles.section}>
        <SkeletonBlock height={26} width="60%" />
        <SkeletonBlock height={300} radius="card" />
      </Skeleton>
    );
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <EmptyState
      icon="airplane"
      title={t('account.bookings.emptyTitle')}
      message={t('account.bookings.emptyMessage')}
      action={{ label: t('account.bookings.search'), onPress: () => navigation.navigate('Search') }}
    />
  );
}

const styles = StyleSheet.create({
  fullHeight: { flexGrow: 1 },
  section: { marginTop: spacing.xl },
  item: { paddingTop: spacing.md },
});
