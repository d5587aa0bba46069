import { Component, type ReactNode } from 'react';

import { EmptyState } from './EmptyState';

type Props = { children: ReactNode; onError(error: unknown): void };
type State = { hasError: boolean };

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Your drafts and unsent work are still saved on this phone."
        action={{ label: 'Restart Plenum', onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
