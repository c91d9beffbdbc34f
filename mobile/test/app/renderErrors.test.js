import { screen } from '@testing-library/react-native';
import { FullScreenOverlay } from '../../src/components';
import { useCurrentRoute } from '../../src/context/AppNavigationContext';
import * as upcomingEventsModule from '../../src/hooks/calendar/useUpcomingEvents';
import * as statsModule from '../../src/hooks/stats/useStats';
import { FAMILY_WITH_PLAN, runAndFlush } from '../screens/calls/callScenarios';
import {
  fillField,
  getCurrentRoute,
  openRoute,
  pressControl,
  returnHome,
} from '../support/controls';
import { advanceSeconds } from '../support/playback';
import { renderApp } from '../support/renderApp';

function ThrowAlways() {
  throw new Error('Injected render error');
}

function ThrowOnProfile() {
  return useCurrentRoute().name === 'Profile' ? <ThrowAlways /> : null;
}

const FAILING_OVERLAY = (
  <FullScreenOverlay label="Prompt">
    <ThrowOnProfile />
  </FullScreenOverlay>
);

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

/** Makes every caller of the hook fail to render, until mockRestore() is called on the result. */
function injectHookError(hookModule, hookName) {
  return jest.spyOn(hookModule, hookName).mockImplementation(ThrowAlways);
}

async function renderActiveCall(options) {
  const { server, owner, senior } = await renderApp({
    member: 'senior',
    family: FAMILY_WITH_PLAN,
    ...options,
  });
  const call = await runAndFlush(() => server.ringCall(owner, senior));
  await pressControl('Answer');
  return call;
}

test('the device returns to Home by itself after an error in a screen', async () => {
  injectHookError(statsModule, 'useStats');
  await renderApp({ member: 'senior' });

  await openRoute('Stats');
  await advanceSeconds(1);

  expect(getCurrentRoute().name).toBe('Home');
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('a Home that keeps failing still has its clock, Call button and Settings button', async () => {
  injectHookError(upcomingEventsModule, 'useUpcomingEvents');
  await renderApp({ member: 'senior', family: FAMILY_WITH_PLAN });

  await advanceSeconds(5);

  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('Home is remounted until it renders', async () => {
  const hookSpy = injectHookError(upcomingEventsModule, 'useUpcomingEvents');
  const settings = { announcesArrivals: false };
  const { server, owner } = await renderApp({ member: 'senior', settings });
  await runAndFlush(() => server.addStory(owner, { title: 'Picnic' }));
  await advanceSeconds(3);
  expect(screen.queryByText('Picnic')).toBeNull();

  hookSpy.mockRestore();
  await advanceSeconds(10);

  expect(screen.getByText('Picnic')).toBeOnTheScreen();
});

test('a call can be answered while Home fails', async () => {
  injectHookError(upcomingEventsModule, 'useUpcomingEvents');

  const call = await renderActiveCall();
  await advanceSeconds(3);

  expect(call.state).toBe('active');
});

test('an error in a background component leaves the current screen open', async () => {
  await renderApp({ member: 'senior', element: <ThrowOnProfile /> });

  await openRoute('Profile');

  expect(screen.getByText('Your profile')).toBeOnTheScreen();
});

test('an error in an overlay does not end a call', async () => {
  const call = await renderActiveCall({ element: FAILING_OVERLAY });

  await openRoute('Profile');
  await advanceSeconds(3);

  expect(call.state).toBe('active');
  expect(screen.getByRole('button', { name: 'End call' })).toBeOnTheScreen();
});

test('an overlay that keeps failing leaves the form below it usable', async () => {
  await renderApp({ member: 'senior', element: FAILING_OVERLAY, route: 'Profile' });

  await fillField('Your name', 'Rosie');
  await advanceSeconds(3);

  expect(screen.getByDisplayValue('Rosie')).toBeOnTheScreen();
});

test('an overlay opens again once it renders', async () => {
  await renderApp({ member: 'senior', element: FAILING_OVERLAY, route: 'Profile' });

  await returnHome();
  await advanceSeconds(3);

  expect(screen.getByLabelText('Prompt')).toBeOnTheScreen();
});
