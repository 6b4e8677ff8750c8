import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CentredDateList } from './CentredDateList';
import { DatePriceTile } from './DatePriceTile';
import type { DatePrice } from '../../../api/generated';
import { findCentreIndex, findLowestPriceCents, listMonthPrices } from '../../utils/datePrices';
import type { IsoDate } from '../../utils/dates';
import { createFlexibleWindow } from '../../utils/dateWindows';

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
    <CentredDateList
      label={t('search.dates.monthPrices')}
      items={monthPrices}
      centreIndex={findCentreIndex(monthPrices, createFlexibleWindow(month, 0))}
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
