import { Component } from 'react';
import { computeRetryDelayMs, MAX_RETRY_DELAY_MS } from '../../utils/taskScheduling';

const BACKOFF_RESET_MS = 2 * MAX_RETRY_DELAY_MS;

/**
 * Catches a render error, calls onError(error), shows fallback, then remounts children. Repeated
 * errors back off, so that children that cannot render are retried as new data arrives.
 */
export default class RecoveryBoundary extends Component {
  state = { hasError: false };
  failureCount = 0;
  lastFailureTimeMs = 0;

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    if (Date.now() - this.lastFailureTimeMs > BACKOFF_RESET_MS) this.failureCount = 0;
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(
      () => this.setState({ hasError: false }),
      computeRetryDelayMs(this.failureCount),
    );
    this.failureCount += 1;
    this.lastFailureTimeMs = Date.now();
    this.props.onError?.(error);
  }

  componentWillUnmount() {
    clearTimeout(this.timeoutId);
  }

  render() {
    return this.state.hasError ? this.props.fallback : this.props.children;
  }
}
