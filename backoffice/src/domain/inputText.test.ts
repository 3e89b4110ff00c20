import { expect, test } from 'vitest';

import { isInsecureUrl, parseDecimal, parseInteger, parseNames } from './inputText';

test.each([
  ['4.3', 4.3],
  ['4,3', 4.3],
  [' -2 ', -2],
  ['', ''],
  ['1e3', '1e3'],
  ['1.234,5', '1.234,5'],
])('parseDecimal reads %j as %j', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each([
  ['2500', 2500],
  ['2.500', 2500],
  ['2,500', 2500],
  ['0', 0],
  ['2.5', '2.5'],
  ['', ''],
])('parseInteger reads %j as %j', (text, expectedValue) => {
  expect(parseInteger(text)).toBe(expectedValue);
});

test('parseNames drops blank names', () => {
  expect(parseNames('Γεράσιμος, Μαρία Ελένη;, ')).toEqual(['Γεράσιμος', 'Μαρία Ελένη']);
});

test.each([
  ['HTTP://example.com/a.jpg', true],
  ['https://example.com/?from=http://example.org', false],
])('isInsecureUrl of %s is %s', (url, expectedResult) => {
  expect(isInsecureUrl(url)).toBe(expectedResult);
});
