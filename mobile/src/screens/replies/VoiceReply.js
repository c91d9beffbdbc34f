import { StyleSheet } from 'react-native';
import { AnswerButtons, ScaledText } from '../../components';
import { useActivity } from '../../context/ActivityContext';
import { useLocale } from '../../context/LocaleContext';
import { useVoiceReply } from '../../hooks/exchange/useVoiceReply';
import { useIsSuspended } from '../../hooks/narration/useIsSuspended';
import { useNarration } from '../../hooks/narration/useNarration';
import { PROMPT_TIMEOUT_MS } from '../../utils/prompts/promptTimeout';
import LevelBars from '../stories/recorder/LevelBars';
import PageTimeout from './PageTimeout';
import RecipientAvatar from './RecipientAvatar';
import ReplyLayout from './ReplyLayout';

const BADGES = {
  recording: { icon: 'mic', background: 'declineBackground', isPulsing: true },
  stopped: { icon: 'pause', background: 'actionBackground' },
  silent: { icon: 'mic-off', background: 'actionBackground' },
  unavailable: { icon: 'mic-off', background: 'declineBackground' },
};

function RecordingMeter({ progress: { levels, durationMs } }) {
  const { translate, formatTimer } = useLocale();
  return (
    <>
      <LevelBars levels={levels} />
      <ScaledText
        role="timer"
        variant="heading"
        color="dangerText"
        align="center"
        maxScale={1.1}
        style={styles.timer}
      >
        {translate('prompts.replies.recorder.timer', { time: formatTimer(durationMs) })}
      </ScaledText>
    </>
  );
}

/** Records a reply as soon as it opens. recorderOptions go to useVoiceReply, onSend among them. */
export default function VoiceReply({ recipient, activity, header, onCancel, ...recorderOptions }) {
  const { translate } = useLocale();
  const isInterrupted = useIsSuspended(activity);
  const { status, progress, submitRecording, restartRecording } = useVoiceReply({
    isInterrupted,
    ...recorderOptions,
  });
  const isRecording = status === 'recording';
  const name = recipient?.displayName ?? translate('prompts.replies.family');
  const title = translate(`prompts.replies.recorder.${status}.title`, { name });
  const message = isRecording ? null : translate(`prompts.replies.recorder.${status}.message`);
  // No narration while isRecording, because the microphone would capture it.
  useNarration({ text: isRecording ? null : `${title} ${message}`, activity });
  useActivity('playback', isRecording);

  const canSend = isRecording || status === 'stopped';
  const actions = (
    <AnswerButtons
      decline={{ label: translate('common.cancel') }}
      accept={
        canSend
          ? { icon: 'send', label: translate('prompts.replies.recorder.send') }
          : { icon: 'mic', label: translate('prompts.replies.recorder.retry') }
      }
      onDecline={onCancel}
      onAccept={canSend ? submitRecording : restartRecording}
    />
  );

  return (
    <ReplyLayout
      header={header}
      renderPicture={(size) => (
        <RecipientAvatar recipient={recipient} size={size} badge={BADGES[status]} />
      )}
      title={title}
      message={message}
      actions={actions}
    >
      {isRecording ? (
        <RecordingMeter progress={progress} />
      ) : (
        <PageTimeout activity={activity} timeoutMs={PROMPT_TIMEOUT_MS} onTimeout={onCancel} />
      )}
    </ReplyLayout>
  );
}

const styles = StyleSheet.create({
  timer: { fontVariant: ['tabular-nums'] },
});
