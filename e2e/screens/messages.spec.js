import { writeFile } from 'node:fs/promises';
import { fillTextbox, openTab, tapButton } from '../support/controls.js';
import { disconnectNetwork, setViewport } from '../support/device.js';
import { tapMatchingButton } from '../support/screenActions.js';
import {
  captureScreen,
  captureScreenVariants,
  captureSeniorScreen,
} from '../support/screenCapture.js';
import { test as baseTest, expect, SENIOR_TAG } from '../support/screenFixtures.js';
import { sendMessage } from '../support/server.js';

const demoData = ['profiles', 'messages'];

const test = baseTest.extend({
  openInbox: ({ openDevice, translate }, use) =>
    use(async (account) => {
      const page = await openDevice({ account });
      await openTab(page, translate('common.tabs.family'));
      await tapMatchingButton(page, translate('messages.title'));
      await expect(page.getByText(translate('messages.number.title'))).toBeVisible();
      return page;
    }),
});

test('message reader', async ({ createHousehold, openDevice, translate }) => {
  const { claire, rose } = await createHousehold({ demoData });
  const page = await openDevice({ account: rose, viewportName: 'small' });
  await tapButton(page, translate('common.no'));
  await expect(
    page.getByLabel(translate('home.actions.unreadMessages', { count: 1 })),
  ).toBeVisible();
  await captureScreen(page, 'messages-home-small');
  await setViewport(page, 'phone');

  await tapMatchingButton(page, translate('home.actions.messages'));
  await captureScreenVariants(page, 'messages');
  await tapMatchingButton(page, translate('common.next'));
  await captureScreen(page, 'messages-text');
  await tapMatchingButton(page, translate('common.next'));
  await expect(page.getByText(translate('messages.unknownSenderAdvice'))).toBeVisible();
  await captureScreen(page, 'messages-unknown');

  const { items } = (await claire.api.get('/messages')).data;
  await claire.api.delete(`/messages/${items.find(({ sender }) => !sender.name).id}`);
  await expect(page.getByText(translate('messages.removed.title'))).toBeVisible();
  await captureScreenVariants(page, 'messages-removed');
});

test('attachments that were left out', async ({ createHousehold, openDevice, translate }) => {
  const { claire, rose } = await createHousehold({ demoData });
  const { phoneNumber } = (await claire.api.get('/group')).data;
  const [audioPath, cardPath] = ['voice.amr', 'card.vcf'].map((name) =>
    test.info().outputPath(name),
  );
  await writeFile(audioPath, '#!AMR\n');
  await writeFile(cardPath, 'BEGIN:VCARD');
  await sendMessage('', '--to', phoneNumber, '--photo', audioPath, '--photo', cardPath);
  const page = await openDevice({ account: rose });
  await tapButton(page, translate('common.no'));

  await tapMatchingButton(page, translate('home.actions.messages'));
  await expect(page.getByText(translate('messages.rejected.audio', { count: 1 }))).toBeVisible();
  await captureScreenVariants(page, 'messages-attachments');
});

test(
  'message prompt, and the message that it opens',
  SENIOR_TAG,
  async ({ createHousehold, openDevice, translate }) => {
    const { rose } = await createHousehold({ demoData });
    const page = await openDevice({
      account: rose,
      standIns: { permissions: { defaultStatus: 'granted' } },
    });
    await expect(page.getByText(translate('messages.prompt.question'))).toBeVisible();
    await captureScreenVariants(page, 'messages-prompt');

    await tapButton(page, translate('common.yes'));
    await expect(page.getByText(translate('messages.title'), { exact: true }).last()).toBeVisible();
    await captureSeniorScreen(page, 'messages-offered');
  },
);

test('inbox and senders', async ({ createHousehold, openInbox, translate }) => {
  const page = await openInbox((await createHousehold({ demoData })).claire);
  await captureScreen(page, 'messages-inbox');
  await tapMatchingButton(page, translate('common.delete'));
  await captureScreen(page, 'messages-delete');
  await tapButton(page, translate('common.cancel'));
  await tapMatchingButton(page, translate('messages.senders.title'));
  await captureScreen(page, 'messages-senders');
  await tapMatchingButton(page, translate('messages.unknownSender'));
  await captureScreen(page, 'messages-sender-editor');

  await tapMatchingButton(page, translate('common.back'));
  await tapMatchingButton(page, translate('messages.senders.add'));
  await fillTextbox(page, translate('messages.editor.number'), '555-0117');
  await fillTextbox(page, translate('messages.editor.name'), 'Léa');
  await tapMatchingButton(page, translate('common.save'));
  await expect(page.getByText(translate('errors.invalid_phone_number'))).toBeVisible();
  await captureScreen(page, 'messages-sender-invalid');
});

test('no messages', async ({ createHousehold, openDevice, openInbox, translate }) => {
  const { claire, rose } = await createHousehold({ country: 'FR', demoData: [] });
  const page = await openInbox(claire);
  await captureScreen(page, 'messages-number-countries');
  await claire.api.put('/group/country', { country: 'GB' });
  await tapMatchingButton(page, translate('messages.number.get'));
  await expect(page.getByText(translate('messages.inbox.empty'))).toBeAttached();
  await disconnectNetwork(page);
  await captureScreen(page, 'messages-inbox-empty-offline');

  const seniorPage = await openDevice({ account: rose });
  await tapMatchingButton(seniorPage, translate('home.actions.messages'));
  await captureScreen(seniorPage, 'messages-empty');
});
