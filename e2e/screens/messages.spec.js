import { disconnectNetwork, setViewport } from '../support/device.js';
import { test as baseTest, expect } from '../support/fixtures.js';
import { captureScreen, captureScreenVariants } from '../support/screenCapture.js';

const demoData = ['profiles', 'messages'];

const test = baseTest.extend({
  /** tapButton(page, key) taps the button whose name contains the translation of key. */
  tapButton: ({ translate }, use) =>
    use((page, key) => page.getByRole('button', { name: translate(key) }).tap()),

  openInbox: ({ openDevice, tapButton, translate }, use) =>
    use(async (account) => {
      const page = await openDevice({ account });
      await page.getByRole('tab', { name: translate('common.tabs.family') }).tap();
      await tapButton(page, 'messages.title');
      await expect(page.getByText(translate('messages.number.title'))).toBeVisible();
      return page;
    }),
});

test('message reader', async ({ createHousehold, openDevice, tapButton, translate }) => {
  const { rose } = await createHousehold({ demoData });
  const page = await openDevice({ account: rose, viewportName: 'small' });
  await expect(
    page.getByLabel(translate('home.actions.unreadMessages', { count: 1 })),
  ).toBeVisible();
  await captureScreen(page, 'messages-home-small');
  await setViewport(page, 'phone');

  await tapButton(page, 'home.actions.messages');
  await captureScreenVariants(page, 'messages');
  await tapButton(page, 'common.next');
  await captureScreen(page, 'messages-text');
  await tapButton(page, 'common.next');
  await captureScreen(page, 'messages-unknown');
});

test('message prompt', async ({ createHousehold, openDevice, translate }) => {
  const { rose } = await createHousehold({ demoData });
  const page = await openDevice({
    account: rose,
    settings: { simpleMode: true },
    standIns: { permissions: { defaultStatus: 'granted' } },
  });
  await expect(page.getByText(translate('messages.prompt.question'))).toBeVisible();
  await captureScreenVariants(page, 'messages-prompt');
});

test('inbox and senders', async ({ createHousehold, openInbox, tapButton, translate }) => {
  const page = await openInbox((await createHousehold({ demoData })).claire);
  await captureScreen(page, 'messages-inbox');
  await tapButton(page, 'messages.senders.title');
  await captureScreen(page, 'messages-senders');
  await tapButton(page, 'messages.unknownSender');
  await captureScreen(page, 'messages-sender-editor');

  await tapButton(page, 'common.back');
  await tapButton(page, 'messages.senders.add');
  await page.getByRole('textbox', { name: translate('messages.editor.number') }).fill('555-0117');
  await page.getByRole('textbox', { name: translate('messages.editor.name') }).fill('Léa');
  await tapButton(page, 'common.save');
  await expect(page.getByText(translate('errors.invalid_phone_number'))).toBeVisible();
  await captureScreen(page, 'messages-sender-invalid');
});

test('no messages', async ({ createHousehold, openDevice, openInbox, tapButton, translate }) => {
  const { claire, rose } = await createHousehold({ country: 'FR', demoData: [] });
  const page = await openInbox(claire);
  await captureScreen(page, 'messages-number-countries');
  await claire.api.put('/group/country', { country: 'GB' });
  await tapButton(page, 'messages.number.get');
  await expect(page.getByText(translate('messages.inbox.empty'))).toBeAttached();
  await disconnectNetwork(page);
  await captureScreen(page, 'messages-inbox-empty-offline');

  const seniorPage = await openDevice({ account: rose });
  await tapButton(seniorPage, 'home.actions.messages');
  await captureScreen(seniorPage, 'messages-empty');
});
