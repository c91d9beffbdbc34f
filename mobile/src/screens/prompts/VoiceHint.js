import { StyleSheet, View } from 'react-native';
import { Icon, PulseView, ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { spacing } from '../../theme';

const PULSE_KEYFRAMES = {
  from: { transform: [{ scale: 1 }] },
  to: { transform: [{ scale: 1.2 }] },
};

/** "Say “yes” or “no”", with a microphone that pulses while isListening. */
export default function VoiceHint({ text, isListening }) {
  const { sizeClass } = useLayout();
  return (
    <View style={styles.row}>
      <PulseView keyframes={PULSE_KEYFRAMES} isActive={isListening}>
        <Icon name={isListening ? 'mic' : 'mic-outline'} color="accentText" />
      </PulseView>
      <ScaledText
        variant="subheading"
        weight="regular"
        color="accentText"
        maxScale={sizeClass === 'compact' ? 0.9 : 1.2}
        style={styles.text}
      >
        {text}
      </ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
