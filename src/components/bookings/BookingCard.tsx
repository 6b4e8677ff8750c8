import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BookingStatusBadge } from './BookingStatusBadge';
import { TripPicture } from './TripPicture';
import type { BookingDetail } from '../../../api/generated';
import { useBookingDates } from '../../hooks/bookings/useBookingDates';
import { useFormatters } from '../../i18n/useFormatters';
import { radii, spacing, useTheme } from '../../theme';
import { joinDetails } from '../../utils/lists';
import { RemotePicture } from '../common';
import { BalanceSummary } from '../payments/BalanceSummary';
import { NextDueLine } from '../payments/NextDueLine';
import { Badge, Card, Column, Row, Text, Touchable } from '../ui';

type Props = { booking: BookingDetail };
type LinkProps = Props & { header?: ReactNode; children?: ReactNode };

export function LargeBookingCard({ booking }: Props): ReactNode {
  return <BookingLink booking={booking} header={<TripPicture booking={booking} />} />;
}

export const BookingCard = memo(function BookingCard({ booking }: Props): ReactNode {
  const { isLargeText } = useTheme();
  const { dateRange } = useBookingDates(booking);
  const { property } = booking;
  return (
    <BookingLink booking={booking}>
      <Row gap="md">
        {!isLargeText && <RemotePicture picture={property.picture} style={styles.thumbnail} />}
        <Column flex={1} gap="xs">
          <BookingStatusBadge booking={booking} />
          <Text variant="heading">{property.name}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(property.localityName, dateRange)}
          </Text>
        </Column>
      </Row>
    </BookingLink>
  );
});

/** The frame of both cards: opens Booking detail and ends with the booking's amounts. */
function BookingLink({ booking, header, children }: LinkProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const navigation = useNavigation();
  return (
    <Touchable
      role="button"
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    >
      <Card gap="none" padding="none">
        {header}
        <Column gap="md" style={styles.body}>
          {children}
          {booking.status !== 'cancelled' && <BalanceSummary booking={booking} variant="heading" />}
          <NextDueLine booking={booking} />
          {booking.refundDueCents > 0 && (
            <Badge
              tone="info"
              icon="arrow-undo"
              label={t('payments.refundDue', { amount: formatPrice(booking.refundDueCents) })}
            />
          )}
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg },
  thumbnail: { width: 76, height: 76, borderRadius: radii.button },
});
