import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

type ErrorBoundaryState = { hasError: boolean };

/** Replaces a tree that failed to render. The open account lives outside React and is unaffected. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen cause="render" onRetry={() => this.setState({ hasError: false })} />;
  }
}
