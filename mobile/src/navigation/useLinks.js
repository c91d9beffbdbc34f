import { addEventListener, getLinkingURL } from 'expo-linking';
import { useEffect, useMemo, useState } from 'react';
import { useLocale } from '../context/LocaleContext';
import { useSession } from '../context/SessionContext';
import { useSnackbar } from '../context/SnackbarContext';
import { useAccessStatus } from '../hooks/account/useAccessStatus';
import { matchLink } from '../utils/links';
import { selectRoutes } from './routes';

/** Holds the URL that opened the app, or that arrived later, until clearUrl() is called. */
export function usePendingLink() {
  const [url, setUrl] = useState(getLinkingURL);

  useEffect(() => {
    const subscription = addEventListener('url', (event) => setUrl(event.url));
    return () => subscription.remove();
  }, []);

  return useMemo(() => ({ url, clearUrl: () => setUrl(null) }), [url]);
}

/** Opens the route whose `link` matches. A link for a later session status stays pending. */
export function useLinkRouting({ pendingLink: { url, clearUrl }, isReady, openRoute }) {
  const { isSenior } = useSession();
  const status = useAccessStatus();
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();

  useEffect(() => {
    if (!isReady || !url) return;
    const target = matchLink(url, selectRoutes(status));
    if (!target && status !== 'signedIn') return;

    clearUrl();
    if (target) {
      openRoute(target.name, target.params);
    } else if (!isSenior && matchLink(url, selectRoutes('signedOut'))) {
      showSnackbar({ tone: 'info', message: translate('common.linkNeedsSignedOutDevice') });
    }
  }, [isReady, url, clearUrl, status, isSenior, openRoute, showSnackbar, translate]);
}
