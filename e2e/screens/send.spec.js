import { createAlbum, createAlbumActions, uploadPhoto } from '../support/albums.js';
import { tapButton } from '../support/controls.js';
import { disconnectNetwork } from '../support/device.js';
import {
  captureAfterText,
  captureScreen,
  captureScreenVariants,
} from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';
import { createSendActions } from '../support/send.js';

const TEXTS = {
  en: { caption: 'Léa lost her first tooth this morning!', note: 'I will be 20 minutes late.' },
  fr: { caption: 'Léa a perdu sa première dent ce matin !', note: 'J’aurai 20 minutes de retard.' },
};
const HOUR_MS = 60 * 60 * 1000;
const GRANTED_PERMISSIONS = { permissions: { defaultStatus: 'granted' } };

test('Send, and the state of a story', async ({
  createHousehold,
  language,
  openDevice,
  translate,
}) => {
  const { claire, rose } = await createHousehold({ demoData: ['profiles'] });
  const page = await openDevice({ account: claire, standIns: GRANTED_PERMISSIONS });
  const send = createSendActions(page, translate);

  await send.openSend();
  await expect(send.getPhoto(1)).toBeVisible();
  await captureScreen(page, 'send-empty');
  await send.getPhoto(1).tap();
  await send.typeMessage(TEXTS[language].caption);
  await captureScreenVariants(page, 'send');

  await send.pressButton('send.submit.photo', { count: 1 });
  await captureAfterText(page, translate('send.states.sent', { name: 'Rose' }), 'sent-story');
  const [story] = (await claire.api.get('/stories')).data.items;
  await rose.api.put(`/story-reactions/${crypto.randomUUID()}`, { storyId: story.id });
  await send.pressButton('common.done');
  await expect(page.getByText(translate('send.states.seenToday', { time: '' }))).toBeVisible();
  await captureScreen(page, 'sent-on-home');
});

test('A note', async ({ createHousehold, language, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: ['profiles', 'stories', 'exchange'] });
  const page = await openDevice({ account: claire, standIns: GRANTED_PERMISSIONS });
  const send = createSendActions(page, translate);

  await send.openSend();
  await send.typeMessage(TEXTS[language].note);
  await send.recordVoice();
  await captureScreenVariants(page, 'send-note');
  await send.pressButton('send.duration.summaries.1');
  await captureScreen(page, 'send-note-duration');
  await page.getByRole('radio', { name: translate('send.duration.options.3') }).tap();
  await send.typeMessage(TEXTS[language].note.repeat(13));
  await captureScreen(page, 'send-note-too-long');

  await send.typeMessage(TEXTS[language].note);
  await disconnectNetwork(page);
  await send.pressButton('send.submit.note');
  await expect(page.getByText(translate('send.states.offline')).last()).toBeVisible();
  await captureScreenVariants(page, 'sent');
  await page
    .getByRole('button', { name: translate('send.note.withdraw') })
    .first()
    .tap();
  await captureScreen(page, 'sent-withdraw');
});

test('A note that expired unseen', async ({ createHousehold, language, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: ['profiles'] });
  const formatPastTime = (hourCount) => new Date(Date.now() - hourCount * HOUR_MS).toISOString();
  const note = {
    text: TEXTS[language].note,
    updatedAt: formatPastTime(9),
    expiresAt: formatPastTime(1),
  };
  await claire.api.put(`/notes/${crypto.randomUUID()}`, note);
  const page = await openDevice({ account: claire });
  const state = page.getByText(translate('send.states.expired'));
  await state.evaluate((text) => text.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'sent-expired-on-home');

  await state.tap();

  await captureAfterText(page, translate('send.sent.title'), 'sent-expired');
  await tapButton(page, translate('send.expiredNote.withdraw'));
  await captureScreen(page, 'sent-expired-deletion');
});

test('Send without the gallery', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const standIns = { permissions: { defaultStatus: 'granted', statuses: { photos: 'denied' } } };
  const page = await openDevice({ account: claire, standIns });

  await createSendActions(page, translate).openSend();

  await captureAfterText(page, translate('send.gallery.denied'), 'send-denied');
});

test('An album that no story shows', async ({
  createHousehold,
  fontScale,
  openDevice,
  translate,
}) => {
  const { claire } = await createHousehold({ demoData: [] });
  await uploadPhoto(claire, await createAlbum(claire, 'Summer'), 'family');
  const page = await openDevice({ account: claire, standIns: GRANTED_PERMISSIONS });
  const albums = createAlbumActions(page, translate);
  await albums.openAlbumList();
  await albums.openAlbum('Summer');
  const hasLargeText = fontScale > 100;
  if (hasLargeText) await albums.pressButton('albums.album.menu');
  const offerLabel = translate('send.album.show', { name: 'Rose' });
  await captureAfterText(page, offerLabel, 'album-show-offer');

  await tapButton(page, offerLabel);

  await captureAfterText(page, translate('send.states.sent', { name: 'Rose' }), 'album-shown');
});
