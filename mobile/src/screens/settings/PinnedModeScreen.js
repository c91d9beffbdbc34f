import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Row, RowGroup, ScaledText, ScreenFrame, SwitchRow } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { usePin } from '../../context/settings/PinContext';
import { useDeviceSettings } from '../../hooks/settings/useDeviceSettings';
import { usePinnedModeStatus } from '../../hooks/settings/usePinnedModeStatus';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import { radius, sizes } from '../../theme';
import PinCreation from './pin/PinCreation';

const STEP_NAMES = ['enable', 'start', 'secure'];
const BANNER_TONES = { pinned: 'success', notPinned: 'warning', systemOnly: 'accent' };

function StepNumber({ number }) {
  const palette = usePalette();
  return (
    <View style={[styles.stepNumber, { backgroundColor: palette.accentBackground }]}>
      <ScaledText weight="bold" color="accentText" maxScale={1.3}>
        {number}
      </ScaledText>
    </View>
  );
}

export default function PinnedModeScreen() {
  const { translate } = useLocale();
  const { pinning } = useServices();
  const { hasPin, checkPin } = usePin();
  const { settings, updateSettings } = useDeviceSettings();
  const { mechanism, status } = usePinnedModeStatus();
  const [isChoosingPin, setIsChoosingPin] = useState(false);
  const [startPinning] = useAsyncAction(pinning.startPinning);
  const canStartPinning = status === 'notPinned' && mechanism === 'screenPinning';

  function setPinned(pinned) {
    setIsChoosingPin(false);
    updateSettings({ pinned });
  }

  async function switchPinned(pinned) {
    if (pinned && !hasPin) setIsChoosingPin(true);
    // The setup checklist opens this screen without the PIN.
    else if (pinned || (await checkPin())) setPinned(pinned);
  }

  if (isChoosingPin) return <PinCreation onSaved={() => setPinned(true)} />;
  return (
    <ScreenFrame title={translate('settings.pinnedMode.title')}>
      <RowGroup>
        <SwitchRow
          title={translate('settings.pinnedMode.switch')}
          subtitle={translate('settings.pinnedMode.description')}
          value={settings.pinned}
          onChange={switchPinned}
        />
      </RowGroup>
      {mechanism && status !== 'off' && (
        <Banner
          tone={BANNER_TONES[status]}
          message={translate(`settings.pinnedMode.${mechanism}.${status}`)}
          action={
            canStartPinning && {
              label: translate('settings.pinnedMode.pinNow'),
              onPress: startPinning,
            }
          }
        />
      )}
      {mechanism && (
        <RowGroup title={translate('settings.pinnedMode.stepsTitle')}>
          {STEP_NAMES.map((stepName, index) => (
            <Row
              key={stepName}
              leading={<StepNumber number={index + 1} />}
              title={translate(`settings.pinnedMode.${mechanism}.${stepName}`)}
            />
          ))}
        </RowGroup>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stepNumber: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
