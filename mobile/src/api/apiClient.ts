import { create, type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

export interface RequestOptions extends AxiosRequestConfig {
  apiClient: AxiosInstance;
}

export function createApiClient(apiUrl: string): AxiosInstance {
  return create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}

/** Sends every call of the generated client, which declares `options` as optional. */
export function sendRequest<Body>(
  request: AxiosRequestConfig,
  options?: RequestOptions,
): Promise<AxiosResponse<Body>> {
  if (!options) {
    throw new Error(`options.apiClient is required (url=${request.url})`);
  }
  const { apiClient, ...config } = options;
  return apiClient.request<Body>({ ...request, ...config });
}
