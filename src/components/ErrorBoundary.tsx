import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { RefreshCwIcon } from './icons';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that threw while rendering with a recovery screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          title="Something went wrong"
          description="Tejun could not show this screen. Your current game and your records are kept."
        >
          <Button
            label="Back to the editor"
            variant="primary"
            icon={RefreshCwIcon}
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
