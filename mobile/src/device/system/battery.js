import {
  addBatteryLevelListener,
  addBatteryStateListener,
  BatteryState,
  getPowerStateAsync,
} from 'expo-battery';

// A docked device reports FULL, or NOT_CHARGING when Android's battery protection caps the level.
const PLUGGED_STATES = [BatteryState.CHARGING, BatteryState.FULL, BatteryState.NOT_CHARGING];

export const battery = {
  /** Resolves with `{level, isCharging}`. `level` is 0 to 1, or null when it is unknown. */
  async getState() {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    return {
      level: batteryLevel < 0 ? null : batteryLevel,
      isCharging: PLUGGED_STATES.includes(batteryState),
    };
  },

  /**
   * Calls `listener(state)` on each change. Android reports a level change only when it crosses
   * the low-battery threshold, so call `getState` for a current level.
   */
  subscribe(listener) {
    const emitState = async () => listener(await battery.getState());
    const subscriptions = [addBatteryLevelListener(emitState), addBatteryStateListener(emitState)];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
