import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatDate,
  formatDateRange,
  formatDateWithArticle,
  type DateStyle,
  type IsoDate,
} from '../utils/dates';
import { selectLanguage, type Language } from '../utils/language';
import { formatNumber, formatPrice, formatWholePrice } from '../utils/numbers';
import type { Party } from '../utils/party';

export type Formatters = {
  language: Language;
  formatNumber: (value: number, decimalCount?: number) => string;
  formatPrice: (cents: number) => string;
  formatWholePrice: (cents: number) => string;
  formatDate: (isoValue: string, style: DateStyle) => string;
  formatDateWithArticle: (isoValue: string, style: DateStyle) => string;
  formatDateRange: (startDate: IsoDate, endDate: IsoDate) => string;
  formatParty: (party: Party) => string;
};

/** Returns the formatting functions, bound to the current language. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const language = selectLanguage([i18n.language]);

  return useMemo(
    () => ({
      language,
      formatNumber: (value, decimalCount = 0) => formatNumber(value, decimalCount, language),
      formatPrice: (cents) => formatPrice(cents, language),
      formatWholePrice: (cents) => formatWholePrice(cents, language),
      formatDate: (isoValue, style) => formatDate(isoValue, style, language),
      formatDateWithArticle: (isoValue, style) => formatDateWithArticle(isoValue, style, language),
      formatDateRange: (startDate, endDate) => formatDateRange(startDate, endDate, language),
      formatParty: ({ adultCount, childAges }) => {
        const adults = t('common.adultCount', { count: adultCount });
        const children = t('common.childCount', { count: childAges.length });
        return childAges.length > 0 ? `${adults}, ${children}` : adults;
      },
    }),
    [language, t],
  );
}
