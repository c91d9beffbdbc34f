import Animated, { useReducedMotion } from 'react-native-reanimated';

/** A view that alternates between keyframes.from and keyframes.to, unless Reduce Motion is on. */
export default function PulseView({ keyframes, isActive = true, style, ...viewProps }) {
  const isMotionReduced = useReducedMotion();
  const animation = {
    animationName: keyframes,
    animationDuration: 900,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  };
  return (
    <Animated.View style={[style, isActive && !isMotionReduced && animation]} {...viewProps} />
  );
}
