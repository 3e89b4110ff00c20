import { hasErrorCode } from './errors';
import { signOut } from './generated/client';
import { queryClient } from './queryClient';

export async function endSession(): Promise<void> {
  await signOut().catch((error: unknown) => {
    if (!hasErrorCode(error, 'unauthorized')) {
      throw error;
    }
  });
  queryClient.removeQueries();
}
