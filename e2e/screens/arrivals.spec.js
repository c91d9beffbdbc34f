import { sendNote, sendPhoto, waitForBacklog } from '../support/arrivals.js';
import { getButton, tapButton } from '../support/controls.js';
import { disconnectNetwork, setViewport } from '../support/device.js';
import { keepNewestStory } from '../support/player.js';
import { waitForRecordedSeconds } from '../support/recorder.js';
import { tapMatchingButton } from '../support/screenActions.js';
import { captureScreen, captureSeniorScreen } from '../support/screenCapture.js';
import { expect, LONG_WORD_TITLE, SENIOR_TAG, test } from '../support/screenFixtures.js';

const standIns = { permissions: { defaultStatus: 'granted' } };
const LONG_NOTE = `${LONG_WORD_TITLE}. ${'We will bring soup and the photos from the lake. '.repeat(6)}`;

/** Captures the senior's sizes, and then a small phone and a phone in landscape. */
async function captureAllSizes(page, name, options) {
  await captureSeniorScreen(page, name, options);
  if (test.info().project.use.seniorViewportNames) return;
  for (const viewportName of ['small', 'landscape']) {
    await setViewport(page, viewportName);
    await captureScreen(page, `${name}--${viewportName}`, options);
  }
  await setViewport(page, 'phone');
}

/** Stops the timeouts of the answer pages, which are shorter than a series of captures. */
function extendPageTimeouts(page) {
  return page.evaluate(() => globalThis.verandaStandIns.screenReader.setState({ isEnabled: true }));
}

test('arrival and answer', SENIOR_TAG, async ({ createHousehold, openDevice, translate }) => {
  const { claire, rose } = await createHousehold({ demoData: ['profiles', 'stories'] });
  const story = await keepNewestStory(claire);
  const page = await openDevice({ account: rose, standIns });
  await waitForBacklog(claire);
  await sendPhoto(claire, story);
  await expect(getButton(page, translate('common.yes'))).toBeVisible();
  await captureAllSizes(page, 'arrival');

  await extendPageTimeouts(page);
  await tapButton(page, translate('common.yes'));
  const voiceButton = getButton(page, translate('prompts.replies.actions.voice'));
  await expect(voiceButton).toBeVisible({ timeout: 60_000 });
  await captureAllSizes(page, 'answer');

  await voiceButton.tap();
  // A shorter recording can hold too few of the fake microphone's beeps to count as sound.
  await waitForRecordedSeconds(page, 4);
  await captureAllSizes(page, 'answer-recording', { isAnimated: true });
  await tapButton(page, translate('prompts.replies.recorder.send'));
  const sentText = translate('prompts.replies.sent.voice', { name: 'Claire' });
  await expect(page.getByText(sentText)).toBeVisible();
  await captureSeniorScreen(page, 'answer-sent');
});

test('notes', SENIOR_TAG, async ({ createHousehold, openDevice, translate }) => {
  const { claire, rose } = await createHousehold({ demoData: ['profiles'] });
  await sendNote(claire, { text: 'I’m running 20 minutes late. Put the kettle on!' });
  const page = await openDevice({ account: rose, standIns });
  const okayButton = getButton(page, translate('prompts.replies.okay'));
  await expect(okayButton).toBeVisible();
  await captureAllSizes(page, 'note');
  await okayButton.tap();

  await sendNote(claire, { text: LONG_NOTE.slice(0, 300) });
  await expect(page.getByRole('dialog').getByText(LONG_WORD_TITLE)).toBeVisible();
  await captureAllSizes(page, 'note-longest');
});

test('a recorded note', SENIOR_TAG, async ({ createHousehold, openDevice, translate }) => {
  const { rose } = await createHousehold({ demoData: ['profiles', 'notice_cards', 'exchange'] });
  const page = await openDevice({ account: rose, standIns });
  await expect(getButton(page, translate('prompts.notes.replay'))).toBeAttached();
  await captureSeniorScreen(page, 'note-recording');

  await tapButton(page, translate('prompts.replies.okay'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureSeniorScreen(page, 'note-on-noticeboard');
});

test('a call request', SENIOR_TAG, async ({ createHousehold, openDevice, translate }) => {
  const { rose } = await createHousehold({ demoData: ['profiles'], plan: 'none' });
  const page = await openDevice({ account: rose, standIns });
  await tapMatchingButton(page, translate('home.actions.call'));
  await captureSeniorScreen(page, 'call-request-faces');

  await extendPageTimeouts(page);
  await disconnectNetwork(page);
  await tapMatchingButton(page, translate('prompts.replies.contacts.label', { name: 'Claire' }));
  await expect(page.getByText(translate('prompts.replies.queued.call_request'))).toBeVisible();
  await captureAllSizes(page, 'call-request-queued');
});
