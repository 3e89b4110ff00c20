import { createContext, use } from 'react';

import type { StaffMember } from '../api/generated/client';

export const AccountContext = createContext<StaffMember | null>(null);

export function useAccount(): StaffMember {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useAccount was called outside SessionGate');
  }
  return account;
}
