import { HttpStatusCode, isAxiosError } from 'axios';

/** True only for the API's own answer. A 404 from a proxy or a Wi-Fi login page proves nothing. */
export function isNotFoundError(error: unknown): boolean {
  return (
    isAxiosError<{ code?: unknown } | null>(error) &&
    error.response?.status === HttpStatusCode.NotFound &&
    error.response.data?.code === 'not_found'
  );
}
