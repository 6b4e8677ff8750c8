import {
  findNameError,
  findPhoneError,
  findTravellerError,
  parseTravellerValues,
} from './travellers';

const VALUES = { firstName: 'Marco', lastName: 'D’Angelo', birthDate: '2/11/1988', documentNo: '' };

test.each([
  "D'Angelo",
  'D’Angelo',
  'D‘Angelo',
  'Niccolò ',
  '\u202AGiulia\u202C',
  'Anna-Maria',
  'De Luca Jr.',
  '王',
  'محمد',
  'प्रिया',
])('accepts the name %s', (name) => {
  expect(findNameError(name)).toBeUndefined();
});

test.each(['R2D2', '--', '<b>Marco</b>', 'Marco 😀'])('refuses the name %s', (name) => {
  expect(findNameError(name)).toBe('nameInvalid');
});

test.each([
  ['', 'birthDateMissing'],
  ['01/01/1899', 'birthDateInvalid'],
  ['01/01/2099', 'birthDateInFuture'],
])('reports the birth date "%s" as %s', (birthDate, expectedKey) => {
  expect(findTravellerError([{ ...VALUES, birthDate }], 0, 'birthDate')).toBe(expectedKey);
});

test('refuses a traveller entered twice, whatever the case and apostrophe', () => {
  const duplicate = { ...VALUES, lastName: "d'angelo", birthDate: '02/11/1988' };

  expect(findTravellerError([VALUES, duplicate], 1, 'birthDate')).toBe('duplicateTraveller');
});

test('converts typed values to a traveller of the API', () => {
  expect(parseTravellerValues({ ...VALUES, firstName: ' Gian  Marco ', documentNo: ' ' })).toEqual({
    firstName: 'Gian Marco',
    lastName: 'D’Angelo',
    birthDate: '1988-11-02',
    documentNo: null,
  });
});

test.each([
  '',
  '333 123 4567',
  '(+39) 333-1234567',
  '02/1234567',
  '\u202A+39\u00A0333\u20111234567\u202C',
])('accepts the phone number "%s"', (text) => {
  expect(findPhoneError(text)).toBeUndefined();
});

test.each(['333', 'chiamami'])('refuses the phone number "%s"', (text) => {
  expect(findPhoneError(text)).toBe('phoneInvalid');
});
