import { HttpStatusCode, isAxiosError } from 'axios';

const OVERLOAD_STATUSES: number[] = [
  HttpStatusCode.TooManyRequests,
  HttpStatusCode.BadGateway,
  HttpStatusCode.ServiceUnavailable,
  HttpStatusCode.GatewayTimeout,
];

/** True if the next request would probably fail too: no response came, or the server is busy. */
export function isOverloadError(error: unknown): boolean {
  return (
    isAxiosError(error) && (!error.response || OVERLOAD_STATUSES.includes(error.response.status))
  );
}

/** True only for the API's own answer. A 404 from a proxy or a Wi-Fi login page proves nothing. */
export function isNotFoundError(error: unknown): boolean {
  return (
    isAxiosError<{ code?: unknown } | null>(error) &&
    error.response?.status === HttpStatusCode.NotFound &&
    error.response.data?.code === 'not_found'
  );
}
