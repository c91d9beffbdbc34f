import { screen } from '@testing-library/react-native';
import { pickValue } from '../../support/calendar';
import { openRoute, pressControl } from '../../support/controls';
import { createFakeServer } from '../../support/fakeServer';
import { advanceSeconds } from '../../support/playback';
import { renderPrompts, renderScreen } from '../../support/renderScreen';
import { serveSeniorDevice } from '../../support/seniorDevice';

const NAP_HOURS = { start: '13:00', end: '15:00' };
const NAP_WARNING = 'Never offered: quiet hours are from 1:00 p.m. until 3:00 p.m.';

/** Each of schedules is `{title, ...fields}`, and an earlier one has a lower id. */
function createHousehold(schedules) {
  const server = createFakeServer();
  const { owner, senior, group } = server.addFamily({
    group: { timeZone: 'UTC' },
    senior: { language: 'en' },
  });
  const stories = schedules.map(({ title, ...fields }, index) => {
    const story = server.addStory(owner, { title });
    server.collections.schedules.storeRow(group.id, {
      id: `00000000-0000-4000-8000-00000000000${index}`,
      storyId: story.id,
      days: [0, 1, 2, 3, 4, 5, 6],
      enabled: true,
      ...fields,
    });
    return story;
  });
  serveSeniorDevice(server, group, { values: { quietHours: NAP_HOURS } });
  return { server, owner, senior, stories };
}

async function renderList(schedules) {
  const { server, owner, stories } = createHousehold(schedules);
  await renderScreen({ server, user: owner, route: 'Schedules' });
  await advanceSeconds(1);
  return { server, stories };
}

test('a row in quiet hours says that it is never offered', async () => {
  await renderList([{ title: 'Picnic', timeOfDay: '14:00' }]);

  expect(screen.getByText(NAP_WARNING)).toBeOnTheScreen();
  expect(screen.queryByText('On')).toBeNull();
});

test('the form warns of a time in quiet hours', async () => {
  await renderList([{ title: 'Picnic', timeOfDay: '10:00' }]);
  await pressControl('Add a story time');

  await pickValue('Time', '14:59');

  expect(screen.getByRole('alert')).toHaveTextContent(NAP_WARNING);
});

test('the senior’s device warns from its own quiet hours', async () => {
  const { server, senior } = createHousehold([{ title: 'Picnic', timeOfDay: '23:00' }]);
  const settings = { quietHours: { start: '22:00', end: '07:00' } };

  await renderScreen({ server, user: senior, settings, route: 'Schedules' });

  expect(await screen.findByText(/^Never offered: quiet hours are from 10:00/)).toBeOnTheScreen();
});

test('of two at one minute, each row says which is offered', async () => {
  await renderList([
    { title: 'Picnic', timeOfDay: '10:00', days: [3] },
    { title: 'Wedding', timeOfDay: '10:00' },
  ]);

  expect(
    screen.getByLabelText(/Picnic, Wednesday, Wednesday: offered instead of “Wedding”/),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/Wedding, Every day, Wednesday: “Picnic” at .* is offered instead/),
  ).toBeOnTheScreen();
});

test('the form names the story that is offered, before and after saving', async () => {
  const { stories } = await renderList([
    { title: 'Picnic', timeOfDay: '15:00' },
    { title: 'Wedding', timeOfDay: '18:00' },
  ]);
  const warning = /^Every day: “Picnic” at 3:00\sp\.m\. is offered instead/;

  await openRoute('ScheduleEditor', { storyId: stories[1].id });
  expect(await screen.findByRole('alert')).toHaveTextContent(warning);

  await pressControl('Save story time');
  expect(await screen.findByText(warning)).toBeOnTheScreen();
});

test('a schedule in quiet hours does not displace one just after them', async () => {
  jest.setSystemTime(Date.parse('2027-01-12T14:59:55Z'));
  const { server, senior } = createHousehold([
    { title: 'Picnic', timeOfDay: '14:59' },
    { title: 'Wedding', timeOfDay: '15:00' },
  ]);
  await renderPrompts({ server, user: senior, settings: { quietHours: NAP_HOURS } });

  await advanceSeconds(6);

  expect(screen.getByText('Wedding')).toBeOnTheScreen();
});
