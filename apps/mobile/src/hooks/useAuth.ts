import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Account } from '@/application/account/Account';
import type { AuthController } from '@/application/auth/authController';
import type { AuthState } from '@/stores/authStore';

export const AuthContext = createContext<AuthController | null>(null);

export function useAuth(): AuthController {
  const auth = use(AuthContext);
  if (!auth) throw new Error('useAuth requires an AuthContext provider');
  return auth;
}

export function useAuthState(): AuthState<Account> {
  return useStore(useAuth().store);
}
