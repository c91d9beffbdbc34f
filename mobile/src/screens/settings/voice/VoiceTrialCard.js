import { StyleSheet } from 'react-native';
import { Banner, Button, SurfaceCard } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSystemSettingsAction } from '../../../hooks/permissions/useSystemSettingsAction';
import { useVoiceTrial } from '../../../hooks/prompts/useVoiceTrial';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import { spacing } from '../../../theme';
import VoiceHint from '../../prompts/VoiceHint';

function selectMissingModelNotice({ provider, canDownloadModel, hasServer }) {
  if (provider === 'apple') return 'dictation';
  if (canDownloadModel) return 'download';
  return hasServer ? 'onlineOnly' : 'unsupported';
}

/** Returns a key of prompts.setup.notices, or null. */
function selectNotice({ status, support, hasWorked }, phase) {
  if (status === 'noModel') return selectMissingModelNotice(support);
  if (status === 'offline') return 'offline';
  if (status === 'noPermission') return phase === 'denied' ? 'denied' : null;
  if (phase === 'heard' || phase === 'silent') return phase;
  if (hasWorked === false) return support.provider === 'apple' ? 'dictation' : 'service';
  return null;
}

/** voice is the result of useRecognition. */
export default function VoiceTrialCard({ voice }) {
  const { translate } = useLocale();
  const { phase, isRunning, startTrial, cancelTrial } = useVoiceTrial(voice);
  const [downloadModel, isDownloading] = useAsyncAction(voice.downloadModel);
  const actions = {
    denied: useSystemSettingsAction(),
    download: {
      icon: 'download',
      label: translate('prompts.setup.download'),
      isLoading: isDownloading,
      onPress: downloadModel,
    },
  };
  const notice = isRunning ? null : selectNotice(voice, phase);
  const message = notice && translate(`prompts.setup.notices.${notice}`);
  const hint = translate('prompts.setup.hint');
  // Banner announces only its warnings.
  useAnnouncement(notice === 'heard' ? message : null);
  useAnnouncement(phase === 'listening' ? hint : null);

  const banner = notice && (
    <Banner
      tone={notice === 'heard' ? 'success' : 'warning'}
      message={message}
      action={actions[notice]}
    />
  );
  if (voice.status === 'noModel' || voice.status === 'offline') return banner;

  return (
    <SurfaceCard style={styles.card}>
      {isRunning ? <VoiceHint text={hint} isListening={phase === 'listening'} /> : banner}
      {isRunning ? (
        <Button variant="surface" label={translate('common.cancel')} onPress={cancelTrial} />
      ) : (
        <Button
          variant={notice === 'heard' ? 'tinted' : 'primary'}
          icon="mic"
          label={translate(notice ? 'prompts.setup.tryAgain' : 'prompts.setup.try')}
          onPress={startTrial}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
