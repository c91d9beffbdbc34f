import { LinkRow, Row, RowGroup } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { usePin } from '../../context/settings/PinContext';
import { useDeviceSettings } from '../../hooks/settings/useDeviceSettings';
import { useIsHomeApp } from '../../hooks/settings/useIsHomeApp';
import { usePinnedModeStatus } from '../../hooks/settings/usePinnedModeStatus';
import { useConfirmedAction } from '../../hooks/ui/useConfirmedAction';
import HomeAppRow from './HomeAppRow';
import PinnedModeRow from './PinnedModeRow';

export default function ProtectionRows() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { isSenior } = useSession();
  const { hasPin, removePin } = usePin();
  const { pinned } = useDeviceSettings().settings;
  const { status } = usePinnedModeStatus();
  const isHomeApp = useIsHomeApp();

  const [confirmRemoval] = useConfirmedAction(
    {
      title: translate('settings.pin.removeTitle'),
      message: translate('settings.pin.removeMessage'),
      confirmLabel: translate('common.remove'),
      isDestructive: true,
    },
    removePin,
  );

  return (
    <RowGroup title={translate('settings.sections.protection')}>
      <PinnedModeRow status={status} />
      {isHomeApp !== null && <HomeAppRow isHomeApp={isHomeApp} />}
      <LinkRow
        icon="keypad"
        title={translate(hasPin ? 'settings.pin.change' : 'settings.pin.chooseTitle')}
        onPress={() => openRoute('PinChange')}
      />
      {hasPin && !isSenior && !pinned && (
        <Row
          icon="lock-open"
          tone="danger"
          title={translate('settings.pin.remove')}
          onPress={confirmRemoval}
        />
      )}
    </RowGroup>
  );
}
