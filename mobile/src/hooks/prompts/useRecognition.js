import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { listenForAnswer } from '../../utils/prompts/answerListener';
import { usePermission } from '../permissions/usePermission';
import { useDeviceSettings } from '../settings/useDeviceSettings';
import { usePersistedState } from '../sync/usePersistedState';
import { useSyncStatus } from '../sync/useSyncStatus';

/** Read again on a return to the app, because a model can be installed outside it. */
function useRecognitionSupport(language) {
  const { recognition } = useServices();
  const { data: support, refetch } = useQuery({
    queryKey: ['recognitionSupport', language],
    queryFn: () => recognition.getSupport(language),
    networkMode: 'always',
    gcTime: 0,
    meta: { isEphemeral: true },
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => refetch());
    return () => subscription.remove();
  }, [refetch]);

  async function downloadModel() {
    await recognition.downloadModel(language);
    await refetch();
  }

  return { support, downloadModel };
}

function selectStatus({ support, permissionStatuses, settings, isOnline }) {
  if (!settings.voiceEnabled) return 'off';
  if (!support || permissionStatuses.includes(null)) return 'loading';
  if (!support.isOnDevice && !(settings.allowsServerRecognition && support.hasServer)) {
    return 'noModel';
  }
  if (permissionStatuses.some((status) => status !== 'granted')) return 'noPermission';
  return support.isOnDevice || isOnline ? 'ready' : 'offline';
}

/**
 * Speech recognition in the user's language. It requests nothing by itself.
 *
 * - `status` is ready, loading, off, noModel, noPermission or offline.
 * - `hasWorked` is the last result given to recordResult for this language and consent, or null.
 * - `startListening(options)` is listenForAnswer, with the language and the consent filled in.
 */
export function useRecognition() {
  const { recognition } = useServices();
  const { language } = useLocale();
  const { settings } = useDeviceSettings();
  const { isOnline } = useSyncStatus();
  const { support, downloadModel } = useRecognitionSupport(language);
  const permissions = [usePermission('microphone'), usePermission('speechRecognition')];
  const permissionStatuses = permissions.map(({ status }) => status);
  const allowsServer = settings.allowsServerRecognition;
  const [hasWorked, recordResult] = usePersistedState(
    `hasRecognitionWorked:${language}:${allowsServer ? 'server' : 'device'}`,
    null,
  );

  /** Resolves with whether every one of permissions is granted. */
  async function requestPermissions() {
    for (const { requestPermission } of permissions) {
      if ((await requestPermission()) !== 'granted') return false;
    }
    return true;
  }

  const startListening = useCallback(
    (options) => listenForAnswer(recognition, { language, allowsServer, ...options }),
    [recognition, language, allowsServer],
  );

  return {
    status: selectStatus({ support, permissionStatuses, settings, isOnline }),
    support,
    hasWorked,
    recordResult,
    requestPermissions,
    downloadModel,
    startListening,
  };
}
