import { formatPriceInput, parsePriceCents } from './priceRange';

test.each([
  ['900', 90_000],
  ['900 €', 90_000],
  ['€900', 90_000],
  [' 900 Euro ', 90_000],
  ['900,', 90_000],
  ['899,9', 89_990],
  ['899.99', 89_999],
  ['1.200', 120_000],
  ['1,200', 120_000],
  ['1 200', 120_000],
  ['1.200,50\u00A0€', 120_050],
  ['1,200.50', 120_050],
  ['0', 0],
])('"%s" is %d cents', (text, expectedCents) => {
  expect(parsePriceCents(text)).toBe(expectedCents);
});

test('blank text is no limit', () => {
  expect(parsePriceCents(' ')).toBeNull();
});

test.each(['mille', '-5', '1.2.3', '1e3', '10000000'])('"%s" is invalid', (text) => {
  expect(parsePriceCents(text)).toBeUndefined();
});

test.each(['it', 'en'])('an amount formatted in "%s" parses to the same cents', (language) => {
  const amounts = [0, 90_000, 120_000, 133_334];

  expect(amounts.map((cents) => parsePriceCents(formatPriceInput(cents, language)))).toEqual(
    amounts,
  );
});
