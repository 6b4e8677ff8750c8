import { useTranslation } from 'react-i18next';

import type { FlightLeg } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { formatDuration } from '../../utils/dates';
import { formatFlightTime, getFlightDate } from '../../utils/offers/flights';

type FlightFormatters = {
  formatStops: (stopCount: number) => string;
  /** The whole leg as one text, for screen readers. */
  describeLeg: (leg: FlightLeg) => string;
};

export function useFlightFormatters(): FlightFormatters {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function formatStops(stopCount: number): string {
    return stopCount === 0
      ? t('property.flights.direct')
      : t('property.flights.stopCount', { count: stopCount });
  }

  function formatDateTime(localTime: string): string {
    const date = formatDate(getFlightDate(localTime), 'longWithWeekday');
    return t('property.flights.dateTime', { date, time: formatFlightTime(localTime) });
  }

  function describeLeg(leg: FlightLeg): string {
    return t('property.flights.legDescription', {
      direction: t(`property.flights.directions.${leg.direction}`),
      fromAirport: leg.fromAirport.name,
      departure: formatDateTime(leg.depart),
      toAirport: leg.toAirport.name,
      arrival: formatDateTime(leg.arrive),
      stops: formatStops(leg.stops),
      duration: formatDuration(leg.durationMinutes),
      carrier: leg.carrier,
    });
  }

  return { formatStops, describeLeg };
}
