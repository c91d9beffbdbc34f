import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { Pressable, StyleSheet } from 'react-native';
import { useInteractions } from '../../context/settings/InteractionContext';
import { useRepeatGuard } from '../../hooks/ui/useRepeatGuard';
import { sizes } from '../../theme';

/**
 * The base of every control: a labelled 56 pt target with haptic and visual feedback.
 * With hasRepeatGuard, a second press within 600 ms is ignored.
 */
export default function BasePressable({
  label,
  role = 'button',
  onPress,
  isDisabled = false,
  hasRepeatGuard = false,
  style,
  ...pressableProps
}) {
  const acceptPress = useRepeatGuard();
  const { reportInteraction } = useInteractions();
  if (!label) throw new Error(`BasePressable with role ${role} requires a label`);

  function handlePress() {
    if (hasRepeatGuard && !acceptPress()) return;
    reportInteraction();
    impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        isDisabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.72 },
  disabled: { opacity: 0.4 },
});
