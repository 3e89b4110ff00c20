import {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { createApiClient } from '../api/apiClient';

type Params = Record<string, unknown>;
type Reply = Pick<AxiosResponse<unknown>, 'status' | 'data' | 'headers'>;
type Handler = (params: Params) => Reply | Promise<Reply>;
type Body = ((params: Params) => unknown) | object | string | null;

interface ResponseOptions {
  /** Defaults to `serverTime`; `null` omits the header. */
  dataUpdatedAt?: string | null;
  /** Defaults to the phone's time at the request. */
  serverTime?: string;
  delayMs?: number;
}

export interface RecordedRequest {
  method: string;
  path: string;
  params: Params;
  body: unknown;
  /** Set once the request is answered. */
  status?: number;
}

export interface FakeApi {
  apiClient: AxiosInstance;
  requests: RecordedRequest[];
  respond(path: string, body: Body, options?: ResponseOptions): void;
  /** Answers with the API's error for `status`, or without one drops the connection. */
  fail(path: string, status?: number): void;
  /** Drops the connection on every path, until `respond` is called for it. */
  failAll(): void;
  /** Never answers. */
  hang(path: string): void;
  countRequests(path: string): number;
}

const NULLABLE_PATHS = ['/daily', '/weather', '/radio/now', '/radio/station'];
const RECORD_PATH = /^\/(articles|events|quakes)\/[^/]+$/;

function createBodyHandler(body: Body, options: ResponseOptions = {}): Handler {
  return async (params) => {
    const { serverTime = new Date().toISOString(), dataUpdatedAt = serverTime, delayMs } = options;
    const value: unknown = typeof body === 'function' ? body(params) : body;
    const data = typeof value === 'string' ? value : JSON.stringify(value);
    const checksum = [...data].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) | 0, 0);
    const headers = {
      etag: `"${checksum}"`,
      date: new Date(serverTime).toUTCString(),
      ...(dataUpdatedAt && { 'x-data-updated-at': dataUpdatedAt }),
    };
    if (delayMs) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    return { status: 200, data, headers };
  };
}

function createErrorHandler(status?: number): Handler {
  if (status === undefined) {
    return () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
  }
  const code = status === 404 ? 'not_found' : 'internal_error';
  return () => ({ status, data: { code, detail: `status=${status}` }, headers: {} });
}

function createEmptyServerHandler(path: string): Handler {
  return RECORD_PATH.test(path)
    ? createErrorHandler(404)
    : createBodyHandler(NULLABLE_PATHS.includes(path) ? null : []);
}

/** An API behind the real axios client. A path without a body answers like an empty server. */
export function createFakeApi(bodiesByPath: Record<string, Body> = {}): FakeApi {
  const requests: RecordedRequest[] = [];
  const handlers = new Map(
    Object.entries(bodiesByPath).map(([path, body]) => [path, createBodyHandler(body)]),
  );
  let createDefaultHandler = createEmptyServerHandler;

  async function answerRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const { url: path = '', method = 'get', params = {}, data } = config;
    const body: unknown = typeof data === 'string' ? JSON.parse(data) : data;
    const request: RecordedRequest = { method: method.toUpperCase(), path, params, body };
    requests.push(request);

    const reply = await (handlers.get(path) ?? createDefaultHandler(path))(params);
    const isUnchanged =
      reply.status === 200 && config.headers['If-None-Match'] === reply.headers.etag;
    const response = {
      ...reply,
      ...(isUnchanged && { status: 304, data: '' }),
      config,
      statusText: '',
    };
    request.status = response.status;
    if (!config.validateStatus?.(response.status)) {
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  }

  const apiClient = createApiClient('https://api.example.com');
  apiClient.defaults.adapter = answerRequest;

  return {
    apiClient,
    requests,
    respond: (path, body, options) => handlers.set(path, createBodyHandler(body, options)),
    fail: (path, status) => handlers.set(path, createErrorHandler(status)),
    failAll() {
      handlers.clear();
      createDefaultHandler = () => createErrorHandler();
    },
    hang: (path) => handlers.set(path, () => new Promise(() => {})),
    countRequests: (path) => requests.filter((request) => request.path === path).length,
  };
}
