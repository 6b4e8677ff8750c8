import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AirportSummary, FlightLeg } from '../../../api/generated';
import { useFlightFormatters } from '../../hooks/property/useFlightFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing, useTheme } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { joinDetails } from '../../utils/lists';
import { formatDayOffset, formatFlightTime, getFlightDate } from '../../utils/offers/flights';
import { Column, Divider, Icon, Row, Text } from '../ui';

type Props = { leg: FlightLeg };
type TimeProps = { localTime: string; dayOffset?: number };

export function FlightLegRow({ leg }: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { formatDate } = useFormatters();
  const { formatStops, describeLeg } = useFlightFormatters();
  const date = formatDate(getFlightDate(leg.depart), 'shortWithWeekday');
  const routeSummary = (
    <Text variant="small" weight="medium" color="textSecondary" align="center">
      {joinDetails(formatStops(leg.stops), formatDuration(leg.durationMinutes))}
    </Text>
  );

  function formatAirport({ iata, shortName }: AirportSummary): string {
    return isLargeText ? iata : shortName;
  }

  return (
    <Column accessible role="group" aria-label={describeLeg(leg)} gap="sm" style={styles.leg}>
      <Row wrap justify="space-between" style={styles.header}>
        <Text variant="caption" weight="bold">
          {joinDetails(t(`property.flights.directions.${leg.direction}`), date)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {leg.carrier}
        </Text>
      </Row>
      <Column>
        <Row gap={isLargeText ? 'xs' : 'md'} align="flex-end">
          <FlightTime localTime={leg.depart} />
          <Column flex={1} style={styles.route}>
            {!isLargeText && routeSummary}
            <RouteLine />
          </Column>
          <FlightTime localTime={leg.arrive} dayOffset={leg.arrivalDayOffset} />
        </Row>
        <Row justify="space-between" align="flex-start">
          <Text variant="caption" color="textSecondary">
            {formatAirport(leg.fromAirport)}
          </Text>
          <Text variant="caption" color="textSecondary" align="right">
            {formatAirport(leg.toAirport)}
          </Text>
        </Row>
      </Column>
      {isLargeText && routeSummary}
    </Column>
  );
}

function FlightTime({ localTime, dayOffset = 0 }: TimeProps): ReactNode {
  return (
    <Row gap="none" align="flex-start">
      <Text variant="title" weight="bold">
        {formatFlightTime(localTime)}
      </Text>
      {dayOffset !== 0 && (
        <Text variant="small" weight="bold" color="accent">
          {formatDayOffset(dayOffset)}
        </Text>
      )}
    </Row>
  );
}

function RouteLine(): ReactNode {
  return (
    <Row gap="xs">
      <Column flex={1}>
        <Divider />
      </Column>
      <Icon name="airplane" size={16} color="primary" />
      <Column flex={1}>
        <Divider />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  leg: { paddingVertical: spacing.md },
  header: { rowGap: 0 },
  route: { alignSelf: 'center', overflow: 'hidden' },
});
