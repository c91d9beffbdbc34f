import { StyleSheet, View } from 'react-native';
import { Icon, PulseView, ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { spacing } from '../../theme';

const PULSE_KEYFRAMES = {
  from: { transform: [{ scale: 1 }] },
  to: { transform: [{ scale: 1.2 }] },
};

/** "Say “yes” or “no”", with a pulsing microphone. Unless isListening, it is a blank line. */
export default function VoiceHint({ text, isListening }) {
  const { sizeClass } = useLayout();
  return (
    <View style={styles.row}>
      {isListening && (
        <PulseView keyframes={PULSE_KEYFRAMES} isActive>
          <Icon name="mic" color="accentText" />
        </PulseView>
      )}
      <ScaledText
        aria-hidden={!isListening}
        variant="subheading"
        weight="regular"
        color="accentText"
        maxScale={sizeClass === 'compact' ? 0.9 : 1.2}
        style={styles.text}
      >
        {isListening ? text : '\u00A0'}
      </ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
