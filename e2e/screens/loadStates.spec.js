import { openTab, tapButton, tapRadio } from '../support/controls.js';
import { rejectRequest, suspendRequests, tapMatchingButton } from '../support/screenActions.js';
import { captureScreen } from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';

/**
 * The screens of a scenario share one launch, during which the API paths that match pathPattern
 * never load. A screen is reached through its tab, then its segment, then each of its buttons.
 */
const SCENARIOS = [
  {
    title: 'tabs and their lists',
    demoData: [],
    pathPattern:
      /^\/(albums|events|group|messages|notice-cards|notifications|schedules|stats|stories)/,
    screens: [
      { name: 'home-family', tab: 'home' },
      { name: 'story-list', tab: 'stories', segment: 'stories' },
      { name: 'album-list', tab: 'stories', segment: 'albums' },
      { name: 'calendar', tab: 'calendar' },
      { name: 'family', tab: 'family' },
      { name: 'contacts', tab: 'family', buttonKeys: ['calls.contacts.title'] },
      { name: 'messages-inbox', tab: 'family', buttonKeys: ['messages.title'] },
      { name: 'noticeboard', tab: 'family', buttonKeys: ['noticeboard.title'] },
      { name: 'schedules', tab: 'family', buttonKeys: ['schedules.title'] },
      { name: 'stats', tab: 'family', buttonKeys: ['stats.title'] },
      { name: 'notifications', tab: 'family', buttonKeys: ['notifications.title'] },
      { name: 'group-plan', tab: 'family', buttonKeys: ['plans.title'] },
    ],
  },
  {
    title: 'screens that need the group',
    demoData: ['messages'],
    pathPattern: /^\/(group\/senior-device|message-senders|stories)$/,
    screens: [
      { name: 'device-status', tab: 'family', buttonKeys: ['care.status.title'] },
      { name: 'guided-picker', tab: 'family', buttonKeys: ['calls.guided.title'] },
      {
        name: 'messages-senders',
        tab: 'family',
        buttonKeys: ['messages.title', 'messages.senders.title'],
      },
    ],
  },
];

async function visitScreens(page, translate, screens, onOpen) {
  for (const { name, tab, segment, buttonKeys = [] } of screens) {
    await openTab(page, translate(`common.tabs.${tab}`));
    if (segment) await tapRadio(page, translate(`stories.list.segments.${segment}`));
    for (const key of buttonKeys) await tapMatchingButton(page, translate(key, { name: 'Rose' }));
    await onOpen(name);
    for (let depth = buttonKeys.length; depth > 0; depth -= 1) {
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
      await expect(retryButton, `Retry on ${name}`).toBeVisible();
      await page.getByRole('heading').last().scrollIntoViewIfNeeded();
      await captureScreen(page, `${name}-error`);
    });
  });
}
