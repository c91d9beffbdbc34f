import { act, screen, waitFor } from '@testing-library/react-native';
import { createPermissionsStandIn } from '../../standIns';
import { pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { renderApp } from '../../support/renderApp';
import { MINUTE_MS } from '../settings/support';

const REPORT_ROUTE = 'PUT /group/senior-device/report';

const listReports = (server) => server.getRequests(REPORT_ROUTE).map(({ body }) => body);

function sendPendingSettings(server, group, pendingSettings) {
  server.addRoute(REPORT_ROUTE, () => ({ pendingSettings }));
  server.emitToGroup(group.id, 'settings:pending', {});
}

describe('reports', () => {
  test('a battery change is reported with the rest of the state', async () => {
    const permissions = createPermissionsStandIn({ statuses: { speechRecognition: 'denied' } });
    const { server, services } = await renderApp({ member: 'senior', services: { permissions } });

    await act(async () => services.battery.setState({ level: 0.149 }));

    expect(listReports(server).at(-1).state).toEqual({
      batteryPercent: 15,
      isCharging: false,
      isPinned: false,
      missingPermissions: ['microphone'],
      isNewestStoryDownloaded: null,
      spokenAnswers: 'untried',
      isHomeApp: false,
    });
  });

  test('a device whose heartbeats are not accepted reports every five minutes', async () => {
    const { server } = await renderApp({ member: 'senior' });
    await advanceTime(MINUTE_MS);
    const initialCount = listReports(server).length;

    await advanceTime(10 * MINUTE_MS);

    expect(listReports(server)).toHaveLength(initialCount + 2);
  });

  test('an unchanged report is replaced by a heartbeat that the server accepts', async () => {
    const { server } = await renderApp({ member: 'senior' });
    const handleHeartbeat = jest.fn(() => ({ isAccepted: true }));
    await advanceTime(MINUTE_MS);
    server.socketHandlers.set('device:heartbeat', handleHeartbeat);
    const initialCount = listReports(server).length;

    await advanceTime(10 * MINUTE_MS);

    expect(handleHeartbeat).toHaveBeenCalledTimes(2);
    expect(listReports(server)).toHaveLength(initialCount);
  });

  test('a change is reported in full although the server accepts heartbeats', async () => {
    const { server, services } = await renderApp({ member: 'senior' });
    server.socketHandlers.set('device:heartbeat', () => ({ isAccepted: true }));

    await act(async () => services.battery.setState({ level: 0.5 }));

    expect(listReports(server).at(-1).state.batteryPercent).toBe(50);
  });

  test('touches are reported at once, but at most once a minute', async () => {
    const { server } = await renderApp({ member: 'senior', route: 'Family' });
    const firstTouchAt = new Date().toISOString();

    await pressControl('Stats');
    await advanceTime(20_000);
    await pressControl('Back');
    await advanceTime();

    const touchTimes = listReports(server).map(({ lastTouchAt }) => lastTouchAt);
    expect([...new Set(touchTimes)]).toEqual([null, firstTouchAt]);
  });

  test('only the first report of a newly paired device asks for the previous settings', async () => {
    const { server } = await renderApp({ member: 'senior', settings: { isSetupComplete: false } });

    await advanceTime(5 * MINUTE_MS);

    const [firstFlag, ...laterFlags] = listReports(server).map(({ isNewDevice }) => isNewDevice);
    expect([firstFlag, ...new Set(laterFlags)]).toEqual([true, false]);
  });

  test('a remote change is applied and acknowledged despite a lost response', async () => {
    const { server, device, group } = await renderApp({ member: 'senior', route: 'Settings' });
    device.loseNextResponse(REPORT_ROUTE);

    sendPendingSettings(server, group, { language: 'fr' });
    await advanceTime(2000);

    expect(screen.getByText('Taille du texte')).toBeOnTheScreen();
    await waitFor(() => expect(listReports(server).at(-1).settings.language).toBe('fr'));
  });

  test('the time of a change at the device is reported until the server has it', async () => {
    const { server, device } = await renderApp({ member: 'senior', route: 'Settings' });
    device.loseNextResponse(REPORT_ROUTE);
    const initialCount = listReports(server).length;

    await pressControl('Increase: Text size');
    await advanceTime(6 * MINUTE_MS);

    const reports = listReports(server).slice(initialCount);
    expect(reports.map(({ settingChangeTimes }) => Object.keys(settingChangeTimes))).toEqual([
      ['fontScale'],
      ['fontScale'],
      [],
    ]);
  });

  test('a response in transit does not undo a change at the device', async () => {
    const { server, device, group } = await renderApp({ member: 'senior', route: 'Settings' });
    const releaseResponse = device.holdNextResponse(REPORT_ROUTE);
    sendPendingSettings(server, group, { fontScale: 140 });
    await advanceTime();
    await pressControl('Increase: Text size');

    device.holdNextResponse(REPORT_ROUTE);
    releaseResponse();
    await advanceTime();

    expect(listReports(server).at(-1).settings.fontScale).toBe(110);
  });

  test('the device ignores a remote change to a device-only setting', async () => {
    const { server, group, owner } = await renderApp({ member: 'senior', route: 'AutoAnswer' });

    sendPendingSettings(server, group, { autoAnswerUserIds: [owner.id] });
    await advanceTime(1000);

    expect(screen.getByRole('switch', { name: 'Claire' })).not.toBeChecked();
  });
});
