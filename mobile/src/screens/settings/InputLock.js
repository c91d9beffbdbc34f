import { StyleSheet, View } from 'react-native';
import { useKeyedState } from '../../hooks/ui/useKeyedState';
import { useTimeout } from '../../hooks/ui/useTimeout';

/**
 * Covers its parent for durationMs after each change of screenKey. A control's repeat guard cannot
 * stop a tremor's second tap when another screen's control has appeared under the finger.
 */
export default function InputLock({ screenKey, durationMs }) {
  const [isLocked, setIsLocked] = useKeyedState(screenKey, true);
  useTimeout(() => setIsLocked(false), isLocked ? durationMs : null, screenKey);
  return (
    isLocked && <View testID="input-lock" collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
