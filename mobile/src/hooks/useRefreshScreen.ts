import { onlineManager, useQueryClient } from '@tanstack/react-query';

import { discardLaterPages } from '../services/content/pagedQueries';

/** Returns the pull-to-refresh handler, which reloads every resource of the focused screen. */
export function useRefreshScreen(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => {
    // Offline, discarded pages could not be loaded again.
    if (onlineManager.isOnline()) {
      discardLaterPages(queryClient);
    }
    return queryClient.refetchQueries({ type: 'active' });
  };
}
