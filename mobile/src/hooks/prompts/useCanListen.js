import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { usePermission } from '../permissions/usePermission';
import { useDeviceSettings } from '../settings/useDeviceSettings';

/** Returns whether voice commands can run, or null until that is known. It requests nothing. */
export function useCanListen() {
  const { recognition } = useServices();
  const { voiceEnabled } = useDeviceSettings().settings;
  const statuses = [usePermission('microphone').status, usePermission('speechRecognition').status];
  const [isAvailable, setIsAvailable] = useState(null);

  useEffect(() => {
    recognition.isAvailable().then(setIsAvailable);
  }, [recognition]);

  if (!voiceEnabled) return false;
  if (statuses.includes(null)) return null;
  return statuses.every((status) => status === 'granted') && isAvailable;
}
