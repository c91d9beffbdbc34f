import { getButton, openTab, tapButton } from '../support/controls.js';
import { disconnectNetwork, reconnectNetwork } from '../support/device.js';
import { expect, test as baseTest } from '../support/fixtures.js';
import { getSlide, speakAnswer } from '../support/player.js';
import { waitForRecordedSeconds } from '../support/recorder.js';
import { createSendActions } from '../support/send.js';

const SENTENCE = 'Léa lost her first tooth!';
const QUESTION = 'Claire sent you a photo. See it now?';
const STORY_END_TIMEOUT_MS = 40_000;
const standIns = { permissions: { defaultStatus: 'granted' } };

const test = baseTest.extend({
  /** Claire's phone and Rose's tablet, on different API processes, with nothing sent yet. */
  devices: async ({ createHousehold, openDevice, translate }, use, testInfo) => {
    testInfo.slow();
    const { claire, rose } = await createHousehold({ demoData: [], plan: 'none' });
    let firstListResponse;
    const tablet = await openDevice({
      account: rose,
      apiIndex: 1,
      standIns,
      viewportName: 'tablet',
      beforeLaunch(page) {
        firstListResponse = page.waitForResponse((response) => response.url().endsWith('/stories'));
      },
    });
    // A story in the first list would be the device's backlog, which is not announced.
    await firstListResponse;
    const phone = await openDevice({ account: claire, standIns, settings: { autoReturnSec: 600 } });
    await use({ phone, tablet, send: createSendActions(phone, translate) });
  },
});

const getDeliveryState = (phone, text) => phone.getByText(text).last();

/** Takes the four taps, and returns to Home. */
async function sendPhotoWithSentence({ phone, send }) {
  await send.openSend();
  await send.getPhoto(1).tap();
  await phone.getByRole('textbox', { name: 'Message' }).tap();
  await phone.keyboard.type(SENTENCE);
  await tapButton(phone, 'Send 1 photo');
  await tapButton(phone, 'Done');
}

async function watchAndAnswerAloud(tablet) {
  await speakAnswer(tablet, 'yes');
  await expect(getSlide(tablet)).toBeVisible();
  await expect(tablet.getByText(SENTENCE).last()).toBeVisible();
  await expect(tablet.getByText('Answer Claire?')).toBeVisible({ timeout: STORY_END_TIMEOUT_MS });
  await tapButton(tablet, 'Say something');
  await waitForRecordedSeconds(tablet, 4);
  await tapButton(tablet, 'Send');
}

async function playFullReply(phone) {
  await tapButton(phone, /^Play the voice message/);
  await expect(getButton(phone, 'Stop the voice message')).toBeVisible();
  await expect(getButton(phone, /^Play the voice message/)).toBeVisible({ timeout: 15_000 });
  await expect(phone.getByText('Can’t be played right now')).toBeHidden();
}

test('a photo is sent, watched after a spoken yes, and answered by voice', async ({ devices }) => {
  const { phone, tablet } = devices;

  await sendPhotoWithSentence(devices);
  await expect(tablet.getByText(QUESTION)).toBeVisible();
  await expect(getDeliveryState(phone, 'On Rose’s device')).toBeVisible();

  await watchAndAnswerAloud(tablet);
  await expect(tablet.getByText('Your message has gone to Claire.')).toBeVisible();
  await expect(getDeliveryState(phone, /^Seen at \d/)).toBeVisible();
  await playFullReply(phone);
});

test('the exchange completes when the senior is offline for the arrival and the answer', async ({
  devices,
}) => {
  const { phone, tablet } = devices;
  await disconnectNetwork(tablet);
  await sendPhotoWithSentence(devices);
  await expect(getDeliveryState(phone, 'Sent, waiting for Rose’s device')).toBeVisible();

  await reconnectNetwork(tablet);
  await expect(getDeliveryState(phone, 'On Rose’s device')).toBeVisible();
  await expect(tablet.getByText(QUESTION)).toBeVisible();

  await disconnectNetwork(tablet);
  await watchAndAnswerAloud(tablet);
  await expect(tablet.getByText(/^Your message hasn’t gone yet/)).toBeVisible();
  await expect(getDeliveryState(phone, 'On Rose’s device')).toBeVisible();

  await tablet.reload();
  await reconnectNetwork(tablet);
  await expect(getDeliveryState(phone, /^Seen at \d/)).toBeVisible();
  await playFullReply(phone);
});

test('a note that was written offline is read, and then withdrawn', async ({ devices }) => {
  const { phone, tablet, send } = devices;
  await send.openSend();
  await disconnectNetwork(phone);
  await send.typeMessage('20 minutes late');
  await tapButton(phone, 'Send note');
  await expect(getDeliveryState(phone, 'Will go when you’re online')).toBeVisible();

  await reconnectNetwork(phone);
  await tapButton(tablet, 'Okay');
  await expect(getDeliveryState(phone, /^Seen at \d/)).toBeVisible();
  await expect(getButton(tablet, /20 minutes late/)).toBeVisible();

  await tapButton(phone, 'Withdraw');
  await tapButton(phone, 'Withdraw note');
  await expect(tablet.getByText('20 minutes late')).toBeHidden();
});

test('a photo shared from another app reaches the senior', async ({ devices }) => {
  const { phone, tablet } = devices;
  await openTab(phone, 'Calendar');

  await phone.evaluate(() => {
    const { incomingShares, photoSources } = globalThis.verandaStandIns;
    const [{ previewUri: uri }] = photoSources.local.albums[0].items;
    incomingShares.emitShare({ files: [{ uri, kind: 'photo', mimeType: 'image/jpeg' }] });
  });
  await tapButton(phone, 'Send 1 photo');

  await expect(tablet.getByText(QUESTION)).toBeVisible();
});
