import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from './errors';

export const ACCOUNT_QUERY_KEY = 'account';

/** The account query then fails with the same 401, which opens the sign-in dialog. */
function recheckSession(error: unknown): void {
  if (hasErrorCode(error, 'unauthorized')) {
    void queryClient.invalidateQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
  }
}

export const queryClient: QueryClient = new QueryClient({
  // Without 'always', an alert confirmed while offline would be sent whenever the network returns.
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError: (error, query) => {
      if (query.queryKey[0] !== ACCOUNT_QUERY_KEY) {
        recheckSession(error);
      }
    },
  }),
  mutationCache: new MutationCache({ onError: recheckSession }),
});

/** A write can change any page's data, and only the queries on screen are fetched again. */
export function refreshQueries(): Promise<void> {
  return queryClient.invalidateQueries();
}
