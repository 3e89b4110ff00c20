import { isAxiosError } from 'axios';
import { t } from 'i18next';
import type { core } from 'zod';

import { getErrorResponse } from '../api/errors';
import type { FieldError } from '../api/generated/client';
import { INCOMPLETE_WALL_TIME } from '../domain/islandTime';
import { errors, fieldErrors } from './en/errors';
import { formatDateTime } from './format';

function isKeyOf<Messages extends object>(
  messages: Messages,
  key: PropertyKey,
): key is keyof Messages {
  return Object.hasOwn(messages, key);
}

/** Words a failed request for the user. */
export function describeError(error: unknown): string {
  const response = getErrorResponse(error);
  if (!response) {
    return t(isAxiosError(error) ? 'errors.network' : 'errors.unknown');
  }
  const { code, values } = response;
  if (code === 'too_many_attempts') {
    return t('errors.too_many_attempts', {
      count: Math.ceil(Number(values?.retryAfterSeconds) / 60),
    });
  }
  if (code === 'stale_version' && values?.changedAt && values.changedBy) {
    return t('errors.staleVersionBy', {
      author: values.changedBy,
      time: formatDateTime(String(values.changedAt)),
    });
  }
  return t(`errors.${isKeyOf(errors, code) ? code : 'unknown'}`, { replace: values ?? {} });
}

export function describeFieldError({ code, values }: Pick<FieldError, 'code' | 'values'>): string {
  // The server strips a text before it counts the characters, so this is a field of only spaces.
  if (code === 'string_too_short' && values?.minLength === 1) {
    return t('fieldErrors.missing');
  }
  return t(`fieldErrors.${isKeyOf(fieldErrors, code) ? code : 'invalid'}`, {
    replace: values ?? {},
  });
}

function getFormatErrorCode({ format, pattern }: core.$ZodIssueInvalidStringFormat): string {
  return pattern?.includes('https?') ? 'url_scheme' : `${format}_format`;
}

/** Gives a zod issue the server's code for the same fault, so that both are worded alike. */
export function convertIssue(issue: core.$ZodRawIssue): Pick<FieldError, 'code' | 'values'> {
  if ((issue.input ?? '') === '') {
    return { code: 'missing' };
  }
  if (issue.input === INCOMPLETE_WALL_TIME && issue.format === 'datetime') {
    return { code: 'datetime_incomplete' };
  }
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'string') {
        return { code: 'string_too_short', values: { minLength: Number(issue.minimum) } };
      }
      return issue.inclusive
        ? { code: 'greater_than_equal', values: { ge: Number(issue.minimum) } }
        : { code: 'greater_than', values: { gt: Number(issue.minimum) } };
    case 'too_big':
      if (issue.origin === 'number') {
        return { code: 'less_than_equal', values: { le: Number(issue.maximum) } };
      }
      return {
        code: issue.origin === 'string' ? 'string_too_long' : 'too_long',
        values: { maxLength: Number(issue.maximum) },
      };
    case 'custom':
      return { code: issue.params?.code };
    case 'invalid_union':
      // Only text in a nullable number fails every member of a union.
      return { code: 'number_format' };
    case 'invalid_format':
      return { code: getFormatErrorCode(issue as core.$ZodIssueInvalidStringFormat) };
    default:
      return { code: issue.expected === 'number' ? 'number_format' : 'invalid' };
  }
}
