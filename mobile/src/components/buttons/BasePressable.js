import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useId, useLayoutEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useInputLock } from '../../context/settings/InputLockContext';
import { useInteractions } from '../../context/settings/InteractionContext';
import { sizes } from '../../theme';

/**
 * The base of every control: a labelled 56 pt target with haptic and visual feedback.
 * A press briefly locks the area around it against a double tap. Set isRepeatable on a control that
 * is meant to be pressed in quick succession: it locks only when it disappears or is relabelled.
 */
export default function BasePressable({
  label,
  role = 'button',
  onPress,
  isDisabled = false,
  isRepeatable = false,
  style,
  ...pressableProps
}) {
  const { acceptPress, reportReplacement } = useInputLock();
  const { reportInteraction } = useInteractions();
  // The key includes label, because lists recycle controls and a button can change from Start to
  // Stop.
  const controlKey = `${useId()}:${label}`;
  const isBusy = Boolean(pressableProps['aria-busy']);
  useLayoutEffect(
    () => () => reportReplacement(controlKey, { wasBusy: isBusy }),
    [controlKey, isBusy, reportReplacement],
  );
  if (!label) throw new Error(`BasePressable with role ${role} requires a label`);

  function handlePress(event) {
    // LockOverlay does not intercept a touch that the platform dispatched before it mounted.
    if (!acceptPress(event, { controlKey, isRepeatable })) return;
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
