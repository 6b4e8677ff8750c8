import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingDetail } from '../../../../api/generated';
import { useBookingDates } from '../../../hooks/bookings/useBookingDates';
import { useFormatters } from '../../../i18n/useFormatters';
import { radii, useTheme } from '../../../theme';
import { joinDetails } from '../../../utils/lists';
import { RemotePicture } from '../../common';
import { CopyRow } from '../../payments/CopyRow';
import { ListCard, ListRow } from '../../ui';

type Props = { booking: BookingDetail };

export function BookingSummary({ booking }: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { formatParty, formatPrice } = useFormatters();
  const { dateRange } = useBookingDates(booking);
  const { property } = booking;
  const detailLines = [
    joinDetails(dateRange, formatParty(booking)),
    joinDetails(property.localityName, t(`catalogue.boards.${booking.board}`)),
  ];
  return (
    <ListCard>
      <ListRow
        leading={
          !isLargeText && <RemotePicture picture={property.picture} style={styles.picture} />
        }
        title={property.name}
        subtitle={detailLines.join('\n')}
      />
      <CopyRow label={t('bookings.code')} value={booking.code} />
      <ListRow label={t('property.price.totalWithTaxes')} title={formatPrice(booking.totalCents)} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  picture: { width: 64, height: 64, borderRadius: radii.button },
});
