import { StyleSheet } from 'react-native';
import { ButtonSurface, IconText } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { radius, spacing } from '../../../theme';

function selectLabelKey(recording, userId) {
  if (!recording) return 'stories.recorder.record';
  // A recording that has not been sent has a path and no uploaderId.
  const isOwn = Boolean(recording.path) || recording.uploaderId === userId;
  return isOwn ? 'stories.recorder.ownVoice' : 'stories.recorder.otherVoice';
}

/** Opens the recorder. Its label is smaller than a Button's, so that it fits beside two others. */
export default function RecordingButton({ recording, slideNumber, onPress, style }) {
  const { translate, formatTimer } = useLocale();
  const { user } = useSession();
  const text = translate(selectLabelKey(recording, user?.id), {
    duration: formatTimer(recording?.durationMs ?? 0),
  });
  const slideName = slideNumber && translate('stories.itemNames.photo', { number: slideNumber });

  return (
    <ButtonSurface
      variant="tinted"
      borderRadius={radius.button}
      label={slideName ? `${text}, ${slideName}` : text}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <IconText
        icon={recording ? 'play' : 'mic'}
        color="accentText"
        weight="semibold"
        style={styles.label}
      >
        {text}
      </IconText>
    </ButtonSurface>
  );
}

const styles = StyleSheet.create({
  button: { padding: spacing.xs },
  label: { maxWidth: '100%', gap: spacing.xs },
});
