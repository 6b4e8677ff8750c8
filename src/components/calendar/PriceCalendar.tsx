import { useState, type ReactNode } from 'react';

import { CalendarDayCell } from './CalendarDayCell';
import { CalendarLegend } from './CalendarLegend';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../../theme';
import type { IsoDate } from '../../utils/dates';
import { listCalendarDays, type CalendarOptions } from '../../utils/search/calendarDays';
import { getMonthStart } from '../../utils/search/dateWindows';
import { announceMessage, Column, Row } from '../ui';

type Props = CalendarOptions & {
  onSelectDate: (date: IsoDate) => void;
  /** Renders another way to change the month, above the arrows. */
  renderMonthPicker?: (month: IsoDate, onChange: (month: IsoDate) => void) => ReactNode;
  /** Renders a control beside the legend. `month` is the first day of the visible month. */
  renderMonthAction?: (month: IsoDate) => ReactNode;
};

export function PriceCalendar({
  onSelectDate,
  renderMonthPicker,
  renderMonthAction,
  ...options
}: Props): ReactNode {
  const { isLargeText } = useTheme();
  const { formatDate } = useFormatters();
  const [month, setMonth] = useState(() => getInitialMonth(options));
  const days = listCalendarDays(month, options);

  function changeMonth(newMonth: IsoDate): void {
    announceMessage(formatDate(newMonth, 'monthWithYear'));
    setMonth(newMonth);
  }

  return (
    <Column gap="xs">
      {renderMonthPicker?.(month, changeMonth)}
      <MonthHeader
        month={month}
        minDate={options.minDate}
        maxDate={options.maxDate}
        onChange={changeMonth}
      />
      {isLargeText ? (
        // Seven columns cannot hold large prices, so the days form a list.
        days
          .filter((day) => day.isSelectable || day.isUnavailable || day.isSelected)
          .map((day) => <CalendarDayCell key={day.date} day={day} onSelect={onSelectDate} />)
      ) : (
        <MonthGrid month={month} days={days} onSelectDate={onSelectDate} />
      )}
      <Row wrap justify="space-between">
        <CalendarLegend days={days} />
        {renderMonthAction?.(month)}
      </Row>
    </Column>
  );
}

function getInitialMonth({
  selectedDate,
  highlightedRange,
  prices,
  minDate,
}: CalendarOptions): IsoDate {
  const firstPricedDate = prices.find(({ priceCents }) => priceCents !== null)?.date;
  const candidateDates = [selectedDate, highlightedRange?.dateFrom, firstPricedDate];
  return getMonthStart(candidateDates.find((date) => date && date >= minDate) ?? minDate);
}
