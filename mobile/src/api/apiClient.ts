import { create, type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

export interface RequestOptions extends AxiosRequestConfig {
  apiClient: AxiosInstance;
}

export function createApiClient(apiUrl: string): AxiosInstance {
  return create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}

/** Sends every call of the generated client. */
export function sendRequest<Body>(
  request: AxiosRequestConfig,
  { apiClient, ...options }: RequestOptions,
): Promise<AxiosResponse<Body>> {
  return apiClient.request<Body>({ ...request, ...options });
}
