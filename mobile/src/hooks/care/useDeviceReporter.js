import { useEffect, useEffectEvent, useRef } from 'react';
import { useDataRuntime } from '../../context/SessionContext';
import { startDeviceReporter } from '../../sync/deviceReporter';
import { useIsNewestStoryDownloaded } from '../stories/useIsNewestStoryDownloaded';

/** Runs the device reporter while the caller is mounted. */
export function useDeviceReporter() {
  const runtime = useDataRuntime();
  const isNewestStoryDownloaded = useIsNewestStoryDownloaded();
  const getIsDownloaded = useEffectEvent(() => isNewestStoryDownloaded);
  const requestReportRef = useRef(null);

  useEffect(() => {
    const controller = new AbortController();
    const context = { ...runtime, signal: controller.signal };
    requestReportRef.current = startDeviceReporter(context, () => getIsDownloaded());
    return () => controller.abort();
  }, [runtime]);

  useEffect(() => {
    requestReportRef.current();
  }, [isNewestStoryDownloaded]);
}
