import { isDeepStrictEqual } from 'node:util';
import { HttpError } from './router';

export const PIN_RESET_CODE = '246810';

/** Adds the routes of the senior's device and of the PIN reset. */
export function installCare(server) {
  const devicesByGroupId = new Map();

  function readDevice({ group }) {
    const device = devicesByGroupId.get(group.id);
    if (!device) return { status: null, settings: null };
    const { status, settings, pendingSettings, appliedAt } = device;
    const isPending = Object.keys(pendingSettings).length > 0;
    return {
      status,
      settings: { values: { ...settings, ...pendingSettings }, isPending, appliedAt },
    };
  }

  /** Stores a report. `state` can also override isOnline, lastSeenAt and health. */
  server.recordDeviceReport = (group, { state, settings }) => {
    const previous = devicesByGroupId.get(group.id) ?? { pendingSettings: {}, appliedAt: null };
    const changes = Object.entries(previous.pendingSettings);
    const pendingSettings = Object.fromEntries(
      changes.filter(([key, value]) => !isDeepStrictEqual(value, settings[key])),
    );
    devicesByGroupId.set(group.id, {
      status: { isOnline: true, lastSeenAt: server.getTimestamp(), health: 'normal', ...state },
      settings,
      pendingSettings,
      appliedAt: changes.length > 0 ? server.getTimestamp() : previous.appliedAt,
    });
    server.notifyChange(group.id, 'seniorDevice');
    const senior = server.users.get(group.seniorUserId);
    if (senior?.isAwaitingDevice) {
      senior.isAwaitingDevice = false;
      server.notifyChange(group.id, 'group');
    }
    return { pendingSettings };
  };

  server.changeRemoteSettings = (group, changes) => {
    Object.assign(devicesByGroupId.get(group.id).pendingSettings, changes);
    server.emitToUser({ id: group.seniorUserId }, 'settings:pending', {});
    return readDevice({ group });
  };

  server.addRoute('GET /group/senior-device', readDevice);
  server.addRoute('PUT /group/senior-device/report', ({ group, body }) =>
    server.recordDeviceReport(group, body),
  );
  server.addRoute('PATCH /group/senior-device/settings', ({ group, body }) =>
    server.changeRemoteSettings(group, body),
  );
  server.addRoute('POST /pin-reset/code', () => undefined);
  server.addRoute('POST /pin-reset/verify', ({ body }) => {
    if (body.code !== PIN_RESET_CODE) throw new HttpError(422, 'invalid_code');
  });
}
