import { clockOffsetMeasured, selectClockOffsetMs } from '../../store/sessionSlice';

// The Date header has a resolution of 1 s and arrives late, so a smaller offset is noise.
const OFFSET_TOLERANCE_MS = 10_000;

/** Stores the difference between the server's clock and the device's. */
export function measureClockOffset(store, dateHeader) {
  const offsetMs = Date.parse(dateHeader) - Date.now();
  // Without a Date header offsetMs is NaN, and the comparison is false.
  if (Math.abs(offsetMs - selectClockOffsetMs(store.getState())) > OFFSET_TOLERANCE_MS) {
    store.dispatch(clockOffsetMeasured(Math.abs(offsetMs) > OFFSET_TOLERANCE_MS ? offsetMs : 0));
  }
}

/** Returns the server's current time in ms, also offline and on a device whose clock is wrong. */
export function getServerTimeMs(store) {
  return Date.now() + selectClockOffsetMs(store.getState());
}
