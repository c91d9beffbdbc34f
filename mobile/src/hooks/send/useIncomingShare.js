import { useEffect, useEffectEvent } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { logWarning } from '../../utils/logWarning';
import { useFileImport } from './useFileImport';

function mergeShares(shares) {
  const texts = shares.map(({ text }) => text).filter(Boolean);
  return { text: texts.join('\n'), mediaItems: shares.flatMap(({ mediaItems }) => mediaItems) };
}

/**
 * Calls onShare({text, mediaItems}) for each share from another app, also for one that launched the
 * app or arrived before sign-in. The senior's device sends nothing, so it discards them.
 * Shares that overlap are merged into one call.
 */
export function useIncomingShare(onShare) {
  const { incomingShares } = useServices();
  const { isSenior } = useSession();
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const importFiles = useFileImport();

  async function importStoredShare() {
    try {
      const share = isSenior ? null : await incomingShares.readShare();
      return share && { text: share.text, mediaItems: await importFiles(share.files) };
    } catch (error) {
      logWarning('Reading the incoming share failed', error);
      showSnackbar({ tone: 'danger', message: translate('send.shareFailed') });
      return null;
    }
  }

  const receiveShare = useEffectEvent(async () => {
    const shares = [];
    let shareKey;
    // A share that arrives during an import replaces the stored one, so it is read before clearShare.
    do {
      shareKey = incomingShares.getShareKey();
      const share = await importStoredShare();
      if (share) shares.push(share);
    } while (incomingShares.getShareKey() !== shareKey);
    incomingShares.clearShare();
    if (shares.length > 0) onShare(mergeShares(shares));
  });

  useEffect(() => {
    // A launch can report its share twice. The second read waits, and finds it cleared.
    let pendingRead = receiveShare();
    return incomingShares.subscribe(() => {
      pendingRead = pendingRead.then(() => receiveShare());
    });
  }, [incomingShares]);
}
