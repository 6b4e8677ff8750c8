import type { Language } from './language';

// Intl is not used: whether it groups four digits in Italian depends on the runtime's CLDR version.
const NUMBER_FORMATS = {
  it: { groupSeparator: '.', decimalSeparator: ',', euroPrefix: '', euroSuffix: '\u00A0€' },
  en: { groupSeparator: ',', decimalSeparator: '.', euroPrefix: '€', euroSuffix: '' },
};

export function formatNumber(value: number, decimalCount: number, language: Language): string {
  const { groupSeparator, decimalSeparator } = NUMBER_FORMATS[language];
  const [integerDigits = '', decimalDigits] = value.toFixed(decimalCount).split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return decimalDigits ? `${groupedDigits}${decimalSeparator}${decimalDigits}` : groupedDigits;
}

function formatEuros(euros: number, decimalCount: number, language: Language): string {
  const { euroPrefix, euroSuffix } = NUMBER_FORMATS[language];
  const sign = euros < 0 ? '−' : '';
  return `${sign}${euroPrefix}${formatNumber(Math.abs(euros), decimalCount, language)}${euroSuffix}`;
}

export function formatPrice(cents: number, language: Language): string {
  return formatEuros(cents / 100, 2, language);
}

/** Rounds up to whole euros, so that the price shown is never below the price paid. */
export function formatWholePrice(cents: number, language: Language): string {
  return formatEuros(Math.ceil(cents / 100), 0, language);
}
