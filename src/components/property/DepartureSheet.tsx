import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayOffers } from './DayOffers';
import { DepartureSheetFooter } from './DepartureSheetFooter';
import type { EmptyReason } from '../../../api/generated';
import { useDeparturePicker, type DeparturePicker } from '../../hooks/property/useDeparturePicker';
import type { Trip } from '../../utils/offers/departureOffers';
import type { PreferredSelection } from '../../utils/offers/selection';
import type { Party } from '../../utils/party';
import { listDayPrices } from '../../utils/search/datePrices';
import { createFlexibleWindow } from '../../utils/search/dateWindows';
import { CalendarSkeleton } from '../calendar/CalendarSkeleton';
import { PriceCalendar } from '../calendar/PriceCalendar';
import { QueryFallback } from '../common';
import { applyAndClose, type EditorSheetProps } from '../search/editorProps';
import { Button, Chip, Notice, Row, Sheet, Text } from '../ui';

const EMPTY_MESSAGE_KEYS = {
  no_departures: 'property.dates.noDepartures',
  dates: 'property.dates.noDepartures',
  party: 'errors.party_too_large',
  airports: 'property.dates.noFilteredDepartures',
  nights: 'property.dates.noFilteredDepartures',
  filters: 'property.dates.noFilteredDepartures',
} as const satisfies Record<EmptyReason, string>;

type Props = EditorSheetProps<Trip> & {
  trip: Trip;
  party: Party;
  preferredSelection: PreferredSelection;
};
type CalendarProps = { picker: DeparturePicker; party: Party };

/** The other dates, airports and night counts of the property of `trip`. */
export function DepartureSheet({ trip, party, preferredSelection, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const picker = useDeparturePicker(trip, party, sheet.isOpen);
  const { draft, updateDraft, selectedOffer } = picker;
  const nights = t('common.nightCount', { count: trip.nights });

  const footer = selectedOffer ? (
    <DepartureSheetFooter
      offer={selectedOffer}
      party={party}
      preferredSelection={preferredSelection}
      onConfirm={() => applyAndClose(sheet, selectedOffer)}
    />
  ) : (
    <Button isDisabled label={t('common.confirm')} onPress={sheet.onClose} />
  );

  return (
    <Sheet {...sheet} isFullHeight title={t('property.dates.title')} footer={footer}>
      <Row wrap>
        <Chip
          role="checkbox"
          label={t('property.dates.sameAirport', { airport: trip.airportShortName })}
          icon={draft.isSameAirportOnly ? 'close' : undefined}
          isSelected={draft.isSameAirportOnly}
          onPress={() => updateDraft({ isSameAirportOnly: !draft.isSameAirportOnly })}
        />
        <Chip
          role="checkbox"
          label={t('property.dates.sameNights', { nights })}
          icon={draft.isSameNightsOnly ? 'close' : undefined}
          isSelected={draft.isSameNightsOnly}
          onPress={() => updateDraft({ isSameNightsOnly: !draft.isSameNightsOnly })}
        />
      </Row>
      <DepartureCalendar picker={picker} party={party} />
    </Sheet>
  );
}

function DepartureCalendar({ picker, party }: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const { calendarQuery, selectedDate, updateDraft } = picker;

  if (!calendarQuery.data || (calendarQuery.isPlaceholderData && calendarQuery.isPaused)) {
    return <QueryFallback query={calendarQuery} skeleton={<CalendarSkeleton />} />;
  }

  const { items, emptyReason } = calendarQuery.data;
  const minDate = items[0]?.date;
  const maxDate = items.at(-1)?.date;
  if (!minDate || !maxDate) {
    return <Notice tone="info" message={t(EMPTY_MESSAGE_KEYS[emptyReason ?? 'no_departures'])} />;
  }

  return (
    <>
      <PriceCalendar
        prices={listDayPrices(items)}
        minDate={minDate}
        maxDate={maxDate}
        selectedDate={selectedDate}
        highlightedRange={createFlexibleWindow(picker.draft.date, 0)}
        renderMonthAction={() => (
          <Text variant="caption" color="textSecondary">
            {t('property.dates.priceNote')}
          </Text>
        )}
        onSelectDate={(date) => updateDraft({ date })}
      />
      <DayOffers picker={picker} party={party} />
    </>
  );
}
