import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import {
  Button,
  IconText,
  Row,
  RowGroup,
  ScaledText,
  ScreenFrame,
  SegmentedProgress,
} from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import { usePin } from '../../../context/settings/PinContext';
import { useRecognition } from '../../../hooks/prompts/useRecognition';
import { useDevicePermissions } from '../../../hooks/settings/useDevicePermissions';
import { useDeviceSettings } from '../../../hooks/settings/useDeviceSettings';
import { useIsHomeApp } from '../../../hooks/settings/useIsHomeApp';
import { usePinnedModeStatus } from '../../../hooks/settings/usePinnedModeStatus';
import { useAndroidBack } from '../../../hooks/ui/useAndroidBack';
import { summarizeVoice } from '../../../utils/prompts/voiceSummary';
import PhotoFrameRow from '../form/PhotoFrameRow';
import WeatherLocationRow from '../form/WeatherLocationRow';
import HomeAppRow from '../HomeAppRow';
import PinnedModeRow from '../PinnedModeRow';
import SpokenAnswersRow from '../voice/SpokenAnswersRow';
import ChecklistMark from './ChecklistMark';
import PermissionRow from './PermissionRow';

/** The checklist that follows pairing. It has no header, because Home is not available yet. */
export default function SetupScreen() {
  const { translate } = useLocale();
  const { openRoute, returnHome } = useAppNavigation();
  const { hasPin, checkPin, lockSettings } = usePin();
  const { settings, updateSettings } = useDeviceSettings();
  const permissions = useDevicePermissions();
  const pinnedStatus = usePinnedModeStatus().status;
  const isHomeApp = useIsHomeApp();
  const voiceSummary = summarizeVoice(useRecognition());
  useAndroidBack(useIsFocused());
  // Choosing a PIN unlocks the device, and the checklist can then be left open for days.
  useFocusEffect(lockSettings);

  const isVoiceWorking = voiceSummary === 'working';
  const hasCity = settings.weatherLocation !== null;
  const isPinned = pinnedStatus === 'pinned';
  const stepResults = [
    hasPin,
    ...permissions.map(({ isGranted }) => isGranted),
    isVoiceWorking,
    hasCity,
    ...(isHomeApp === null ? [] : [isHomeApp]),
    isPinned,
  ];
  const progress = {
    segmentCount: stepResults.length,
    completedCount: stepResults.filter(Boolean).length,
  };
  const choosePin = async () => (await checkPin()) && openRoute('PinChange');

  function finishSetup() {
    updateSettings({ isSetupComplete: true });
    returnHome();
  }

  const footer = hasPin ? (
    <Button icon="checkmark" label={translate('settings.setup.finish')} onPress={finishSetup} />
  ) : (
    <Button label={translate('settings.pin.chooseTitle')} onPress={choosePin} />
  );

  return (
    <ScreenFrame footer={footer}>
      <ScaledText role="heading" variant="title">
        {translate('settings.setup.title')}
      </ScaledText>
      <SegmentedProgress label={translate('settings.setup.progress', progress)} {...progress} />
      <RowGroup note={translate('settings.setup.note')}>
        <Row
          icon="keypad"
          title={translate('settings.pin.title')}
          subtitle={translate(hasPin ? 'settings.setup.pinChosen' : 'settings.setup.pinRequired')}
          trailing={<ChecklistMark isDone={hasPin} />}
          onPress={choosePin}
        />
        {permissions.map((permission) => (
          <PermissionRow key={permission.name} permission={permission} />
        ))}
        <SpokenAnswersRow
          summary={voiceSummary}
          trailing={<ChecklistMark isDone={isVoiceWorking} />}
        />
        <WeatherLocationRow
          weatherLocation={settings.weatherLocation}
          trailing={<ChecklistMark isDone={hasCity} />}
          onPress={() => openRoute('WeatherLocation')}
        />
        {isHomeApp !== null && (
          <HomeAppRow isHomeApp={isHomeApp} trailing={<ChecklistMark isDone={isHomeApp} />} />
        )}
        <PinnedModeRow status={pinnedStatus} trailing={<ChecklistMark isDone={isPinned} />} />
      </RowGroup>
      <RowGroup>
        <PhotoFrameRow showsPhotoFrame={settings.showsPhotoFrame} onChange={updateSettings} />
      </RowGroup>
      <IconText icon="eye">{translate('activity.visibility')}</IconText>
    </ScreenFrame>
  );
}
