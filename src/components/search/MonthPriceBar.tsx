import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CenteredDateList } from './CenteredDateList';
import { DatePriceTile } from './DatePriceTile';
import type { DatePrice } from '../../../api/generated';
import type { IsoDate } from '../../utils/dates';
import {
  findCenterIndex,
  findLowestPriceCents,
  listMonthPrices,
} from '../../utils/search/datePrices';
import { createFlexibleWindow } from '../../utils/search/dateWindows';

type Props = { dayPrices: DatePrice[]; month: IsoDate; onChange: (month: IsoDate) => void };

/** The lowest price of each month with departures, to reach any of them in one tap. */
export function MonthPriceBar({ dayPrices, month, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const monthPrices = useMemo(() => listMonthPrices(dayPrices), [dayPrices]);
  const lowestCents = findLowestPriceCents(monthPrices);
  if (monthPrices.length < 2) {
    return null;
  }
  return (
    <CenteredDateList
      label={t('search.dates.monthPrices')}
      items={monthPrices}
      centerIndex={findCenterIndex(monthPrices, createFlexibleWindow(month, 0))}
      renderTile={(item) => (
        <DatePriceTile
          item={item}
          period="month"
          isHighlighted={item.date === month}
          isLowestPrice={item.pricePerPersonCents === lowestCents}
          onPress={() => onChange(item.date)}
        />
      )}
    />
  );
}
