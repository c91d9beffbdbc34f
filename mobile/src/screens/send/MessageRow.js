import { StyleSheet, View } from 'react-native';
import { StackedButton, TextField } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { sizes, spacing } from '../../theme';

const FIELD_HEIGHT = 80;
const VOICE_BUTTON_WIDTHS = { regular: 80, stacked: 64 };

/** The text field of a SendDraft, and the button that opens the recorder. */
export default function MessageRow({ draft, isDisabled, onChangeText, onRecord }) {
  const { translate, formatTimer } = useLocale();
  const { textScale, isShort, isTablet, shouldStack } = useLayout();
  const { text, recording, slides } = draft;
  const duration = recording && formatTimer(recording.durationMs ?? 0);
  const scale = Math.sqrt(textScale) * (isTablet ? 1.25 : 1);
  // The footer does not scroll, so a long text scrolls inside the field.
  const minHeight = isShort ? sizes.touchTarget * scale : FIELD_HEIGHT * scale;
  const maxHeight = isShort || shouldStack ? minHeight : 1.5 * minHeight;
  // With large text, the field needs the width for whole words.
  const buttonWidth = shouldStack
    ? VOICE_BUTTON_WIDTHS.stacked
    : VOICE_BUTTON_WIDTHS.regular * scale;

  return (
    <View style={styles.row}>
      <TextField
        label={translate('send.message')}
        isLabelHidden
        multiline
        placeholder={translate(`send.placeholders.${slides.length > 0 ? 'story' : 'note'}`)}
        value={text}
        readOnly={isDisabled}
        onChangeText={onChangeText}
        style={styles.field}
        inputStyle={{ minHeight, maxHeight }}
      />
      <View style={{ width: buttonWidth, minHeight }}>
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
