import { screen } from '@testing-library/react-native';
import { openRoute } from '../../support/controls';
import { advanceSeconds, pressAndWait, renderPlayer } from '../../support/playback';

const QUESTION = 'Continue from this photo?';
const EIGHT_DAYS_MS = 8 * 24 * 3600 * 1000;

/** Leaves a story on slideNumber, and returns the app with reopenStory(params). */
async function leaveStory({ slideCount = 8, slideNumber = 3 } = {}) {
  const app = await renderPlayer({ story: { slides: Array(slideCount).fill({}) } });
  for (let stepCount = 1; stepCount < slideNumber; stepCount += 1) await pressAndWait('Next');
  await pressAndWait('Home');

  async function reopenStory(params) {
    await openRoute('StoryPlayer', { storyId: app.story.id, trigger: 'featured', ...params });
    await advanceSeconds(1);
  }
  return { ...app, reopenStory };
}

test('a long story that was left midway asks aloud whether to resume', async () => {
  const { reopenStory, listSpokenTexts } = await leaveStory();
  await reopenStory();
  expect(listSpokenTexts()).toEqual([QUESTION]);
});

test.each([
  ['Continue', '3 of 8'],
  ['Restart', '1 of 8'],
])('%s shows slide %s', async (label, expectedPosition) => {
  const { reopenStory } = await leaveStory();
  await reopenStory();
  await pressAndWait(label);
  expect(screen.getByText(expectedPosition)).toBeOnTheScreen();
});

test('autoplay resumes without an answer', async () => {
  const { reopenStory, finishSpeaking } = await leaveStory();
  await reopenStory({ autoplay: true });
  await finishSpeaking();
  await advanceSeconds(10);
  expect(screen.getByText('3 of 8')).toBeOnTheScreen();
});

test('leaving the offer keeps it for the next time', async () => {
  const { reopenStory } = await leaveStory();
  await reopenStory();
  await pressAndWait('Home');
  await reopenStory();
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test.each([
  ['a short story', { slideCount: 7 }],
  ['a story left on its second slide', { slideNumber: 2 }],
  ['a story left on its last slide', { slideNumber: 8 }],
])('%s starts at its first slide', async (_name, options) => {
  const { reopenStory } = await leaveStory(options);
  await reopenStory();
  expect(screen.getByText(/^1 of /)).toBeOnTheScreen();
});

test('a story left over a week ago starts at its first slide', async () => {
  const { reopenStory } = await leaveStory();
  jest.setSystemTime(Date.now() + EIGHT_DAYS_MS);
  await reopenStory();
  expect(screen.getByText('1 of 8')).toBeOnTheScreen();
});
