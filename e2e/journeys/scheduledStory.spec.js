import { getButton, tapButton } from '../support/controls.js';
import { disconnectNetwork, reconnectNetwork } from '../support/device.js';
import { expect, test } from '../support/fixtures.js';
import {
  advanceToSchedule,
  getScheduleTime,
  keepNewestStory,
  listUtterances,
  SCHEDULE_TIME_OF_DAY,
  scheduleStory,
  speakAnswer,
  waitForDownloads,
  waitForScheduleSync,
} from '../support/player.js';
import { openFamilyRow } from '../support/stats.js';
import { createStoryEditor, GRANTED_PERMISSIONS } from '../support/storyEditor.js';

/** Advances the page's clock in short steps until locator is visible. */
async function advanceUntilVisible(locator) {
  await expect(async () => {
    await locator.page().clock.fastForward(1000);
    expect(await locator.isVisible()).toBe(true);
  }).toPass({ intervals: [100], timeout: 30_000 });
}

async function recordNarration(page, editor, { title }) {
  await editor.openList();
  await editor.pressButton('stories.list.storyMenu', { title });
  await editor.pressButton('common.edit');
  await getButton(page, /^Record,/)
    .first()
    .tap();
  await editor.pressButton('stories.recorder.start');
  await expect(page.getByRole('timer')).not.toHaveText(/0:00/);
  await editor.pressButton('stories.recorder.stop');
  await editor.pressButton('common.done');
  await editor.saveStory();
}

async function addSchedule(page, editor, { title }) {
  await editor.pressButton('stories.list.storyMenu', { title });
  await editor.pressButton('stories.list.schedule');
  await tapButton(page, /^Time,/);
  await page.getByTestId('time-picker').fill(SCHEDULE_TIME_OF_DAY);
  await editor.pressButton('schedules.editor.save');
}

test('acceptance 4: a spoken yes plays a scheduled story and logs it', async ({
  createHousehold,
  openDevice,
  timezoneId,
}) => {
  const { claire, rose } = await createHousehold({ demoData: ['stories'] });
  const story = await keepNewestStory(claire);
  await scheduleStory(claire, story);
  const page = await openDevice({
    account: rose,
    clockTime: getScheduleTime(-60, timezoneId),
    standIns: GRANTED_PERMISSIONS,
  });
  await waitForScheduleSync(page);

  await advanceToSchedule(page);
  await expect(page.getByText('Watch a story now?')).toBeVisible();
  await speakAnswer(page, 'yes');
  await expect(page.getByText(story.slides[0].caption)).toBeVisible();

  const playLogResponse = page.waitForResponse(/\/play-logs\//);
  await tapButton(page, /^Home$/);
  expect(await (await playLogResponse).json()).toMatchObject({
    storyId: story.id,
    deviceUserId: rose.id,
    trigger: 'schedule',
  });
});

test('a recorded story plays on schedule offline, and the family sees the play and the reaction', async ({
  createHousehold,
  openDevice,
  timezoneId,
  translate,
}) => {
  const { claire, rose } = await createHousehold({ demoData: ['stories'] });
  const story = await keepNewestStory(claire);
  const familyPage = await openDevice({ account: claire, standIns: GRANTED_PERMISSIONS });
  const editor = createStoryEditor(familyPage, translate);
  await recordNarration(familyPage, editor, story);
  await addSchedule(familyPage, editor, story);
  const fetchRecordingId = async () =>
    (await claire.api.get(`/stories/${story.id}`)).data.slides[0].recordingId;
  await expect.poll(fetchRecordingId).not.toBeNull();

  const page = await openDevice({
    account: rose,
    clockTime: getScheduleTime(-120, timezoneId),
    standIns: GRANTED_PERMISSIONS,
  });
  await waitForScheduleSync(page);
  await waitForDownloads(page, [
    await fetchRecordingId(),
    ...story.slides.map(({ mediaItemId }) => mediaItemId),
  ]);
  await disconnectNetwork(page);

  await advanceToSchedule(page);
  await speakAnswer(page, 'yes please');
  await page.waitForFunction(() => {
    const { audioPlayer } = globalThis.verandaStandIns;
    return audioPlayer.playedUris.length > 0 && !audioPlayer.isPlaying();
  });
  await advanceUntilVisible(page.getByText('Answer Claire?'));
  await tapButton(page, 'I love it');
  await advanceUntilVisible(page.getByRole('button', { name: story.title }));
  // The first caption is absent, because its recording played.
  const [, ...narrations] = await listUtterances(page);
  expect(narrations.slice(0, 3).map(({ text }) => text)).toEqual([
    ...story.slides.slice(1).map(({ caption }) => caption),
    'Answer Claire?',
  ]);

  await reconnectNetwork(page);
  await editor.openList();
  await expect(familyPage.getByText('Rose loved this story')).toBeVisible();
  await openFamilyRow(familyPage, translate, 'stats.title');
  await expect(getButton(familyPage, /^Plays per day/)).toHaveAccessibleName(/Today: 1\./);
  await expect(getButton(familyPage, new RegExp(`${story.title}, 1 play`))).toBeVisible();
});
