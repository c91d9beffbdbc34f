import { sendNote, sendPhoto, waitForBacklog } from '../support/arrivals.js';
import { getButton, tapButton } from '../support/controls.js';
import { disconnectNetwork, reconnectNetwork } from '../support/device.js';
import { expect, test } from '../support/fixtures.js';
import { getSlide, keepNewestStory, speakAnswer } from '../support/player.js';
import { waitForRecordedSeconds } from '../support/recorder.js';
import { waitForEmailText } from '../support/server.js';

const standIns = { permissions: { defaultStatus: 'granted' } };

async function listActivityKinds({ api }) {
  return (await api.get('/activity')).data.items.map(({ kind }) => kind);
}

test('two arrivals make one prompt, play in turn, and are each answered', async ({
  createHousehold,
  openDevice,
}) => {
  const { claire, marc, rose } = await createHousehold({ demoData: ['stories'] });
  const story = await keepNewestStory(claire);
  const page = await openDevice({ account: rose, apiIndex: 1, standIns });
  await waitForBacklog(claire);
  await sendPhoto(claire, story);
  await sendPhoto(marc, story);
  await expect(page.getByText('Claire and Marc sent you 2 photos. See them now?')).toBeVisible();

  await speakAnswer(page, 'yes');
  await expect(getSlide(page)).toBeVisible();
  await expect(page.getByText('Answer Claire?')).toBeVisible({ timeout: 40_000 });
  await tapButton(page, 'I love it');
  await expect(page.getByText('Your heart has gone to Claire.')).toBeVisible();

  await expect(page.getByText('Answer Marc?')).toBeVisible({ timeout: 60_000 });
  await tapButton(page, 'Say something');
  await waitForRecordedSeconds(page, 4);
  await tapButton(page, 'Send');
  await expect(page.getByText('Your message has gone to Marc.')).toBeVisible();
  expect(await listActivityKinds(marc)).toContain('voice');
});

test('a call request on a note waits offline, then reaches its author by e-mail', async ({
  createHousehold,
  openDevice,
}) => {
  const { claire, rose } = await createHousehold({ demoData: [], plan: 'none' });
  const page = await openDevice({ account: rose, apiIndex: 1, standIns });
  await sendNote(claire, { text: 'Put the kettle on!' });
  await expect(getButton(page, 'Please call me')).toBeVisible();
  const readNote = async () => (await claire.api.get('/notes')).data.items[0];
  await expect.poll(readNote).toMatchObject({ deliveredAt: expect.any(String), seenAt: null });

  await disconnectNetwork(page);
  await tapButton(page, 'Please call me');
  await expect(page.getByText('Your request hasn’t gone yet.')).toBeVisible();
  await page.reload();
  await expect(getButton(page, /Put the kettle on!/)).toBeVisible();
  await reconnectNetwork(page);

  await waitForEmailText(claire.email, /Rose/);
  expect(await listActivityKinds(claire)).toEqual(['call_request']);
  expect((await readNote()).seenAt).not.toBeNull();
});
