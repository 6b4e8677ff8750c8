import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AirportSummary, FlightLeg } from '../../../api/generated';
import { useFlightFormatters } from '../../hooks/property/useFlightFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing, useTheme } from '../../theme';
import {
  formatDayOffset,
  formatFlightDuration,
  formatFlightTime,
  getFlightDate,
} from '../../utils/flights';
import { joinDetails } from '../../utils/lists';
import { Column, Divider, Icon, Row, Text } from '../ui';

type Props = { leg: FlightLeg };
type EndpointProps = {
  localTime: string;
  dayOffset?: number;
  airport: AirportSummary;
  align: 'left' | 'right';
};

export function FlightLegRow({ leg }: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { formatDate } = useFormatters();
  const { formatStops, describeLeg } = useFlightFormatters();
  const date = formatDate(getFlightDate(leg.depart), 'shortWithWeekday');
  const routeSummary = (
    <Text variant="small" weight="medium" color="textSecondary" align="center">
      {joinDetails(formatStops(leg.stops), formatFlightDuration(leg.durationMinutes))}
    </Text>
  );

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
      <Row align="flex-start">
        <Endpoint localTime={leg.depart} airport={leg.fromAirport} align="left" />
        <Column gap="xs" style={[styles.route, !isLargeText && styles.wideRoute]}>
          <RouteLine />
          {!isLargeText && routeSummary}
        </Column>
        <Endpoint
          localTime={leg.arrive}
          dayOffset={leg.arrivalDayOffset}
          airport={leg.toAirport}
          align="right"
        />
      </Row>
      {isLargeText && routeSummary}
    </Column>
  );
}

function Endpoint({ localTime, dayOffset = 0, airport, align }: EndpointProps): ReactNode {
  return (
    <Column flex={1} align={align === 'left' ? 'flex-start' : 'flex-end'}>
      <Row wrap gap="none" align="flex-start" justify="flex-end">
        <Text variant="title" weight="bold">
          {formatFlightTime(localTime)}
        </Text>
        {dayOffset !== 0 && (
          <Text variant="small" weight="bold" color="accent">
            {formatDayOffset(dayOffset)}
          </Text>
        )}
      </Row>
      <Text variant="caption" color="textSecondary" align={align}>
        {airport.shortName}
      </Text>
    </Column>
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
  route: { width: spacing.xl, paddingTop: 6 },
  wideRoute: { width: '36%' },
});
