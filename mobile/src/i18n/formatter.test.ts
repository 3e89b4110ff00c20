import { createFormatter } from './formatter';

const NOW = '2027-06-29T07:14:00Z';
const english = createFormatter('en');
const greek = createFormatter('el');

test.each([
  ['2027-06-29T07:20:00Z', 'Just now', 'Μόλις τώρα'],
  ['2027-06-29T07:13:01Z', 'Just now', 'Μόλις τώρα'],
  ['2027-06-29T07:13:00Z', '1 min ago', 'πριν 1 λεπτό'],
  ['2027-06-29T06:14:01Z', '59 min ago', 'πριν 59 λεπτά'],
  ['2027-06-29T06:14:00Z', '1 h ago', 'πριν 1 ώρα'],
  ['2027-06-28T07:14:01Z', '23 h ago', 'πριν 23 ώρες'],
  ['2027-06-28T07:14:00Z', 'Yesterday', 'Χθες'],
  ['2027-06-27T07:14:00Z', '27 Jun', '27 Ιουν'],
  ['2026-06-27T07:14:00Z', '27 Jun 2026', '27 Ιουν 2026'],
])('formatRelativeTime formats %s as "%s"', (instant, expectedEnglish, expectedGreek) => {
  expect(english.formatRelativeTime(instant, NOW)).toBe(expectedEnglish);
  expect(greek.formatRelativeTime(instant, NOW)).toBe(expectedGreek);
});

test.each([
  ['2027-06-29T06:56:00Z', '18 min'],
  ['2027-06-23T07:14:00Z', 'Wed'],
  ['2027-06-22T20:00:00Z', '22 Jun'],
])('formatAge formats %s as "%s"', (instant, expectedText) => {
  expect(english.formatAge(instant, NOW)).toBe(expectedText);
});

test('formatDayAndTime takes the day from the island calendar', () => {
  expect(english.formatDayAndTime('2027-06-29T21:30:00Z', NOW)).toBe('Tomorrow, 00:30');
});

test('formatDate declines the Greek month', () => {
  expect(greek.formatDate('2027-06-29', 'full')).toBe('Τρίτη, 29 Ιουνίου');
});

test.each([
  [10, '1 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('formatDuration formats %d s as "%s"', (totalSeconds, expectedText) => {
  expect(english.formatDuration(totalSeconds)).toBe(expectedText);
});

test('formatNumber uses the separators of the language', () => {
  expect(english.formatNumber(11240.5, 1)).toBe('11,240.5');
  expect(greek.formatNumber(11240.5, 1)).toBe('11.240,5');
});
