import { act } from '@testing-library/react-native';
import { PlayLogger } from '../../../src/navigation/background/serverSync';
import { openRoute } from '../../support/controls';
import {
  advanceSeconds,
  pressAndWait,
  renderPlayer,
  renderWithStory,
  setActivity,
} from '../../support/playback';
import { renderApp } from '../../support/renderApp';

const element = <PlayLogger />;

test.each(['featured', 'manual', 'schedule'])('a %s play is logged once', async (trigger) => {
  const { story, listPlayLogs } = await renderPlayer({ element, params: { trigger } });
  await advanceSeconds(12);
  await pressAndWait('Home');
  expect(listPlayLogs()).toMatchObject([{ storyId: story.id, trigger, secondsWatched: 12 }]);
});

test('a play that is left before the last slide is not completed', async () => {
  const { listPlayLogs } = await renderPlayer({ element });
  await pressAndWait('Home');
  expect(listPlayLogs()).toMatchObject([{ isCompleted: false }]);
});

test('a play that reached the last slide is completed, also after Back', async () => {
  const { listPlayLogs } = await renderPlayer({ element, story: { slides: [{}, {}] } });
  await pressAndWait('Next');
  await pressAndWait('Back');
  await pressAndWait('Home');
  expect(listPlayLogs()).toMatchObject([{ isCompleted: true }]);
});

test('time in a call is not counted as watched', async () => {
  const { listPlayLogs } = await renderPlayer({ element });
  await advanceSeconds(5);
  await setActivity('call');
  await advanceSeconds(20);
  await setActivity(null);
  await pressAndWait('Home');
  expect(listPlayLogs()).toMatchObject([{ secondsWatched: 5 }]);
});

test('an offline play is logged after reconnecting', async () => {
  const { device, listPlayLogs } = await renderPlayer({ element });
  act(() => device.setOnline(false));
  await pressAndWait('Home');
  act(() => device.setOnline(true));
  await advanceSeconds(2);
  expect(listPlayLogs()).toHaveLength(1);
});

test('a play during which the app was killed is logged at the next launch', async () => {
  const { server, device, services, unmount, listPlayLogs } = await renderPlayer({ element });
  await advanceSeconds(15);
  // A killed app runs no cleanup, so nothing more reaches the disk or the server.
  const writeText = jest.spyOn(services.files, 'writeText').mockResolvedValue();
  act(() => device.setOnline(false));
  unmount();
  await advanceSeconds(2);
  writeText.mockRestore();
  device.setOnline(true);

  await renderApp({ server, device });
  await advanceSeconds(2);
  expect(listPlayLogs()).toMatchObject([{ secondsWatched: 10 }]);
});

test('a preview is not logged', async () => {
  const { story, listPlayLogs } = await renderWithStory({ element, member: 'owner' });
  await openRoute('StoryPreview', { story });
  await advanceSeconds(12);
  await pressAndWait('Close');
  expect(listPlayLogs()).toEqual([]);
});
