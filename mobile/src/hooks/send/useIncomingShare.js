import { useEffect, useEffectEvent } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { logWarning } from '../../utils/logWarning';
import { useFileImport } from './useFileImport';

/**
 * Calls onShare({text, mediaItems}) for each share from another app, also for one that launched the
 * app or arrived before sign-in. The senior's device sends nothing, so it discards them.
 */
export function useIncomingShare(onShare) {
  const { incomingShares } = useServices();
  const { isSenior } = useSession();
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const importFiles = useFileImport();

  const receiveShare = useEffectEvent(async () => {
    try {
      const share = isSenior ? null : await incomingShares.readShare();
      if (share) onShare({ text: share.text, mediaItems: await importFiles(share.files) });
    } catch (error) {
      logWarning('Reading the incoming share failed', error);
      showSnackbar({ tone: 'danger', message: translate('send.shareFailed') });
    }
    incomingShares.clearShare();
  });

  useEffect(() => {
    // A launch can report its share twice. The second read waits, and finds it cleared.
    let pendingRead = receiveShare();
    return incomingShares.subscribe(() => {
      pendingRead = pendingRead.then(() => receiveShare());
    });
  }, [incomingShares]);
}
