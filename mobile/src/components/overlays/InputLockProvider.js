import { useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { InputLockContext, useInputLock } from '../../context/settings/InputLockContext';
import { useTimeout } from '../../hooks/ui/useTimeout';
import { createInputLock, LOCK_RADIUS } from '../../utils/settings/inputLock';

/**
 * Intercepts touches in the locked area, including those on text fields and gesture handlers. The
 * timer starts in an effect, so a slow render does not shorten lock.durationMs.
 */
function LockOverlay() {
  const { subscribe, getLock, releaseLock } = useInputLock();
  const lock = useSyncExternalStore(subscribe, getLock);
  useTimeout(releaseLock, lock?.durationMs ?? null, lock);
  if (!lock?.coversWindow && !lock?.point) return null;

  const style = lock.coversWindow
    ? StyleSheet.absoluteFill
    : [styles.area, { left: lock.point.x - LOCK_RADIUS, top: lock.point.y - LOCK_RADIUS }];
  return <View testID="input-lock" collapsable={false} style={style} />;
}

/**
 * The parent view must fill the window, because LockOverlay is positioned in window coordinates.
 */
export default function InputLockProvider({ children }) {
  const [inputLock] = useState(createInputLock);
  return (
    <InputLockContext value={inputLock}>
      {children}
      <LockOverlay />
    </InputLockContext>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', width: 2 * LOCK_RADIUS, height: 2 * LOCK_RADIUS },
});
