import type { Translations } from '../it';

export const travellers: Translations['travellers'] = {
  firstName: 'First name',
  lastName: 'Last name',
  birthDate: 'Date of birth',
  birthDatePlaceholder: 'DD/MM/YYYY',
  documentNo: 'Document number (optional)',
  errors: {
    firstNameMissing: 'Enter the first name.',
    lastNameMissing: 'Enter the last name.',
    nameInvalid: 'Use only letters, spaces, hyphens and apostrophes.',
    birthDateMissing: 'Enter the date of birth.',
    birthDateInvalid: 'Not a valid date. Type day, month and year: 25/03/1990.',
    birthDateInFuture: 'The date of birth cannot be in the future.',
    duplicateTraveller: 'You have already entered someone with this name and date of birth.',
    phoneInvalid: 'Check the number. If it is not Italian, add the country code.',
    tooLong: 'This text is too long.',
    refused: 'This is not valid. Check it against the document.',
  },
};
