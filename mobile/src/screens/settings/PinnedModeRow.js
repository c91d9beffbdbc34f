import { LinkRow } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';

/** status comes from usePinnedModeStatus(). */
export default function PinnedModeRow({ status, ...rowProps }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  return (
    <LinkRow
      icon="lock-closed"
      tone={status === 'notPinned' ? 'warning' : 'accent'}
      title={translate('settings.pinnedMode.title')}
      subtitle={translate(`settings.pinnedMode.statuses.${status}`)}
      onPress={() => openRoute('PinnedMode')}
      {...rowProps}
    />
  );
}
