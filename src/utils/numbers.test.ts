import { formatNumber, formatPrice, formatWholePrice } from './numbers';

test.each([
  [168000, 'it', '1.680,00\u00A0€'],
  [168000, 'en', '€1,680.00'],
  [5, 'it', '0,05\u00A0€'],
  [123456789, 'en', '€1,234,567.89'],
  [-12000, 'en', '−€120.00'],
] as const)('formats %d cents in %s as %s', (cents, language, expectedText) => {
  expect(formatPrice(cents, language)).toBe(expectedText);
});

test('rounds a whole-euro price up', () => {
  expect(formatWholePrice(71301, 'en')).toBe('€714');
});

test('writes an Italian decimal with a comma', () => {
  expect(formatNumber(8.8, 1, 'it')).toBe('8,8');
});
