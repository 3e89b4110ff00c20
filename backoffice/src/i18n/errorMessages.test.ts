import { AxiosError } from 'axios';
import i18next from 'i18next';
import { expect, test } from 'vitest';

import { createBeachRankRecordBody } from '../api/generated/requestSchemas';
import { en } from './en';
import { convertIssue, describeError, describeFieldError } from './errorMessages';

await i18next.init({ lng: 'en', resources: { en: { translation: en } } });

function buildRequestError(data: unknown) {
  return Object.assign(new AxiosError(), { response: { data } });
}

test.each([
  ['name', '', 'Fill this in.'],
  ['rank', '', 'Fill this in.'],
  ['rank', 0, 'Enter 1 or more.'],
  ['rank', 'first', en.fieldErrors.number_format],
  ['lat', 91, 'Enter 90 or less.'],
  ['lat', 'north', en.fieldErrors.number_format],
  ['photoUrl', 'example.com', en.fieldErrors.url_scheme],
  ['description', 'a'.repeat(20_001), 'Use at most 20,000 characters.'],
] as const)(
  'an invalid %s is worded for the editor (case %#)',
  (fieldName, value, expectedMessage) => {
    const { error } = createBeachRankRecordBody.shape[fieldName].safeParse(value, {
      error: (issue) => describeFieldError(convertIssue(issue)),
    });

    expect(error?.issues[0].message).toBe(expectedMessage);
  },
);

test.each([
  [60, '1 minute.'],
  [61, '2 minutes.'],
])('a wait of %i s is rounded up to %s', (retryAfterSeconds, expectedText) => {
  const error = buildRequestError({ code: 'too_many_attempts', values: { retryAfterSeconds } });

  expect(describeError(error)).toContain(expectedText);
});

test('an unknown source option is named', () => {
  const message = describeFieldError({ code: 'unknown_option', values: { optionName: 'mount' } });

  expect(message).toBe('This format has no option “mount”.');
});

test('an unknown error code gets the general message', () => {
  expect(describeError(buildRequestError({ code: 'new_code' }))).toBe(en.errors.unknown);
});

test('a proxy’s error page is reported as a network error', () => {
  expect(describeError(buildRequestError('<h1>Bad Gateway</h1>'))).toBe(en.errors.network);
});
