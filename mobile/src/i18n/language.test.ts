import { resolveLanguage } from './language';

test('resolveLanguage picks the first supported language', () => {
  expect(resolveLanguage(['de', 'el', 'en'])).toBe('el');
});

test('resolveLanguage falls back to English', () => {
  expect(resolveLanguage(['de', null])).toBe('en');
});
