import { isAxiosError } from 'axios';

import type { ErrorResponse } from './generated/client';

/** Returns undefined unless the server itself answered; a proxy's error page has no `code`. */
export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  const body = isAxiosError<ErrorResponse | undefined>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return getErrorResponse(error)?.code === code;
}
