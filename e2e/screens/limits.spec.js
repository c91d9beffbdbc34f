import { connectSocket } from '../../benchmarks/support/clients.mjs';
import { createAlbum, createAlbumActions, readPhoto } from '../support/albums.js';
import { fillTextbox, openTab, tapButton } from '../support/controls.js';
import { rejectRequest, tapMatchingButton } from '../support/screenActions.js';
import { captureScreen, captureScreenVariants } from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';
import { getTestServer } from '../support/server.js';

const ALBUM_MEDIA_URL = '**/albums/*/media';
const SOCKET_LIMIT = 20;

function rejectWrites(page, urlPattern, ...errorResponse) {
  return page.route(urlPattern, (route) =>
    ['PUT', 'POST'].includes(route.request().method())
      ? rejectRequest(route, ...errorResponse)
      : route.fallback(),
  );
}

test('a card past the limit', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: ['notice_cards'] });
  const page = await openDevice({ account: claire });
  const details = { resource: 'notice_cards', limit: 500 };
  await rejectWrites(page, '**/notice-cards/*', 422, 'row_limit_exceeded', details);
  await openTab(page, translate('common.tabs.family'));
  await tapMatchingButton(page, translate('noticeboard.title'));
  await tapButton(page, translate('noticeboard.add'));
  await fillTextbox(page, translate('noticeboard.editor.label'), 'Pharmacie');
  await fillTextbox(page, translate('noticeboard.editor.value'), '514 555-0188');
  await tapButton(page, translate('noticeboard.editor.save'));

  await expect(
    page.getByText(translate('limits.row_limit_exceeded.notice_cards', details)),
  ).toBeVisible();
  await captureScreenVariants(page, 'limit-card');
});

test('uploads past the storage limits', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  await createAlbum(claire, 'Summer');
  const page = await openDevice({ account: claire });
  const albums = createAlbumActions(page, translate);
  await albums.openAlbumList();
  await albums.openAlbum('Summer');

  await rejectWrites(page, ALBUM_MEDIA_URL, 413, 'client_storage_exceeded');
  await albums.uploadFiles([readPhoto('family')]);
  await page.getByText(translate('errors.client_storage_exceeded')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'limit-shared-storage');
  await rejectWrites(page, ALBUM_MEDIA_URL, 507, 'storage_unavailable');
  await albums.uploadFiles([readPhoto('friends')], 'albums.upload.pickMore');
  await page.getByText(translate('albums.upload.states.serverFull')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'limit-disk');
});

test('an address that cannot sign up', async ({ openDevice, translate }) => {
  const page = await openDevice();
  await rejectWrites(page, '**/auth/code', 403, 'sign_up_restricted');
  await fillTextbox(page, translate('account.signIn.email'), 'lea@example.com');
  await tapButton(page, translate('account.signIn.sendCode'));

  await page.getByText(translate('errors.sign_up_restricted')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'limit-sign-up');
});

test('a device past the socket limit', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: ['events'] });
  const sockets = await Promise.all(
    Array.from({ length: SOCKET_LIMIT }, () => connectSocket(getTestServer().apiUrls[0], claire)),
  );
  const page = await openDevice({ account: claire });
  await openTab(page, translate('common.tabs.calendar'));

  await expect(
    page.getByText(translate('errors.socket_limit_exceeded', { limit: SOCKET_LIMIT })).last(),
  ).toBeVisible();
  await captureScreen(page, 'limit-sockets');
  sockets.forEach((socket) => socket.close());
});
