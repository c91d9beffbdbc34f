import Animated, { useReducedMotion } from 'react-native-reanimated';
import { FADE_DURATION_MS } from '../../theme';

const FADE_ANIMATION = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: FADE_DURATION_MS,
  animationTimingFunction: 'ease-out',
};

/** A view that fades in when it mounts, unless Reduce Motion is on. */
export default function FadeInView({ style, ...viewProps }) {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && FADE_ANIMATION]} {...viewProps} />;
}
