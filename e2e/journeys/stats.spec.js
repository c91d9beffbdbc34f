import { randomUUID } from 'node:crypto';
import { openTab } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';
import { getSlide, keepNewestStory } from '../support/player.js';
import { openFamilyRow } from '../support/stats.js';

function logPlay({ api }, story) {
  return api.put(`/play-logs/${randomUUID()}`, {
    storyId: story.id,
    startedAt: new Date().toISOString(),
    secondsWatched: 20,
    trigger: 'featured',
  });
}

function readBarHeights(page) {
  return page
    .getByTestId('daily-play-bars')
    .locator('div')
    .evaluateAll((elements) =>
      elements
        .filter(({ style }) => style.backgroundImage.includes('gradient'))
        .map(({ offsetHeight }) => offsetHeight),
    );
}

test('acceptance 11: five plays show as 5 on the bar of today', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { claire, rose } = await createHousehold({ demoData: ['stories'] });
  const story = await keepNewestStory(claire);
  await Promise.all(Array.from({ length: 5 }, () => logPlay(rose, story)));
  const page = await openDevice({ account: claire });

  await openFamilyRow(page, translate, 'stats.title');

  const chart = page.getByRole('button', { name: 'Plays per day' });
  await expect(chart).toHaveAccessibleName(/Today: 5\./);
  await expect(chart.getByText('5', { exact: true })).toBeVisible();
  await expect.poll(() => readBarHeights(page)).toEqual([...Array(29).fill(3), 150]);
  await expect(page.getByRole('button', { name: `${story.title}, 5 plays` })).toBeVisible();

  await logPlay(rose, story);
  await expect(chart).toHaveAccessibleName(/Today: 6\./);
});

test('a reaction notifies the author, and its row opens the story', async ({
  createHousehold,
  openDevice,
}) => {
  const { claire, rose } = await createHousehold({ demoData: ['stories'] });
  const story = await keepNewestStory(claire);
  const page = await openDevice({ account: claire });
  await openTab(page, 'Family');
  const historyRow = page.getByRole('button', { name: 'History' });
  await expect(historyRow).toContainText('2 new');

  await rose.api.put(`/story-reactions/${randomUUID()}`, { storyId: story.id });

  await expect
    .poll(() =>
      page.evaluate(() => globalThis.verandaStandIns.notifications.presentedNotifications),
    )
    .toMatchObject([{ title: 'Rose loved your story', body: story.title }]);
  await expect(historyRow).toContainText('3 new');
  await historyRow.tap();
  await page.getByRole('button', { name: `Loved “${story.title}”` }).tap();
  await expect(getSlide(page)).toBeVisible();
});
