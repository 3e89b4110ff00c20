import { createInstance } from 'i18next';

import { el } from './el';
import { en } from './en';
import { i18n } from './i18n';

function listPlaceholders(resources: object, path = ''): string[] {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string'
      ? (value.match(/{{\w+/g) ?? []).map((placeholder) => `${path}${key} ${placeholder}`)
      : listPlaceholders(value, `${path}${key}.`),
  );
}

afterEach(() => jest.restoreAllMocks());

test('every Greek text uses the placeholders of its English text', () => {
  expect(new Set(listPlaceholders(el))).toEqual(new Set(listPlaceholders(en)));
});

test.each([
  ['en', 1, '1 ship in port'],
  ['en', 2, '2 ships in port'],
  ['el', 1, '1 πλοίο στο λιμάνι'],
  ['el', 0, '0 πλοία στο λιμάνι'],
])('without Intl.PluralRules, as on Hermes, %s pluralises %d', async (lng, count, expectedText) => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  const t = await createInstance().init({ ...i18n.options, lng });

  expect(t('home:explore.shipsInPort', { count })).toBe(expectedText);
});
