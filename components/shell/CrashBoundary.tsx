/** Catches a render error and offers a way back. The store and saving live above it, so the plan stays intact. */
import { Component, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

interface CrashBoundaryProps {
  children: ReactNode;
}

interface CrashBoundaryState {
  cause: string | null;
}

export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  state: CrashBoundaryState = { cause: null };

  static getDerivedStateFromError(error: unknown): CrashBoundaryState {
    return { cause: error instanceof Error ? error.message : String(error) };
  }

  render(): ReactNode {
    const { cause } = this.state;
    if (cause === null) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="warning-outline"
          title="This screen couldn't be shown"
          message={`Your plans are safe. The cause: ${cause.slice(0, 200)}`}
        >
          <Button label="Back to plans" onPress={() => this.setState({ cause: null })} />
        </EmptyState>
      </Screen>
    );
  }
}
