import { screen } from '@testing-library/react-native';
import { pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { createFakeServer } from '../../support/fakeServer';
import { renderPrompts } from '../../support/renderScreen';
import { FAMILY_WITH_PLAN } from './callScenarios';

const RELATIVE_NAMES = ['Marc', 'Julie', 'Paul', 'Anne', 'Sophie', 'Emma', 'Lucie'];

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-12T14:00:00-05:00'));
});

/** Claire is the first relative. With missedCallTime, the last relative called then. */
async function renderAvatars({ relativeCount = 1, missedCallTime } = {}) {
  const server = createFakeServer();
  const { owner, senior, group } = server.addFamily(FAMILY_WITH_PLAN);
  const relatives = RELATIVE_NAMES.slice(0, relativeCount - 1).map((displayName) =>
    server.addUser({ displayName, groupId: group.id }),
  );
  if (missedCallTime) {
    const call = server.ringCall(relatives.at(-1) ?? owner, senior, { startedAt: missedCallTime });
    server.endCall(call, 'no_answer', 'missed');
  }
  await renderPrompts({ server, user: senior, route: 'Contacts' });
  await screen.findAllByRole('button', { name: /^Call / });
  return { server, owner };
}

const listAvatarLabels = () =>
  screen.getAllByRole('button', { name: /^Call / }).map(({ props }) => props.accessibilityLabel);

test('one press on an avatar makes one video call', async () => {
  const { server, owner } = await renderAvatars();

  await pressControl('Call Claire, Your daughter');
  await advanceTime(0);

  expect(server.calls).toMatchObject([{ calleeId: owner.id, kind: 'video', state: 'ringing' }]);
});

test.each([
  ['2027-01-12T09:40:00-05:00', 'Called you at 9:40 a.m.'],
  ['2027-01-11T09:40:00-05:00', 'Called you yesterday'],
  ['2027-01-08T09:40:00-05:00', 'Called you on January 8'],
])('a call missed at %s is marked "%s"', async (missedCallTime, expectedText) => {
  await renderAvatars({ missedCallTime });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the senior gets no call history', async () => {
  await renderAvatars({ missedCallTime: '2027-01-12T09:40:00-05:00' });
  await screen.findByText(/^Called you/);

  expect(screen.queryByText('Recent calls')).toBeNull();
});

test('the pages show each of eight relatives once', async () => {
  await renderAvatars({ relativeCount: 8 });
  const labels = listAvatarLabels();

  while (screen.queryByRole('button', { name: 'More' })) {
    await pressControl('More');
    labels.push(...listAvatarLabels());
    await advanceTime(600);
  }

  expect(labels).toEqual([
    'Call Claire, Your daughter',
    ...RELATIVE_NAMES.map((name) => `Call ${name}`),
  ]);
});

test('the screen opens on the page of a missed call', async () => {
  await renderAvatars({ relativeCount: 8, missedCallTime: '2027-01-12T09:40:00-05:00' });

  expect(await screen.findByRole('button', { name: /^Call Lucie, Called you/ })).toBeOnTheScreen();
});
