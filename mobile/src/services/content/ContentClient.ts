import { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { createContext, use } from 'react';

import { SECOND_MS } from '../../domain/duration';
import { createResponseCache, type ResponseCache } from '../storage/responseCache';

/** The three places that content comes from: the server, memory and the device's storage. */
export interface ContentClient {
  apiClient: AxiosInstance;
  queryClient: QueryClient;
  cache: ResponseCache;
}

export function createContentClient(apiClient: AxiosInstance): ContentClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND_MS,
        // Search covers every page loaded since launch.
        gcTime: Infinity,
        // Offline, a request must fail and offer Retry. By default it would wait behind a skeleton.
        networkMode: 'always',
        // Automatic retries would triple the timeout, and the load on a struggling server.
        retry: false,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
    },
  });
  return { apiClient, queryClient, cache: createResponseCache() };
}

export const ContentClientContext = createContext<ContentClient | null>(null);

export function useContentClient(): ContentClient {
  const client = use(ContentClientContext);
  if (!client) {
    throw new Error('useContentClient was called outside ContentProvider');
  }
  return client;
}
