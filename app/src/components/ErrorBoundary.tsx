import {Component} from 'react';
import type {ReactNode} from 'react';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = {failed: false};

  static getDerivedStateFromError() {
    return {failed: true};
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    return this.state.failed ? (
      <Screen title="Workout Partner">
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your sessions are safe, also those not yet sent."
          action={{
            label: 'Try again',
            onPress: () => this.setState({failed: false}),
          }}
        />
      </Screen>
    ) : (
      this.props.children
    );
  }
}
