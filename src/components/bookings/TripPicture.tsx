import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BookingStatusBadge } from './BookingStatusBadge';
import type { BookingDetail } from '../../../api/generated';
import { useBookingDates } from '../../hooks/bookings/useBookingDates';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/lists';
import { RemotePicture } from '../common';
import { PictureScrim, Text } from '../ui';

type Props = { booking: BookingDetail; style?: StyleProp<ViewStyle> };

/** The property's picture with the booking's status, dates and countdown. */
export function TripPicture({ booking, style }: Props): ReactNode {
  const { dateRange, countdown } = useBookingDates(booking);
  const { picture, name } = booking.property;
  return (
    <RemotePicture picture={picture} style={[styles.picture, style]}>
      <View style={styles.status}>
        <BookingStatusBadge booking={booking} />
      </View>
      <PictureScrim>
        <Text variant="title" color="onPicture">
          {name}
        </Text>
        <Text variant="caption" weight="semibold" color="onPicture">
          {joinDetails(dateRange, countdown)}
        </Text>
      </PictureScrim>
    </RemotePicture>
  );
}

const styles = StyleSheet.create({
  picture: { minHeight: 184 },
  status: { padding: spacing.md },
});
