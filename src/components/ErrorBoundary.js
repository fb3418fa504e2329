import { Component } from 'react';

/** Calls `onError` and shows `fallback` when a screen throws. React has no hook for this. */
export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    const { fallback: Fallback, children } = this.props;
    const { error } = this.state;
    return error ? (
      <Fallback error={error} onRetry={() => this.setState({ error: null })} />
    ) : (
      children
    );
  }
}
