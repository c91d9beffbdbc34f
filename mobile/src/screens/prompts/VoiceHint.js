import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Icon, ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { spacing } from '../../theme';

const PULSE_ANIMATION = {
  animationName: { from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: 1.2 }] } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** "Say “yes” or “no”", with a microphone that pulses while isListening. */
export default function VoiceHint({ text, isListening }) {
  const isMotionReduced = useReducedMotion();
  const { sizeClass } = useLayout();
  return (
    <View style={styles.row}>
      <Animated.View style={[isListening && !isMotionReduced && PULSE_ANIMATION]}>
        <Icon name={isListening ? 'mic' : 'mic-outline'} color="accentText" />
      </Animated.View>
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
