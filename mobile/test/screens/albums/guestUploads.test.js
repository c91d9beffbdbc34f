import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { pressControl } from '../../support/controls';
import { createAlbumFamily } from './albumFamily';

const LINK_URL = 'http://veranda.test/guest/upload#token';

/** Serves the upload link routes. With linkFields, the album already has a link. */
function renderLinkScreen(linkFields) {
  const { server, owner, album, renderRoute } = createAlbumFamily();
  const link = {
    id: randomUUID(),
    albumId: album.id,
    creatorId: owner.id,
    url: LINK_URL,
    expiresAt: addDays(new Date(), 14).toISOString(),
    photoCount: 0,
    maxPhotoCount: 200,
    isFull: false,
  };
  const links = linkFields ? [{ ...link, ...linkFields }] : [];
  server.addRoute('GET /upload-links', () => ({ items: links }));
  server.addRoute('POST /albums/:id/upload-links', () => {
    links.push(link);
    return link;
  });
  server.addRoute(`DELETE /upload-links/${link.id}`, () => {
    links.pop();
  });
  return renderRoute('UploadLink');
}

/** Opens the review of two pending photos from their album. */
async function renderReviewScreen() {
  const { server, owner, album, renderRoute } = createAlbumFamily();
  let photos = ['Julie', null].map((guestName) => ({
    albumId: album.id,
    albumTitle: album.title,
    guestName,
    mediaItem: server.addMediaItem(owner),
  }));
  const mediaIds = photos.map(({ mediaItem }) => mediaItem.id);
  server.addRoute('GET /guest-photos', () => ({ items: photos }));
  function removePhotos({ body }) {
    photos = photos.filter(({ mediaItem }) => !body.mediaIds.includes(mediaItem.id));
  }
  server.addRoute('POST /guest-photos/accept', removePhotos);
  server.addRoute('POST /guest-photos/reject', removePhotos);
  await renderRoute('Album');
  await pressControl('2 photos to review');
  return { server, mediaIds };
}

test('Share sends the URL of a new link', async () => {
  const { services } = await renderLinkScreen();

  await pressControl('Create a link');
  await pressControl('Share the link');

  expect(services.sharing.sharedTexts).toEqual([expect.stringContaining(LINK_URL)]);
});

test.each([
  ['Turn off the link', {}],
  ['Turn off a former member’s link', { creatorId: null }],
])('"%s" revokes the link after a confirmation', async (rowTitle, linkFields) => {
  await renderLinkScreen(linkFields);

  await pressControl(rowTitle);
  await pressControl('Turn off');

  await screen.findByText('The link is off');
  await waitFor(() => expect(screen.queryByText(rowTitle)).not.toBeOnTheScreen());
});

test('an expired link is not offered', async () => {
  await renderLinkScreen({ expiresAt: addDays(new Date(), -1).toISOString() });

  expect(await screen.findByRole('button', { name: 'Create a link' })).toBeOnTheScreen();
});

test('a full link cannot be shared', async () => {
  await renderLinkScreen({ isFull: true });

  expect(await screen.findByRole('button', { name: 'Share the link' })).toBeDisabled();
});

test('accepting one photo leaves the other to review', async () => {
  const { server, mediaIds } = await renderReviewScreen();

  await pressControl('Accept photo 1');

  await waitFor(() => expect(screen.queryByText('From Julie')).toBeNull());
  expect(screen.getByText('From a guest')).toBeOnTheScreen();
  expect(server.getRequests('POST /guest-photos/accept')).toMatchObject([
    { body: { mediaIds: [mediaIds[0]] } },
  ]);
});

test('Reject all sends every listed photo after a confirmation', async () => {
  const { server, mediaIds } = await renderReviewScreen();

  await pressControl('Reject all');
  await screen.findByText('Reject 2 photos?');
  await pressControl('Reject and delete');

  await screen.findByText('All caught up');
  expect(server.getRequests('POST /guest-photos/reject')).toMatchObject([{ body: { mediaIds } }]);
});

describe('a failed acceptance', () => {
  beforeEach(async () => {
    const { server } = await renderReviewScreen();
    server.failNext('POST /guest-photos/accept', { status: 503, code: 'service_unavailable' });
    await pressControl('Accept all');
  });

  test('is reported', async () => {
    expect(await screen.findByText(/Veranda is unavailable/)).toBeOnTheScreen();
  });

  test('keeps the photos', async () => {
    await screen.findByText(/Veranda is unavailable/);

    expect(screen.getByText('From Julie')).toBeOnTheScreen();
  });
});
