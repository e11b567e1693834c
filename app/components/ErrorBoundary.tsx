import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { StandaloneScreen } from './screen/StandaloneScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a crashed navigator with a way back. The session, and so sync, lives above it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <StandaloneScreen>
        <EmptyState
          icon="alert-outline"
          tone="danger"
          title="Something went wrong"
          message="Everything that you had saved or scanned is safe."
        >
          <Button label="Back to Vitrine" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </StandaloneScreen>
    );
  }
}
