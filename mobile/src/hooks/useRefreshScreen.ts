import { useQueryClient } from '@tanstack/react-query';

/** Returns a function that reloads every resource of the focused screen. */
export function useRefreshScreen(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active' });
}
