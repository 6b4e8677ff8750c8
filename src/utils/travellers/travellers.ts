import moment from 'moment';

import { formatBirthDate, parseBirthDate } from './birthDates';
import type { Traveller } from '../../../api/generated';

/** A traveller as typed. `birthDate` is day first. */
export type TravellerValues = Record<keyof Traveller, string>;

/** The paths of these values are also the field names of a booking request. */
export type TravellerFormValues = { travellers: TravellerValues[]; contactPhone: string };

export type TravellerFieldPath = 'contactPhone' | `travellers.${number}.${keyof TravellerValues}`;

/** The key of a message under `travellers.errors`. */
export type FieldErrorKey =
  | 'firstNameMissing'
  | 'lastNameMissing'
  | 'nameInvalid'
  | 'birthDateMissing'
  | 'birthDateInvalid'
  | 'birthDateInFuture'
  | 'duplicateTraveller'
  | 'phoneInvalid'
  | 'tooLong'
  | 'refused';

export const EMPTY_TRAVELLER_VALUES: TravellerValues = {
  firstName: '',
  lastName: '',
  birthDate: '',
  documentNo: '',
};

const MAX_NAME_LENGTH = 100;
const MAX_DOCUMENT_NUMBER_LENGTH = 40;
const MIN_BIRTH_DATE = '1900-01-01';
const NAME_PATTERN = /^[\p{L}\p{M} '’.·・\u200C\u200D-]+$/u;
/** Format characters (category Cf), other than the two joiners that some scripts are spelt with. */
const INVISIBLE_CHARACTERS = /(?![\u200C\u200D])\p{Cf}/gu;
const PHONE_PATTERN = /^\+?\d{6,17}$/;

export function isTravellerFieldPath(fieldName: string): fieldName is TravellerFieldPath {
  return /^(contactPhone|travellers\.\d+\.\w+)$/.test(fieldName);
}

/** Keyboards substitute typographic apostrophes and dashes, and pasted text has invisible marks. */
export function normalizeName(name: string): string {
  return name
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[‘`´]/g, '’')
    .replace(/[‐‑–]/g, '-');
}

export function formatFullName(traveller: Pick<Traveller, 'firstName' | 'lastName'>): string {
  return normalizeName(`${traveller.firstName} ${traveller.lastName}`);
}

export function createTravellerValues(traveller: Traveller): TravellerValues {
  return {
    firstName: traveller.firstName,
    lastName: traveller.lastName,
    birthDate: formatBirthDate(traveller.birthDate),
    documentNo: traveller.documentNo ?? '',
  };
}

/** Converts `values` for the API. A `birthDate` that is not a date becomes an empty string. */
export function parseTravellerValues(values: TravellerValues): Traveller {
  return {
    firstName: normalizeName(values.firstName),
    lastName: normalizeName(values.lastName),
    birthDate: parseBirthDate(values.birthDate) ?? '',
    documentNo: values.documentNo.trim() || null,
  };
}

/** Compares name and birth date, ignoring case and apostrophe style. */
export function isSameTraveller(first: TravellerValues, second: TravellerValues): boolean {
  const getNameKey = (values: TravellerValues): string =>
    formatFullName(values).toLowerCase().replace(/’/g, "'");
  return (
    getNameKey(first) === getNameKey(second) &&
    parseBirthDate(first.birthDate) === parseBirthDate(second.birthDate)
  );
}

export function findNameError(text: string): FieldErrorKey | undefined {
  const name = normalizeName(text);
  if (name.length > MAX_NAME_LENGTH) {
    return 'tooLong';
  }
  return NAME_PATTERN.test(name) && /\p{L}/u.test(name) ? undefined : 'nameInvalid';
}

function findBirthDateError(text: string): FieldErrorKey | undefined {
  const birthDate = parseBirthDate(text);
  if (!birthDate || birthDate < MIN_BIRTH_DATE) {
    return 'birthDateInvalid';
  }
  return moment().isBefore(birthDate) ? 'birthDateInFuture' : undefined;
}

const FIELD_RULES: Record<keyof TravellerValues, (text: string) => FieldErrorKey | undefined> = {
  firstName: (text) => (text.trim() ? findNameError(text) : 'firstNameMissing'),
  lastName: (text) => (text.trim() ? findNameError(text) : 'lastNameMissing'),
  birthDate: (text) => (text ? findBirthDateError(text) : 'birthDateMissing'),
  documentNo: (text) => (text.trim().length > MAX_DOCUMENT_NUMBER_LENGTH ? 'tooLong' : undefined),
};

/** Validates `fieldName` of the traveller at `travellerIndex`. */
export function findTravellerError(
  travellers: TravellerValues[],
  travellerIndex: number,
  fieldName: keyof TravellerValues,
): FieldErrorKey | undefined {
  const values = travellers[travellerIndex] ?? EMPTY_TRAVELLER_VALUES;
  const isDuplicate =
    fieldName === 'birthDate' &&
    travellers.slice(0, travellerIndex).some((other) => isSameTraveller(other, values));
  return (
    FIELD_RULES[fieldName](values[fieldName]) ?? (isDuplicate ? 'duplicateTraveller' : undefined)
  );
}

/** Checks the shape only. The server knows each country's numbering plan. */
export function findPhoneError(text: string): FieldErrorKey | undefined {
  const phoneNumber = normalizePhoneNumber(text);
  return phoneNumber === '' || PHONE_PATTERN.test(phoneNumber) ? undefined : 'phoneInvalid';
}

/** A number copied from Contacts also holds invisible direction marks (category Cf). */
export function normalizePhoneNumber(text: string): string {
  return text.replace(/[\s()./\p{Pd}\p{Cf}]/gu, '');
}
