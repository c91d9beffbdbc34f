import { screen } from '@testing-library/react-native';
import { advanceSeconds, renderWithStory } from '../../support/playback';
import { renderPrompts } from '../../support/renderScreen';

export const DUE_TIME_MS = Date.parse('2027-01-12T10:00:00-05:00');

/** Renders the prompts 3 seconds before a daily schedule is due. */
export function renderBeforeSchedule(options) {
  jest.setSystemTime(DUE_TIME_MS - 5000);
  return renderWithStory({
    render: renderPrompts,
    family: { group: { timeZone: 'America/Toronto' } },
    prepareServer: ({ server, owner, story }) =>
      server.collections.schedules.storeRow(owner.groupId, {
        storyId: story.id,
        timeOfDay: '10:00',
        days: [0, 1, 2, 3, 4, 5, 6],
        enabled: true,
      }),
    ...options,
  });
}

export function waitUntilDue() {
  return advanceSeconds(3);
}

/** Renders the prompt, open and its question spoken. */
export async function renderSpokenPrompt(options) {
  const app = await renderBeforeSchedule(options);
  await waitUntilDue();
  await app.finishSpeaking();
  return app;
}

export function queryPrompt() {
  return screen.queryByText('Watch a story now?');
}
