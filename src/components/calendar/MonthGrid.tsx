import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { CalendarDayCell } from './CalendarDayCell';
import { useFormatters } from '../../i18n/useFormatters';
import { sizes, spacing } from '../../theme';
import { addDays, type IsoDate } from '../../utils/dates';
import type { CalendarDay } from '../../utils/search/calendarDays';
import { Row, Text } from '../ui';

const MONDAY_INDEX = 1;
const REFERENCE_MONDAY = '2024-01-01';
const REFERENCE_WEEK = Array.from({ length: 7 }, (_, index) => addDays(REFERENCE_MONDAY, index));
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

type Props = { month: IsoDate; days: CalendarDay[]; onSelectDate: (date: IsoDate) => void };

// The library passes only its own props to `dayComponent`.
const GridContext = createContext<Props | null>(null);

export function MonthGrid(props: Props): ReactNode {
  return (
    <GridContext value={props}>
      <Calendar
        // A mounted Calendar announces each change of month in English.
        key={props.month}
        current={props.month}
        firstDay={MONDAY_INDEX}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={GridDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </GridContext>
  );
}

function WeekdayHeader(): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <Row aria-hidden gap="none" style={styles.weekdays}>
      {REFERENCE_WEEK.map((date) => (
        <Text
          key={date}
          variant="caption"
          color="textSecondary"
          align="center"
          style={styles.weekday}
        >
          {formatDate(date, 'weekday')}
        </Text>
      ))}
    </Row>
  );
}

function GridDay({ date }: { date?: DateData }): ReactNode {
  const grid = useContext(GridContext);
  const day = date && grid?.days[date.day - 1];
  return grid && day && <CalendarDayCell day={day} onSelect={grid.onSelectDate} />;
}

const styles = StyleSheet.create({
  // On a narrow phone, seven touch targets extend into the parent's padding.
  calendar: {
    alignSelf: 'center',
    width: '100%',
    minWidth: REFERENCE_WEEK.length * sizes.touchTarget,
    paddingLeft: 0,
    paddingRight: 0,
  },
  weekdays: { paddingBottom: spacing.xs },
  weekday: { flex: 1 },
});
