import { Component } from 'react';
import { ErrorState } from '../common/ErrorState';
import { Screen } from '../common/Screen';

/** Replaces children with an error screen when one of them throws while rendering, and calls onError(error). */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }

    return (
      <Screen hasTransparentBars leading={null}>
        <ErrorState onRetry={() => this.setState({ hasError: false })} />
      </Screen>
    );
  }
}
