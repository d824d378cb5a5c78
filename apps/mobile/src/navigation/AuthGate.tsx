import { dismissAllToasts } from '@airmark/ui';
import { useEffect, type ReactElement } from 'react';

import { AccountContext } from '@/hooks/useAccount';
import { useAuth, useAuthState } from '@/hooks/useAuth';
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen';

import { RootNavigator } from './RootNavigator';

/** Shows the screens of the auth state. The key discards all screen state with its account. */
export function AuthGate(): ReactElement | null {
  const auth = useAuth();
  const state = useAuthState();

  // A toast can name an athlete or undo a write, so none may outlive its account.
  useEffect(
    () =>
      auth.store.subscribe(({ status }) => {
        if (status === 'signedOut') dismissAllToasts();
      }),
    [auth],
  );

  switch (state.status) {
    case 'starting':
      return null;
    case 'signedOut':
      return <RootNavigator isSignedIn={false} />;
    case 'openFailed':
      return <RecoveryScreen cause={state.cause} onRetry={auth.start} onSignOut={auth.signOut} />;
    case 'signedIn':
      return (
        <AccountContext key={state.account.user.id} value={state.account}>
          <RootNavigator isSignedIn />
        </AccountContext>
      );
  }
}
