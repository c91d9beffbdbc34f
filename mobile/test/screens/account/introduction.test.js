import { screen } from '@testing-library/react-native';
import { getCurrentRoute, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { createFakeServer } from '../../support/fakeServer';
import { renderScreen } from '../../support/renderScreen';

const LINK_NAME = /^Introduce yourself to Margaret/;

const queryLink = () => screen.queryByRole('button', { name: LINK_NAME });

async function renderInviteeHome(profile) {
  const server = createFakeServer();
  const { group } = server.addFamily();
  const user = server.addUser({ groupId: group.id, ...profile });
  await renderScreen({ server, user, route: 'Home' });
  await advanceTime(1000);
  return user;
}

test('an invited relative chooses a relationship from Home, and returns there', async () => {
  const user = await renderInviteeHome();
  await pressControl(LINK_NAME);
  expect(screen.getByText('Next, who are you to Margaret?')).toBeOnTheScreen();

  await pressControl('Son', 'radio');
  await advanceTime(1000);

  expect(user.relationship).toBe('son');
  expect(getCurrentRoute().name).toBe('Home');
});

test('Continue without a relationship removes the link from Home', async () => {
  await renderInviteeHome();
  await pressControl(LINK_NAME);

  await pressControl('Continue');
  await advanceTime(1000);

  expect(getCurrentRoute().name).toBe('Home');
  expect(queryLink()).toBeNull();
});

test('a relative who has a relationship gets no link', async () => {
  await renderInviteeHome({ relationship: 'son' });

  expect(queryLink()).toBeNull();
});

test('the owner gets no link', async () => {
  const server = createFakeServer();
  await renderScreen({ server, user: server.addFamily().owner, route: 'Home' });
  await advanceTime(1000);

  expect(queryLink()).toBeNull();
});
