import { useEffect, useEffectEvent, useRef } from 'react';
import { useDataRuntime } from '../../context/SessionContext';
import { startDeviceReporter } from '../../sync/deviceReporter';
import { summarizeVoice } from '../../utils/prompts/voiceSummary';
import { useRecognition } from '../prompts/useRecognition';
import { useIsNewestStoryDownloaded } from '../stories/useIsNewestStoryDownloaded';
import { useLastTouchTime } from './useLastTouchTime';

const SPOKEN_ANSWERS_STATES = { working: 'working', untried: 'untried', notWorking: 'not_working' };

function useSpokenAnswersState() {
  const recognition = useRecognition();
  return recognition.status === 'off' ? 'off' : SPOKEN_ANSWERS_STATES[summarizeVoice(recognition)];
}

/** Runs the device reporter while the caller is mounted. */
export function useDeviceReporter() {
  const runtime = useDataRuntime();
  const isNewestStoryDownloaded = useIsNewestStoryDownloaded();
  const spokenAnswers = useSpokenAnswersState();
  const lastTouchAt = useLastTouchTime();
  const getAppState = useEffectEvent(() => ({
    isNewestStoryDownloaded,
    spokenAnswers,
    lastTouchAt,
  }));
  const requestReportRef = useRef(null);

  useEffect(() => {
    const controller = new AbortController();
    const context = { ...runtime, signal: controller.signal };
    requestReportRef.current = startDeviceReporter(context, () => getAppState());
    return () => controller.abort();
  }, [runtime]);

  useEffect(() => {
    requestReportRef.current();
  }, [isNewestStoryDownloaded, spokenAnswers, lastTouchAt]);
}
