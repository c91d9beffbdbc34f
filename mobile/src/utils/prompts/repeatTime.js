const FIRST_REPEAT_HOUR = 9;
const LAST_REPEAT_HOUR = 19;

/** A prompt is repeated only in the daytime, because a device can be without quiet hours. */
export function isRepeatDue(repeatAtMs, now) {
  const isDaytime = now.getHours() >= FIRST_REPEAT_HOUR && now.getHours() <= LAST_REPEAT_HOUR;
  return isDaytime && now.getTime() >= repeatAtMs;
}
