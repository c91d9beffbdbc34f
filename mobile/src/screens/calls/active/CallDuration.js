import { useEffect, useState } from 'react';
import { useLocale } from '../../../context/LocaleContext';

/** Renders a string inside a text element, so that each tick re-renders nothing else. */
export default function CallDuration({ connectedAtMs }) {
  const { translate, formatTimer } = useLocale();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [connectedAtMs]);

  return connectedAtMs
    ? formatTimer(Math.max(0, nowMs - connectedAtMs))
    : translate('calls.status.connecting');
}
