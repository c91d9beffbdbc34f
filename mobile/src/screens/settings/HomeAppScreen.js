import { Banner, Button, LinkRow, Row, RowGroup, ScaledText, ScreenFrame } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { usePin } from '../../context/settings/PinContext';
import { useIsHomeApp } from '../../hooks/settings/useIsHomeApp';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';

/**
 * The setup checklist opens this screen without the PIN, so each action that leaves the app calls
 * checkPin.
 */
function usePinProtectedAction(action) {
  const { checkPin } = usePin();
  const [runAction] = useAsyncAction(action);
  return async () => (await checkPin()) && runAction();
}

export default function HomeAppScreen() {
  const { translate } = useLocale();
  const { homeApp } = useServices();
  const isHomeApp = useIsHomeApp();
  const requestHomeRole = usePinProtectedAction(homeApp.requestHomeRole);
  const releaseHomeRole = usePinProtectedAction(homeApp.releaseHomeRole);
  const openSystemSettings = usePinProtectedAction(homeApp.openSystemSettings);

  return (
    <ScreenFrame
      title={translate('settings.homeApp.shortTitle')}
      footer={
        isHomeApp === false && (
          <Button
            icon="home"
            label={translate('settings.homeApp.choose')}
            onPress={requestHomeRole}
          />
        )
      }
    >
      {isHomeApp ? (
        <Banner tone="success" message={translate('settings.homeApp.confirmation')} />
      ) : (
        <ScaledText>{translate('settings.homeApp.introduction')}</ScaledText>
      )}
      <RowGroup note={translate('settings.homeApp.screenLockNote')}>
        <LinkRow
          icon="settings"
          title={translate('settings.homeApp.openSystemSettings')}
          onPress={openSystemSettings}
        />
      </RowGroup>
      {isHomeApp && (
        <RowGroup>
          <Row
            icon="arrow-undo"
            tone="danger"
            title={translate('settings.homeApp.release')}
            onPress={releaseHomeRole}
          />
        </RowGroup>
      )}
    </ScreenFrame>
  );
}
