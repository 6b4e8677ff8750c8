import { i18n } from '.';
import { en } from './en';
import { it } from './it';

function getPlaceholders(translation) {
  if (typeof translation === 'string') {
    return [...new Set(translation.match(/{{(?!count)\w+}}/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(translation).map(([key, value]) => [key, getPlaceholders(value)]),
  );
}

afterEach(() => jest.restoreAllMocks());

test('both languages use the same placeholders', () => {
  expect(getPlaceholders(en)).toEqual(getPlaceholders(it));
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  const texts = [1, 7].map((count) => i18n.t('common.nightCount', { count }));

  expect(texts).toEqual(['1 notte', '7 notti']);
});
