import { StyleSheet, View } from 'react-native';
import {
  AdaptiveRow,
  Banner,
  BottomSheet,
  Button,
  ScaledText,
  SurfaceCard,
} from '../../../components';
import { useActivity, useIsPreempted } from '../../../context/ActivityContext';
import { useConfirmation } from '../../../context/ConfirmationContext';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSystemSettingsAction } from '../../../hooks/permissions/useSystemSettingsAction';
import { useRecordingPlayback } from '../../../hooks/stories/editor/useRecordingPlayback';
import {
  MAX_RECORDING_DURATION_MS,
  useVoiceRecorder,
} from '../../../hooks/stories/editor/useVoiceRecorder';
import { spacing } from '../../../theme';
import MediaTile from '../../shared/MediaTile';
import LevelBars from './LevelBars';

const THUMBNAIL_SIZE = 80;

function RecorderNotice({ recorder: { isPermissionDenied, error, stopReason }, playback }) {
  const { translate, describeError, formatDuration } = useLocale();
  const settingsAction = useSystemSettingsAction();
  if (isPermissionDenied) {
    return (
      <Banner
        icon="mic-off"
        message={translate('stories.recorder.denied')}
        action={settingsAction}
      />
    );
  }
  if (error) return <Banner tone="danger" message={describeError(error)} />;
  if (playback.isUnavailable) return <Banner message={translate('stories.recorder.unplayable')} />;
  if (!stopReason) return null;
  const limit = formatDuration(MAX_RECORDING_DURATION_MS / 1000);
  return <Banner message={translate(`stories.recorder.stopReasons.${stopReason}`, { limit })} />;
}

function Meter({ recorder: { isRecording, progress }, recording }) {
  const { translate, formatDuration, formatTimer } = useLocale();
  const idleState = recording ? 'recorded' : 'empty';
  const state = isRecording ? 'recording' : idleState;
  const limit = formatDuration(MAX_RECORDING_DURATION_MS / 1000);
  return (
    <SurfaceCard style={styles.meter}>
      {state !== 'recorded' && <LevelBars levels={isRecording ? progress.levels : []} />}
      <ScaledText
        role="timer"
        variant="display"
        weight="medium"
        align="center"
        style={styles.timer}
      >
        {formatTimer((isRecording ? progress : recording)?.durationMs ?? 0)}
      </ScaledText>
      <ScaledText
        variant="secondary"
        weight={isRecording ? 'semibold' : 'regular'}
        color={isRecording ? 'dangerText' : 'secondaryText'}
        align="center"
      >
        {translate(`stories.recorder.states.${state}`, { limit })}
      </ScaledText>
    </SurfaceCard>
  );
}

/**
 * Records, plays, replaces or removes one recording. `script` is the text to read, shown beside the
 * optional slide. onChange gets each new recording at once, so closing the sheet loses nothing.
 * isMessage selects the Send screen's texts, where a recording needs no slide.
 */
export default function RecorderSheet({
  recording,
  script,
  slide,
  isMessage = false,
  onChange,
  onClose,
}) {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  const requestConfirmation = useConfirmation();
  const isInterrupted = useIsPreempted('story');
  const recorder = useVoiceRecorder({ isInterrupted, onRecorded: onChange });
  const playback = useRecordingPlayback(recording, { isInterrupted });
  const { isRecording } = recorder;
  const { isPlaying, setIsPlaying } = playback;
  const textScope = isMessage ? 'send.recorder' : 'stories.recorder';
  useActivity('playback', isRecording || isPlaying);

  function startRecording() {
    setIsPlaying(false);
    recorder.startRecording();
  }

  async function confirmRemoval() {
    setIsPlaying(false);
    const isConfirmed = await requestConfirmation({
      title: translate('stories.recorder.removeTitle'),
      message: translate(`${textScope}.removeMessage`),
      confirmLabel: translate('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) onChange(null);
  }

  function selectMainAction() {
    if (isRecording) {
      const label = translate('stories.recorder.stop');
      return { variant: 'danger', icon: 'stop', label, onPress: recorder.stopRecording };
    }
    if (recording) return { icon: 'checkmark', label: translate('common.done'), onPress: onClose };
    return { icon: 'mic', label: translate('stories.recorder.start'), onPress: startRecording };
  }

  return (
    <BottomSheet
      title={translate('stories.recorder.title')}
      footer={<Button {...selectMainAction()} />}
      onClose={onClose}
    >
      <RecorderNotice recorder={recorder} playback={playback} />
      <Meter recorder={recorder} recording={recording} />
      {recording && !isRecording ? (
        <>
          <Button
            variant="tinted"
            icon={isPlaying ? 'stop' : 'play'}
            label={translate(isPlaying ? 'stories.recorder.stop' : 'stories.recorder.listen')}
            isDisabled={playback.isUnavailable}
            onPress={() => setIsPlaying(!isPlaying)}
          />
          <AdaptiveRow>
            <Button
              variant="surface"
              shape="compact"
              icon="refresh"
              label={translate('stories.recorder.redo')}
              onPress={startRecording}
            />
            <Button
              variant="dangerTinted"
              shape="compact"
              icon="trash"
              label={translate('common.remove')}
              onPress={confirmRemoval}
            />
          </AdaptiveRow>
        </>
      ) : (
        <View style={[styles.script, !shouldStack && styles.scriptRow]}>
          {slide && (
            <MediaTile
              mediaItem={slide.mediaItem}
              sourceItem={slide.sourceItem}
              size={THUMBNAIL_SIZE}
            />
          )}
          <ScaledText color={script ? 'primaryText' : 'secondaryText'} style={styles.scriptText}>
            {script || translate(`${textScope}.hint`)}
          </ScaledText>
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs },
  timer: { fontVariant: ['tabular-nums'] },
  script: { gap: spacing.md },
  scriptRow: { flexDirection: 'row', alignItems: 'center' },
  scriptText: { flexShrink: 1 },
});
