import { computeAge, maskBirthDate, parseBirthDate } from './birthDates';

function typeText(text: string) {
  return [...text].reduce((typed, character) => maskBirthDate(typed + character, typed, 'it'), '');
}

test.each([
  ['14031990', '14/03/1990'],
  ['14/03/1990', '14/03/1990'],
  ['1/2/1990', '1/2/1990'],
  ['1.2.1990', '1/2/1990'],
  ['1,2,1990', '1/2/1990'],
  ['14 / 03 / 1990', '14/03/1990'],
  ['531990', '5/3/1990'],
  ['140319905', '14/03/1990'],
])('masks %s typed key by key as %s', (text, expectedText) => {
  expect(typeText(text)).toBe(expectedText);
});

test.each([
  '01021990',
  '1/2/1990',
  ' 01-02-1990 ',
  '1 . 2 . 1990',
  '1990-02-01',
  '1 febbraio 1990',
  '1 feb. 1990',
  '1-feb-1990',
])('reads the pasted text "%s" as 1 February 1990', (text) => {
  expect(parseBirthDate(maskBirthDate(text, '', 'it'))).toBe('1990-02-01');
});

test.each([
  ['14/03/1990', '1/03/1990'],
  ['1/03/1990', '15/03/1990'],
  ['14/0/1990', '14//1990'],
  ['14//1990', '14/1990'],
  ['14/03/1990', '1403/1990'],
  ['14/', '14'],
])('keeps the other digits in position when %s is edited to %s', (previousText, text) => {
  expect(maskBirthDate(text, previousText, 'it')).toBe(text);
});

test.each(['31/02/1990', '14/13/1990', '14/03/90', '14/03', ''])(
  'finds no date in "%s"',
  (text) => {
    expect(parseBirthDate(text)).toBeUndefined();
  },
);

test.each([
  ['2015-06-19', 12],
  ['2015-06-20', 11],
])('computes the age on 19 June 2027 of someone born on %s as %i', (birthDate, expectedAge) => {
  expect(computeAge(birthDate, '2027-06-19')).toBe(expectedAge);
});
