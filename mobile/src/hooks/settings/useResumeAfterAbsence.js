import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls onResume when the app becomes active after at least minAbsenceMs in the background. */
export function useResumeAfterAbsence(minAbsenceMs, onResume) {
  const handleResume = useEffectEvent(onResume);

  useEffect(() => {
    let backgroundStartMs = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') backgroundStartMs = Date.now();
      if (appState !== 'active' || backgroundStartMs === null) return;
      if (Date.now() - backgroundStartMs >= minAbsenceMs) handleResume();
      backgroundStartMs = null;
    });
    return () => subscription.remove();
  }, [minAbsenceMs]);
}
