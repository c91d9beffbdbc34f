import Animated, { useReducedMotion } from 'react-native-reanimated';
import { FADE_DURATION_MS } from '../../theme';

const FADE_ANIMATION = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationTimingFunction: 'ease-out',
};

/** A view that fades in when it mounts, unless Reduce Motion is on. */
export default function FadeInView({ durationMs = FADE_DURATION_MS, style, ...viewProps }) {
  const isMotionReduced = useReducedMotion();
  const animation = { ...FADE_ANIMATION, animationDuration: durationMs };
  return <Animated.View style={[style, !isMotionReduced && animation]} {...viewProps} />;
}
