import { createContext, use } from 'react';

import type { Account } from '@/application/account/Account';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in account in AccountContext');
  return account;
}
