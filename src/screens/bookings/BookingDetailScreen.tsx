import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';

import { ExpiredSessionNotice } from '../../components/account';
import { BookAgainButton } from '../../components/bookings/BookAgainButton';
import { BookingFallback } from '../../components/bookings/BookingFallback';
import { CancellationSheet } from '../../components/bookings/CancellationSheet';
import { HelpSection } from '../../components/bookings/HelpSection';
import { TripPicture } from '../../components/bookings/TripPicture';
import {
  ItinerarySection,
  PriceSection,
  TravellersSection,
} from '../../components/bookings/TripSections';
import { Screen, ScrollContent, useRefreshControl } from '../../components/common';
import { DocumentsSection } from '../../components/documents/DocumentsSection';
import { PayButton } from '../../components/payments/PayButton';
import { PaymentSheet } from '../../components/payments/PaymentSheet';
import { PaymentsSection } from '../../components/payments/PaymentsSection';
import { IconButton } from '../../components/ui';
import { useBooking, useBookings } from '../../hooks/bookings/useBookings';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import type { ScreenProps } from '../../navigation/routes';
import { radii } from '../../theme';
import { canBookAgain } from '../../utils/bookings/bookings';

export function BookingDetailScreen({
  navigation,
  route,
}: ScreenProps<'BookingDetail'>): ReactNode {
  const { bookingId } = route.params;
  const { t } = useTranslation();
  const booking = useBooking(bookingId);
  const refreshControl = useRefreshControl(useBookings().refetch);
  const paymentSheet = useDisclosure();
  const cancellationSheet = useDisclosure();
  const scrollRef = useRef<ScrollView>(null);

  if (!booking) {
    return <BookingFallback />;
  }

  function scrollToTop(): void {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const supportButton = (
    <IconButton
      icon="chatbubble-ellipses-outline"
      label={t('support.title')}
      onPress={() => navigation.navigate('Support', { bookingId })}
    />
  );
  const footer =
    booking.nextDueCents > 0 ? (
      <PayButton booking={booking} onPress={paymentSheet.onOpen} />
    ) : (
      canBookAgain(booking) && <BookAgainButton booking={booking} />
    );

  return (
    <Screen
      title={t('bookings.title')}
      subtitle={booking.code}
      headerAction={supportButton}
      footer={footer}
    >
      <ScrollContent ref={scrollRef} refreshControl={refreshControl}>
        <ExpiredSessionNotice />
        <TripPicture booking={booking} style={styles.picture} />
        <PaymentsSection booking={booking} />
        <DocumentsSection booking={booking} />
        <ItinerarySection booking={booking} />
        <TravellersSection booking={booking} />
        <PriceSection booking={booking} />
        <HelpSection booking={booking} onCancel={cancellationSheet.onOpen} />
      </ScrollContent>
      <PaymentSheet {...paymentSheet} booking={booking} onFinish={scrollToTop} />
      <CancellationSheet {...cancellationSheet} bookingId={bookingId} onCancelled={scrollToTop} />
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { borderRadius: radii.card } });
