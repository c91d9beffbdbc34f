/** Makes the server describe the senior's device with these overrides, and notifies the group. */
export function serveSeniorDevice(server, group, { status, values, ...delivery }) {
  const device = {
    status: {
      batteryPercent: 82,
      isCharging: true,
      isPinned: true,
      missingPermissions: [],
      isNewestStoryDownloaded: true,
      spokenAnswers: null,
      isHomeApp: null,
      isOnline: true,
      lastSeenAt: server.getTimestamp(),
      health: 'normal',
      ...status,
    },
    settings: {
      values: {
        language: 'fr',
        fontScale: 100,
        simpleMode: false,
        showsPhotoFrame: false,
        theme: 'system',
        autoReturnSec: 90,
        weatherLocation: null,
        quietHours: null,
        announcesArrivals: true,
        ...values,
      },
      overriddenValues: {},
      isPending: false,
      appliedAt: null,
      ...delivery,
    },
  };
  server.addRoute('GET /group/senior-device', () => device);
  server.notifyChange(group.id, 'seniorDevice');
  return device;
}
