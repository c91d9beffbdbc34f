import { RowGroup, ScaledText, ScreenFrame, SwitchRow } from '../../../components';
import { useConfirmation } from '../../../context/ConfirmationContext';
import { useLocale } from '../../../context/LocaleContext';
import { usePin } from '../../../context/settings/PinContext';
import { useRecognition } from '../../../hooks/prompts/useRecognition';
import { useDeviceSettings } from '../../../hooks/settings/useDeviceSettings';
import VoiceTrialCard from './VoiceTrialCard';

function OnlineRecognitionGroup({ provider }) {
  const { translate } = useLocale();
  const { checkPin } = usePin();
  const { settings, updateSettings } = useDeviceSettings();
  const requestConfirmation = useConfirmation();
  const disclosure = translate(`prompts.setup.online.disclosures.${provider}`);

  async function allowServer() {
    const isConfirmed = await requestConfirmation({
      icon: 'cloud-upload',
      title: translate('prompts.setup.online.confirmTitle'),
      message: disclosure,
      confirmLabel: translate('prompts.setup.online.confirm'),
    });
    // The setup checklist opens this screen without the PIN.
    if (isConfirmed && (await checkPin())) updateSettings({ allowsServerRecognition: true });
  }

  return (
    <RowGroup note={disclosure}>
      <SwitchRow
        title={translate('prompts.setup.online.title')}
        value={settings.allowsServerRecognition}
        onChange={(isOn) =>
          isOn ? allowServer() : updateSettings({ allowsServerRecognition: false })
        }
      />
    </RowGroup>
  );
}

/**
 * Runs a speech recognition trial, shows setup advice, and records consent to online recognition.
 */
export default function SpokenAnswersScreen() {
  const { translate } = useLocale();
  const { allowsServerRecognition } = useDeviceSettings().settings;
  const voice = useRecognition();
  const { support } = voice;

  return (
    <ScreenFrame title={translate('prompts.setup.title')}>
      <ScaledText color="secondaryText" maxScale={1.4}>
        {translate(`prompts.setup.introductions.${allowsServerRecognition ? 'server' : 'device'}`)}
      </ScaledText>
      {voice.status !== 'loading' && <VoiceTrialCard key={allowsServerRecognition} voice={voice} />}
      {support && (support.hasServer || allowsServerRecognition) && (
        <OnlineRecognitionGroup provider={support.provider} />
      )}
    </ScreenFrame>
  );
}
