import { act, screen } from '@testing-library/react-native';
import { getCurrentRoute, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { renderScreen } from '../../support/renderScreen';
import { createHousehold } from './homeHousehold';

const ACTIVE_PLAN = { group: { plan: 'share', planStatus: 'active' } };

async function renderSeniorHome({ server, senior }) {
  const app = await renderScreen({ server, user: senior, route: 'Home' });
  await advanceTime(1000);
  return app;
}

test('Call opens Contacts', async () => {
  await renderSeniorHome(createHousehold(ACTIVE_PLAN));

  await pressControl('Call');

  expect(getCurrentRoute().name).toBe('Contacts');
});

test('Call counts the missed calls', async () => {
  const { server, owner, senior } = createHousehold(ACTIVE_PLAN);
  server.endCall(server.ringCall(owner, senior), 'hung_up', 'missed');

  await renderSeniorHome({ server, senior });

  expect(await screen.findByRole('button', { name: 'Call, 1 missed call' })).toBeOnTheScreen();
});

test('Call is offered without a plan, for call requests', async () => {
  await renderSeniorHome(createHousehold());

  expect(await screen.findByRole('button', { name: 'Call' })).toBeOnTheScreen();
});

test('Call is hidden while the device is offline', async () => {
  const { device } = await renderSeniorHome(createHousehold(ACTIVE_PLAN));
  await screen.findByRole('button', { name: 'Call' });

  await act(async () => device.setOnline(false));

  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

test('Stories opens My stories', async () => {
  await renderSeniorHome(createHousehold({ storyCount: 1 }));

  await pressControl('Stories');

  expect(getCurrentRoute().name).toBe('MyStories');
});

test('Stories is hidden while there is no story', async () => {
  await renderSeniorHome(createHousehold());

  expect(screen.queryByRole('button', { name: 'Stories' })).toBeNull();
});
