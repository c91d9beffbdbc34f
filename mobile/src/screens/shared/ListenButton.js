import { Button } from '../../components';
import { useLocale } from '../../context/LocaleContext';

/** Plays or stops recording. playback is the result of useRecordingToggle. */
export default function ListenButton({
  recording,
  playback: { playingId, toggleRecording },
  style,
}) {
  const { translate, formatTimer } = useLocale();
  const isPlaying = recording.id === playingId;
  const duration = formatTimer(recording.durationMs ?? 0);
  return (
    <Button
      variant="surface"
      shape="compact"
      icon={isPlaying ? 'stop' : 'play'}
      label={
        isPlaying ? translate('stories.recorder.stop') : translate('conflicts.listen', { duration })
      }
      onPress={() => toggleRecording(recording)}
      style={style}
    />
  );
}
