import { useLinkTo } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { alertsEndpoint } from '../api/endpoints';
import { useServices } from '../services/Services';
import { postponePrefetch } from '../store/prefetchStore';

/** Refreshes Recent alerts when a notification arrives, and opens a tapped one. Mount it once. */
export function useNotificationHandlers(): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const linkTo = useLinkTo();

  useEffect(
    () =>
      pushGateway.onReceive(
        () => void queryClient.invalidateQueries({ queryKey: alertsEndpoint.key }),
      ),
    [pushGateway, queryClient],
  );

  useEffect(
    () =>
      pushGateway.onOpen(({ path }) => {
        // The target screen must not reuse a response from before the announced change.
        void queryClient.invalidateQueries({ refetchType: 'none' });
        postponePrefetch();
        linkTo(path);
      }),
    [pushGateway, queryClient, linkTo],
  );
}
