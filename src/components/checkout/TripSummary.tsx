import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { radii, useTheme } from '../../theme';
import type { BookingDraft } from '../../utils/checkout/bookingDraft';
import { joinDetails } from '../../utils/lists';
import { appendDistantYear } from '../../utils/search/distantDates';
import { RemotePicture } from '../common';
import { Column, Row, Text } from '../ui';

type Props = {
  draft: BookingDraft;
  /** Shown above the property's name. */
  label?: string;
};

export function TripSummary({ draft: { departure, party }, label }: Props): ReactNode {
  const { isLargeText } = useTheme();
  const { formatDateRange, formatParty } = useFormatters();
  const { date, returnDate } = departure;
  const dateRange = appendDistantYear(formatDateRange(date, returnDate), returnDate);
  return (
    <Row gap="md">
      {!isLargeText && (
        <RemotePicture picture={departure.property.picture} style={styles.picture} />
      )}
      <Column flex={1}>
        {label ? (
          <Text variant="caption" weight="bold" color="primary">
            {label}
          </Text>
        ) : null}
        <Text weight="bold">{departure.property.name}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(dateRange, formatParty(party))}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { width: 52, height: 52, borderRadius: radii.button },
});
