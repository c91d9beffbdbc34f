import { StyleSheet, View } from 'react-native';
import { StackedButton } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { sizes, spacing } from '../../theme';
import DraftTextField from '../stories/editor/DraftTextField';

const FIELD_HEIGHT = 80;
const VOICE_BUTTON_WIDTH = 80;

/** The text field of a SendDraft, and the button that opens the recorder. */
export default function MessageRow({ draft, limits, isDisabled, onChangeText, onRecord }) {
  const { translate, formatTimer } = useLocale();
  const { textScale, isShort, isTablet } = useLayout();
  const { text, recording, slides } = draft;
  const duration = recording && formatTimer(recording.durationMs ?? 0);
  const scale = Math.sqrt(textScale) * (isTablet ? 1.25 : 1);
  // The footer does not scroll, so a long text scrolls inside the field.
  const minHeight = isShort ? sizes.touchTarget * scale : FIELD_HEIGHT * scale;
  const maxHeight = isShort ? minHeight : 1.5 * minHeight;

  return (
    <View style={styles.row}>
      <DraftTextField
        label={translate('send.message')}
        isLabelHidden
        multiline
        placeholder={translate(`send.placeholders.${slides.length > 0 ? 'story' : 'note'}`)}
        value={text}
        limits={limits}
        readOnly={isDisabled}
        onChangeText={onChangeText}
        style={styles.field}
        inputStyle={{ minHeight, maxHeight }}
      />
      <View style={{ width: VOICE_BUTTON_WIDTH * scale, minHeight }}>
        <StackedButton
          shape="small"
          variant={recording ? 'success' : 'tinted'}
          icon={recording ? 'play' : 'mic'}
          label={duration ?? translate('send.voice')}
          aria-label={
            recording
              ? translate('stories.recorder.ownVoice', { duration })
              : translate('send.voice')
          }
          isDisabled={isDisabled}
          onPress={onRecord}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
});
