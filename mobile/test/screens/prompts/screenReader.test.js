import { act } from '@testing-library/react-native';
import { createScreenReaderStandIn } from '../../standIns';
import { advanceSeconds } from '../../support/playback';
import { renderPrompts } from '../../support/renderScreen';
import { FAMILY_WITH_PLAN, runAndFlush } from '../calls/callScenarios';
import { renderBeforeSchedule, waitUntilDue } from './support';

/** events lists what the screen reader was given, in order. */
function buildOptions() {
  const screenReader = createScreenReaderStandIn({ isEnabled: true });
  const events = [];
  screenReader.focusView = (view) => events.push(`focus: ${view.props['aria-label']}`);
  screenReader.announceText = (text) => events.push(text);
  return { events, options: { render: renderPrompts, services: { screenReader } } };
}

test('a prompt takes the focus, and asks its question only afterwards', async () => {
  const { events, options } = buildOptions();
  await renderBeforeSchedule(options);

  await waitUntilDue();
  await advanceSeconds(3);

  expect(events).toEqual([
    'focus: Watch a story now?',
    expect.stringMatching(/from Claire\. Watch a story now\?/),
  ]);
});

test('a call takes the focus', async () => {
  const { events, options } = buildOptions();
  const { server, owner, senior } = await renderPrompts({ ...options, family: FAMILY_WITH_PLAN });

  await runAndFlush(() => server.ringCall(owner, senior));
  await advanceSeconds(1);

  expect(events).toEqual(['focus: Call with Claire']);
});

test('the night clock says nothing', async () => {
  const { events, options } = buildOptions();
  await renderPrompts({ ...options, settings: { quietHours: { start: '00:01', end: '00:00' } } });

  await advanceSeconds(3);

  expect(events).toEqual([]);
});

describe('a banner that appears on a screen', () => {
  async function listOfflineAnnouncements({ hasCall }) {
    const { events, options } = buildOptions();
    const { server, device, owner, senior } = await renderPrompts({
      ...options,
      member: 'owner',
      family: FAMILY_WITH_PLAN,
      route: 'DeviceStatus',
    });
    if (hasCall) await runAndFlush(() => server.ringCall(senior, owner));

    await act(async () => device.setOnline(false));

    return events.filter((text) => text.includes('offline'));
  }

  test('is announced', async () => {
    expect(await listOfflineAnnouncements({ hasCall: false })).toHaveLength(1);
  });

  test('is not announced below a call', async () => {
    expect(await listOfflineAnnouncements({ hasCall: true })).toEqual([]);
  });
});
