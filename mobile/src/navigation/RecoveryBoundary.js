import { Component } from 'react';
import { EmptyState, ScreenBackground } from '../components';
import { useLocale } from '../context/LocaleContext';
import { computeRetryDelayMs, MAX_RETRY_DELAY_MS } from '../utils/taskScheduling';

const BACKOFF_RESET_MS = 2 * MAX_RETRY_DELAY_MS;

function RecoveryView() {
  const { translate } = useLocale();
  return (
    <ScreenBackground>
      <EmptyState icon="home" title={translate('common.recovering')} />
    </ScreenBackground>
  );
}

/**
 * Catches a render error, then remounts children, which start again at Home. Repeated errors
 * back off, so that a Home that cannot render is retried as new data arrives.
 */
export default class RecoveryBoundary extends Component {
  state = { hasError: false };
  failureCount = 0;
  lastFailureTimeMs = 0;

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    if (Date.now() - this.lastFailureTimeMs > BACKOFF_RESET_MS) this.failureCount = 0;
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(
      () => this.setState({ hasError: false }),
      computeRetryDelayMs(this.failureCount),
    );
    this.failureCount += 1;
    this.lastFailureTimeMs = Date.now();
    this.props.onError();
  }

  componentWillUnmount() {
    clearTimeout(this.timeoutId);
  }

  render() {
    return this.state.hasError ? <RecoveryView /> : this.props.children;
  }
}
