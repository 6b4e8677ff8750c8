import moment from 'moment';

import { formatDate, ISO_DATE_FORMAT, type IsoDate } from '../dates';
import type { Language } from '../language';

const PASTED_DATE_FORMATS = [
  ISO_DATE_FORMAT,
  'YYYY/MM/DD',
  'D MMMM YYYY',
  'D MMM YYYY',
  'D MMM. YYYY',
  'D-MMM-YYYY',
];
const SEPARATED_DATE_PATTERN = /^(\d{1,2})\/(\d{1,2})\/(\d{4})$/;
const PADDED_DATE_PATTERN = /^(\d{2})\/?(\d{2})\/?(\d{4})$/;

/** Returns `date` as the birth date field shows it, day first in every language. */
export function formatBirthDate(date: IsoDate): string {
  return formatDate(date, 'numeric', 'it');
}

/** Returns the date in the masked `text`, or undefined if it is incomplete or does not exist. */
export function parseBirthDate(text: string): IsoDate | undefined {
  const match = SEPARATED_DATE_PATTERN.exec(text) ?? PADDED_DATE_PATTERN.exec(text);
  const date = match && moment.utc(match.slice(1).join('/'), 'D/M/YYYY');
  return date?.isValid() ? date.format(ISO_DATE_FORMAT) : undefined;
}

/** Turns "1/2/1990" into "01/02/1990". A `text` that is not a date is returned unchanged. */
export function padBirthDate(text: string): string {
  const date = parseBirthDate(text);
  return date ? formatBirthDate(date) : text;
}

/** Splits only the last group of digits, so that an edit in the middle shifts nothing. */
function insertSeparators(text: string): string {
  return text
    .replace(/\/+$/, '/')
    .replace(PADDED_DATE_PATTERN, '$1/$2/$3')
    .replace(/^([4-9]|\d{2})(\d+)$/, '$1/$2')
    .replace(/^(\d{1,2})\/([2-9]|\d{2})(\d+)$/, '$1/$2/$3')
    .replace(/^(\d*\/\d*\/\d{0,4}).*/, '$1');
}

/** Returns the content of the birth date field after an edit from `previousText` to `text`. */
export function maskBirthDate(text: string, previousText: string, language: Language): string {
  const pastedDate = moment.utc(text.trim(), PASTED_DATE_FORMATS, language, true);
  if (pastedDate.isValid()) {
    return formatBirthDate(pastedDate.format(ISO_DATE_FORMAT));
  }
  const normalizedText = text
    .trimStart()
    .replace(/\s*[.,/-]\s*|\s+/g, '/')
    .replace(/[^\d/]/g, '');
  // Restoring a deleted separator would stop Backspace from passing it.
  const isDeletion = text.length === previousText.length - 1;
  return isDeletion ? normalizedText : insertSeparators(normalizedText);
}

export function computeAge(birthDate: IsoDate, onDate: IsoDate): number {
  return moment.utc(onDate).diff(moment.utc(birthDate), 'years');
}
