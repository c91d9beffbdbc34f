/** @returns {'charging'|'discharging'|'low'} */
export function getBatteryState({ health, isCharging }) {
  if (isCharging) return 'charging';
  return health === 'low_battery' ? 'low' : 'discharging';
}

/**
 * Returns `{icon, color, text}` for one line on the device's connection and battery.
 * status is null until the device has reported.
 */
export function summarizeDeviceStatus(status, now, { translate, formatRelativeTime }) {
  if (!status)
    return { icon: 'link', color: 'secondaryText', text: translate('family.devicePaired') };
  if (!status.isOnline) {
    const time = formatRelativeTime(new Date(status.lastSeenAt), now);
    const color = status.health === 'offline' ? 'dangerText' : 'warningText';
    return { icon: 'cloud-offline', color, text: translate('care.status.lastSeen', { time }) };
  }

  const text =
    status.batteryPercent === null
      ? translate('care.status.online')
      : translate('care.status.onlineWithBattery', { percent: status.batteryPercent });
  return getBatteryState(status) === 'low'
    ? { icon: 'battery-dead', color: 'dangerText', text }
    : { icon: 'checkmark-circle', color: 'successText', text };
}
