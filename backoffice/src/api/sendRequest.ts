import axios, { type AxiosRequestConfig } from 'axios';

const REQUEST_TIMEOUT_MS = 60_000;
const UPLOAD_TIMEOUT_MS = 300_000;

export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  const timeout = config.data instanceof FormData ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const response = await axios.request<Body>({ ...config, timeout });
  return response.data;
}
