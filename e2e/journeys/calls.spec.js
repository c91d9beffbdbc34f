import { addDays, format } from 'date-fns';
import { createCallActions, expectMediaToArrive } from '../support/calls.js';
import { disconnectNetwork, reconnectNetwork } from '../support/device.js';
import { expect, test } from '../support/fixtures.js';
import { getSlide, readSlideTransform, speakAnswer } from '../support/player.js';
import { createEvent } from '../support/server.js';
import { dragTouch, pinchTouch } from '../support/touch.js';

const SWIPE_OFFSET = { x: -150 };

const SIMULATED_MEDIA = {
  permissions: { defaultStatus: 'granted' },
  callMedia: { isSimulated: true },
};

const getPhoto = (page, number) => page.getByRole('img', { name: `Photo ${number} of` });

/** Resolves with the time at which page first shows text. */
async function waitForDisplayTime(page, text) {
  const timeHandle = await page.waitForFunction(
    (expectedText) => document.body.textContent.includes(expectedText) && Date.now(),
    text,
    { polling: 10 },
  );
  return timeHandle.jsonValue();
}

/** Returns the zoom, and the horizontal fraction of the photo that is at the frame's centre. */
async function readDisplayedViewport(page) {
  const { zoom, offsetX } = await readSlideTransform(page);
  const photoWidth = await getSlide(page).evaluate((frame) => {
    const { naturalWidth, naturalHeight } = frame.querySelector('img');
    return Math.min(frame.offsetWidth, (frame.offsetHeight * naturalWidth) / naturalHeight);
  });
  return { zoom, panX: 0.5 - offsetX / (photoWidth * zoom) };
}

async function startGuidedSession({ createHousehold, openDevice, translate, standIns }) {
  const { answerCall, getButton, openContacts } = createCallActions(translate);
  const { claire, rose } = await createHousehold({ demoData: ['stories'] });
  const [hostPage, seniorPage] = await Promise.all([
    openDevice({ account: claire, apiIndex: 0, standIns }),
    openDevice({ account: rose, apiIndex: 1, viewportName: 'tablet', standIns }),
  ]);
  await openContacts(hostPage);
  await getButton(hostPage, 'calls.guided.title').tap();
  await hostPage.getByRole('button', { name: /^Julie’s new home, \d+ photos/ }).tap();
  await answerCall(seniorPage);
  await expect(getPhoto(seniorPage, 1)).toBeVisible();
  await expect(getPhoto(hostPage, 1)).toBeVisible();
  return { hostPage, seniorPage };
}

async function startVideoCall({ createHousehold, openDevice, translate }) {
  const { answerCall, openContacts, placeCall } = createCallActions(translate);
  const { claire, rose } = await createHousehold({ demoData: [] });
  const [callerPage, seniorPage] = await Promise.all([
    openDevice({ account: claire }),
    openDevice({ account: rose, apiIndex: 1 }),
  ]);
  await openContacts(callerPage);
  await placeCall(callerPage, 'video', 'Rose');
  await answerCall(seniorPage);
  return { callerPage, seniorPage };
}

/** Resolves once the senior's device counts down to answering Claire by itself. */
async function startAutoAnswerCountdown({ createHousehold, openDevice, translate }) {
  const { openContacts, placeCall } = createCallActions(translate);
  const { claire, rose } = await createHousehold({ demoData: [] });
  const settings = { autoAnswerUserIds: [claire.id] };
  const [callerPage, seniorPage] = await Promise.all([
    openDevice({ account: claire, standIns: SIMULATED_MEDIA }),
    openDevice({ account: rose, apiIndex: 1, standIns: SIMULATED_MEDIA, settings }),
  ]);
  await openContacts(callerPage);
  await placeCall(callerPage, 'video', 'Rose');
  await expect(seniorPage.getByText(translate('prompts.voiceHints.call'))).toBeVisible();
  return { callerPage, seniorPage };
}

// Run in order: two video calls at once saturate two cores.
test.describe.configure({ mode: 'default' });

test('acceptance 8: without a plan, Call shows the offer and starts no call', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { openContacts, placeCall } = createCallActions(translate);
  const { claire } = await createHousehold({ plan: 'none', demoData: [] });
  const page = await openDevice({ account: claire });
  const cdpSession = await page.context().newCDPSession(page);
  const sentFrames = [];
  cdpSession.on('Network.webSocketFrameSent', ({ response }) =>
    sentFrames.push(response.payloadData),
  );
  await cdpSession.send('Network.enable');
  await openContacts(page);

  await placeCall(page, 'video', 'Rose');

  await expect(
    page.getByRole('button', { name: translate('plans.offer.buy.share') }),
  ).toBeVisible();
  expect(sentFrames.join()).not.toContain('call:ring');
});

test('acceptance 9: the senior sees slide 3 within 1 s of the swipe, across API processes', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { hostPage, seniorPage } = await startGuidedSession({
    createHousehold,
    openDevice,
    translate,
  });
  await dragTouch(getPhoto(hostPage, 1), SWIPE_OFFSET);
  await expect(getPhoto(seniorPage, 2)).toBeVisible();
  await hostPage.evaluate(() =>
    addEventListener('pointerup', () => (globalThis.swipeEndTimeMs = Date.now()), {
      capture: true,
    }),
  );

  const [displayTimeMs] = await Promise.all([
    waitForDisplayTime(seniorPage, '3 of'),
    dragTouch(getPhoto(hostPage, 2), SWIPE_OFFSET),
  ]);

  await expect(getPhoto(seniorPage, 3)).toBeVisible();
  expect(displayTimeMs - (await hostPage.evaluate(() => globalThis.swipeEndTimeMs))).toBeLessThan(
    1000,
  );
});

test('a guided session restores the same part of the photo after an outage, and ends on Home', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { hostPage, seniorPage } = await startGuidedSession({
    createHousehold,
    openDevice,
    translate,
  });
  // A call without media ends after RECONNECT_TIMEOUT_MS, which the gestures below can outlast.
  await expectMediaToArrive(seniorPage);
  await disconnectNetwork(seniorPage);
  await dragTouch(getPhoto(hostPage, 1), SWIPE_OFFSET);
  await pinchTouch(getPhoto(hostPage, 2), 60, 300);
  await dragTouch(getPhoto(hostPage, 2), { x: 120 });
  const { zoom, panX } = await readDisplayedViewport(hostPage);
  expect(panX).toBeLessThan(0.48);

  await reconnectNetwork(seniorPage);

  await expect(getPhoto(seniorPage, 2)).toBeVisible();
  await expect
    .poll(() => readDisplayedViewport(seniorPage))
    .toEqual({ zoom: expect.closeTo(zoom), panX: expect.closeTo(panX) });
  await expectMediaToArrive(seniorPage);

  const playLogResponse = seniorPage.waitForResponse(
    (response) =>
      response.url().includes('/play-logs/') &&
      response.request().method() === 'PUT' &&
      response.ok(),
  );
  await createCallActions(translate).hangUp(hostPage);
  expect((await playLogResponse).request().postDataJSON().trigger).toBe('guided');
  await expect(
    seniorPage.getByRole('button', { name: translate('home.actions.call'), exact: true }),
  ).toBeVisible();
});

test('after a zoom, Next and Back show both devices the whole photo', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { getButton } = createCallActions(translate);
  const { hostPage, seniorPage } = await startGuidedSession({
    createHousehold,
    openDevice,
    translate,
    standIns: SIMULATED_MEDIA,
  });
  const readZoom = async (page) => (await readSlideTransform(page)).zoom;

  for (const [buttonKey, photoNumber] of [
    ['common.next', 2],
    ['common.back', 1],
  ]) {
    await getButton(hostPage, 'player.zoomIn').tap();
    await expect.poll(() => readZoom(seniorPage)).toBeCloseTo(2.5);

    await getButton(hostPage, buttonKey).tap();

    await expect(getPhoto(seniorPage, photoNumber)).toBeVisible();
    // A late viewport of the previous slide would arrive within this time.
    await seniorPage.waitForTimeout(1000);
    expect(await Promise.all([hostPage, seniorPage].map(readZoom))).toEqual([1, 1]);
  }
});

test('a Decline during a network outage stops an auto-answer', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { getButton } = createCallActions(translate);
  const { callerPage, seniorPage } = await startAutoAnswerCountdown({
    createHousehold,
    openDevice,
    translate,
  });

  await disconnectNetwork(seniorPage);
  await getButton(seniorPage, 'calls.decline').tap();
  await reconnectNetwork(seniorPage);

  await expect(callerPage.getByText(translate('calls.outcomes.declined'))).toBeVisible();
  await expect(getButton(seniorPage, 'home.actions.call')).toBeVisible();
});

test('a spoken "not now" stops an auto-answer', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { callerPage, seniorPage } = await startAutoAnswerCountdown({
    createHousehold,
    openDevice,
    translate,
  });

  await speakAnswer(seniorPage, 'not now');

  await expect(callerPage.getByText(translate('calls.outcomes.declined'))).toBeVisible();
});

test('a video call carries audio and video both ways', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { callerPage, seniorPage } = await startVideoCall({
    createHousehold,
    openDevice,
    translate,
  });

  await Promise.all([expectMediaToArrive(callerPage), expectMediaToArrive(seniorPage)]);
});

test('a call ends when one app restarts', async ({ createHousehold, openDevice, translate }) => {
  const { callerPage, seniorPage } = await startVideoCall({
    createHousehold,
    openDevice,
    translate,
  });
  await expectMediaToArrive(seniorPage);

  await callerPage.reload();

  await expect(seniorPage.getByText(translate('calls.outcomes.connection_lost'))).toBeVisible();
});

test('after the socket returns, a cancelled event is gone and a call rings', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { openContacts, placeCall } = createCallActions(translate);
  const { claire, rose } = await createHousehold({ demoData: [] });
  const start = format(addDays(new Date(), 2), "yyyy-MM-dd'T10:00:00'");
  const eventPath = await createEvent(claire, { title: 'Dentist', start });
  const [callerPage, seniorPage] = await Promise.all([
    openDevice({ account: claire }),
    openDevice({ account: rose }),
  ]);
  await expect(seniorPage.getByText('Dentist')).toBeVisible();

  await disconnectNetwork(seniorPage);
  await claire.api.delete(eventPath);
  await openContacts(callerPage);
  await reconnectNetwork(seniorPage);

  await expect(seniorPage.getByText('Dentist')).toBeHidden();
  await placeCall(callerPage, 'voice', 'Rose');
  await expect(seniorPage.getByText('Your daughter is calling')).toBeVisible();
});
