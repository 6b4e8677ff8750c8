import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { applyAndClose, type EditorSheetProps } from './editorProps';
import { FlexibilityChips } from './FlexibilityChips';
import { MonthPriceBar } from './MonthPriceBar';
import type { PriceCalendar as PriceCalendarData, SearchCriteria } from '../../../api/generated';
import { useSheetDraft } from '../../hooks/common/useSheetDraft';
import { useCriteriaFormatters } from '../../hooks/search/useCriteriaFormatters';
import { usePriceCalendar } from '../../hooks/search/usePriceCalendar';
import { addDays } from '../../utils/dates';
import type { CalendarOptions } from '../../utils/search/calendarDays';
import { listDayPrices } from '../../utils/search/datePrices';
import {
  createFlexibleWindow,
  createMonthWindow,
  getDateWindow,
  getFlexibleDate,
  OPEN_DATES,
  type DateCriteria,
  type Flexibility,
} from '../../utils/search/dateWindows';
import { CalendarSkeleton } from '../calendar/CalendarSkeleton';
import { PriceCalendar } from '../calendar/PriceCalendar';
import { QueryFallback } from '../common';
import { Button, Row, Sheet, Text, TextButton } from '../ui';

const MIN_CALENDAR_DAY_COUNT = 365;

type Props = EditorSheetProps<DateCriteria> & { criteria: SearchCriteria };

export function DateSheet({ criteria, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDates } = useCriteriaFormatters();
  const calendarQuery = usePriceCalendar(criteria, sheet.isOpen);
  const calendar = calendarQuery.isPlaceholderData ? undefined : calendarQuery.data;
  const [dateWindow, setDateWindow] = useSheetDraft(getDateWindow(criteria), sheet.isOpen);
  const [chosenFlexibility, setChosenFlexibility] = useSheetDraft<Flexibility>(0, sheet.isOpen);
  const selection = getFlexibleDate(dateWindow ?? OPEN_DATES);
  const selectedDate = selection?.date ?? null;
  const flexibility = dateWindow ? selection?.flexibility : chosenFlexibility;

  function changeFlexibility(newFlexibility: Flexibility): void {
    setChosenFlexibility(newFlexibility);
    setDateWindow(selectedDate ? createFlexibleWindow(selectedDate, newFlexibility) : null);
  }

  const footer = (
    <Button
      label={
        dateWindow
          ? t('search.dates.confirm', { dates: formatDates(dateWindow) })
          : t('search.dates.keepOpen')
      }
      variant={dateWindow ? 'primary' : 'secondary'}
      onPress={() => applyAndClose(sheet, dateWindow ?? OPEN_DATES)}
    />
  );

  return (
    <Sheet {...sheet} isFullHeight title={t('search.dates.title')} footer={footer}>
      <FlexibilityChips flexibility={flexibility} onChange={changeFlexibility} />
      {calendar ? (
        <PriceCalendar
          {...getCalendarOptions(calendar)}
          canSelectEmptyDays
          selectedDate={selectedDate}
          highlightedRange={dateWindow}
          onSelectDate={(date) =>
            setDateWindow(createFlexibleWindow(date, flexibility ?? chosenFlexibility))
          }
          renderMonthPicker={(month, onChange) => (
            <MonthPriceBar dayPrices={calendar.items} month={month} onChange={onChange} />
          )}
          renderMonthAction={(month) => (
            <TextButton
              label={t('search.dates.wholeMonth')}
              onPress={() => setDateWindow(createMonthWindow(month))}
            />
          )}
        />
      ) : (
        <QueryFallback isCompact query={calendarQuery} skeleton={<CalendarSkeleton />} />
      )}
      <Row wrap justify="space-between">
        {calendar && (
          <Text variant="caption" color="textSecondary">
            {t('search.dates.priceNote')}
          </Text>
        )}
        {dateWindow && (
          <TextButton
            icon="infinite"
            label={t('search.dates.keepOpen')}
            onPress={() => applyAndClose(sheet, OPEN_DATES)}
          />
        )}
      </Row>
    </Sheet>
  );
}

function getCalendarOptions({
  today,
  items,
}: PriceCalendarData): Pick<CalendarOptions, 'prices' | 'minDate' | 'maxDate'> {
  const yearEndDate = addDays(today, MIN_CALENDAR_DAY_COUNT);
  const lastDate = items.at(-1)?.date ?? yearEndDate;
  return {
    prices: listDayPrices(items),
    minDate: addDays(today, 1),
    maxDate: lastDate > yearEndDate ? lastDate : yearEndDate,
  };
}
