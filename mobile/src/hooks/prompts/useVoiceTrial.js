import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useActivity } from '../../context/ActivityContext';
import { useIsSuspended } from '../narration/useIsSuspended';
import { useTimeout } from '../ui/useTimeout';

export const TRIAL_TIMEOUT_MS = 10_000;

/**
 * Listens for one spoken answer with voice, the result of useRecognition, and records whether that
 * worked. `phase` is idle, starting, listening, heard, silent, failed or denied.
 */
export function useVoiceTrial({ status, startListening, recordResult, requestPermissions }) {
  const [phase, setPhase] = useState('idle');
  const isFocused = useIsFocused();
  const isSuspended = useIsSuspended('prompt');
  const isRunning = phase === 'starting' || phase === 'listening';
  if (isRunning && (isSuspended || !isFocused || status !== 'ready')) setPhase('idle');

  function finishTrial(lastPhase) {
    setPhase(lastPhase);
    // `silent` can mean that the user did not speak, so it is not recorded as a failure.
    if (lastPhase !== 'silent') recordResult(lastPhase === 'heard');
  }

  useActivity('prompt', isRunning);
  useTimeout(
    () => finishTrial(phase === 'listening' ? 'silent' : 'failed'),
    isRunning ? TRIAL_TIMEOUT_MS : null,
  );
  const handleFinish = useEffectEvent(finishTrial);

  useEffect(() => {
    if (!isRunning) return undefined;
    return startListening({
      vocabulary: 'yesNo',
      onStart: () => setPhase('listening'),
      onAnswer: () => handleFinish('heard'),
      onFailure: () => handleFinish('failed'),
    });
  }, [isRunning, startListening]);

  return {
    phase,
    isRunning,
    startTrial: async () => setPhase((await requestPermissions()) ? 'starting' : 'denied'),
    cancelTrial: () => setPhase('idle'),
  };
}
