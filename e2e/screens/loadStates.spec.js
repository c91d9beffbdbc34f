import { openTab, tapButton, tapRadio } from '../support/controls.js';
import { rejectRequest, suspendRequests, tapMatchingButton } from '../support/screenActions.js';
import { captureScreen } from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';

const DEMO_ALBUM_PATTERN = /^(A day in town|Sortie en ville)/;

/**
 * The screens of a scenario share one launch, during which the API paths that match pathPattern
 * never load. A screen is reached through its tab, then its segment, then each of its buttons (a
 * translation key or a RegExp), then its option. largeTextButtons replaces buttons at 200%.
 * backCount presses of Back return to the tab.
 */
const SCENARIOS = [
  {
    title: 'tabs and their lists',
    demoData: [],
    pathPattern:
      /^\/(activity|albums|events|group|messages|notice-cards|notifications|schedules|stats|stories)/,
    screens: [
      { name: 'home-family', tab: 'home' },
      { name: 'story-list', tab: 'stories', segment: 'stories' },
      { name: 'album-list', tab: 'stories', segment: 'albums' },
      { name: 'calendar', tab: 'calendar' },
      { name: 'family', tab: 'family' },
      { name: 'contacts', tab: 'family', buttons: ['calls.contacts.title'] },
      { name: 'messages-inbox', tab: 'family', buttons: ['messages.title'] },
      { name: 'noticeboard', tab: 'family', buttons: ['noticeboard.title'] },
      { name: 'schedules', tab: 'family', buttons: ['schedules.title'] },
      { name: 'stats', tab: 'family', buttons: ['stats.title'] },
      { name: 'history', tab: 'family', buttons: ['activity.history.title'] },
      { name: 'group-plan', tab: 'family', buttons: ['plans.title'] },
    ],
  },
  {
    title: 'screens that need the group',
    demoData: ['messages'],
    pathPattern: /^\/(group\/senior-device|message-senders|stories)$/,
    screens: [
      { name: 'device-status', tab: 'family', buttons: ['care.status.title'] },
      { name: 'guided-picker', tab: 'family', buttons: ['calls.guided.title'] },
      {
        name: 'messages-senders',
        tab: 'family',
        buttons: ['messages.title', 'messages.senders.title'],
      },
    ],
  },
  {
    title: 'guest uploads',
    demoData: ['albums'],
    pathPattern: /^\/(guest-photos|upload-links)$/,
    screens: [
      {
        name: 'upload-link',
        tab: 'stories',
        segment: 'albums',
        buttons: [DEMO_ALBUM_PATTERN, 'albums.link.title'],
        largeTextButtons: [DEMO_ALBUM_PATTERN, 'albums.album.menu', 'albums.link.title'],
        backCount: 2,
      },
      { name: 'guest-review', tab: 'family', buttons: ['activity.history.title', /photos/] },
    ],
  },
  {
    title: 'the editor of a saved story',
    demoData: ['stories'],
    pathPattern: /^\/stories\/[^/]+$/,
    screens: [
      { name: 'story-editor', tab: 'stories', buttons: [/^Options /, 'common.edit'], backCount: 1 },
    ],
  },
  {
    title: 'the editors’ lists',
    demoData: ['stories', 'schedules'],
    pathPattern: /^\/(albums|stories)$/,
    screens: [
      { name: 'schedule-editor', tab: 'family', buttons: ['schedules.title', 'schedules.add'] },
      {
        name: 'story-editor-source',
        tab: 'stories',
        buttons: ['stories.list.newLabels.stories'],
        option: 'stories.source.categories.group',
      },
    ],
  },
];

async function visitScreens(page, translate, screens, onOpen) {
  const hasLargeText = test.info().project.use.fontScale > 100;
  for (const screen of screens) {
    const { name, tab, segment, option, buttons = [], largeTextButtons = buttons } = screen;
    await openTab(page, translate(`common.tabs.${tab}`));
    if (segment) await tapRadio(page, translate(`stories.list.segments.${segment}`));
    for (const button of hasLargeText ? largeTextButtons : buttons) {
      await tapMatchingButton(
        page,
        button instanceof RegExp ? button : translate(button, { name: 'Rose' }),
      );
    }
    if (option) await tapRadio(page, translate(option));
    await onOpen(name);
    for (let depth = screen.backCount ?? buttons.length; depth > 0; depth -= 1) {
      await tapButton(page, translate('common.back'));
    }
  }
}

for (const { title, demoData, pathPattern, screens } of SCENARIOS) {
  test(`loading and error states of ${title}`, async ({
    createHousehold,
    openDevice,
    translate,
  }) => {
    const { claire } = await createHousehold({ demoData });
    let failRequests;
    const page = await openDevice({
      account: claire,
      async beforeLaunch(newPage) {
        failRequests = await suspendRequests(newPage, ({ pathname }) => pathPattern.test(pathname));
      },
    });
    await visitScreens(page, translate, screens, (name) =>
      captureScreen(page, `${name}-loading`, { isLoading: true }),
    );

    await failRequests((route) => rejectRequest(route, 503, 'service_unavailable'));
    const retryButton = page.getByRole('button', { name: translate('common.retry') }).first();
    await visitScreens(page, translate, screens, async (name) => {
      // A screen that opens on a failed query refetches it, which replaces the error for a moment.
      await expect(async () => {
        await expect(retryButton, `Retry on ${name}`).toBeVisible();
        await page.getByRole('heading').last().scrollIntoViewIfNeeded();
      }).toPass({ timeout: 30_000 });
      await captureScreen(page, `${name}-error`);
    });
  });
}
