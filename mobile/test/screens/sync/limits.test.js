import { act, screen } from '@testing-library/react-native';
import { createLocale } from '../../../src/i18n';
import { MAX_RETRY_DELAY_MS } from '../../../src/utils/taskScheduling';
import { buildPickedFiles } from '../../standIns/photos';
import { renderWithCalendar } from '../../support/calendar';
import { fillField, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { createAlbumFamily } from '../albums/albumFamily';
import { composeGalleryStory, renderNewStory, waitForStoredStory } from '../stories/editorSteps';

const UPLOAD_ROUTE = 'POST /albums/:id/media';

function buildRefusal(resource, limit) {
  return { status: 422, code: 'row_limit_exceeded', resource, limit };
}

async function uploadPhoto(refusal) {
  const { server, services } = await createAlbumFamily().renderRoute('Upload');
  services.mediaPicker.pickedFiles = buildPickedFiles(1);
  server.failNext(UPLOAD_ROUTE, refusal);
  await pressControl('Choose photos');
}

test.each([
  ['en', 'row_limit_exceeded', 'events', 10_000, 'up to 10,000 events'],
  ['fr', 'row_limit_exceeded', 'events', 10_000, 'jusqu’à 10\u202F000 événements'],
  ['en', 'row_limit_exceeded', 'unexpired_notes', 500, 'up to 500 notes at a time'],
  ['en', 'row_limit_exceeded', 'recipes', 5000, 'up to 5,000 of these'],
  ['en', 'text_limit_exceeded', 'events', 8e6, 'up to 8 MB'],
])('%s: %s of %s names the limit', (language, code, resource, limit, expectedText) => {
  const error = { code, details: { resource, limit } };

  expect(createLocale(language).describeError(error)).toContain(expectedText);
});

test('a card past the limit is explained, and Retry saves what was typed', async () => {
  const { server } = await renderWithCalendar({ route: 'Noticeboard', cards: [] });
  server.failNext('PUT /notice-cards/:id', buildRefusal('notice_cards', 500));
  await pressControl('Add a card');
  await fillField('Label', 'Lunch');
  await fillField('Text', 'At noon');
  await pressControl('Save card');

  await screen.findByText(/can have up to 500 cards/);
  await pressControl('Retry');

  expect(server.collections.noticeCards.listRows()).toMatchObject([{ value: 'At noon' }]);
});

test.each([
  ['PUT /albums/:id', 'albums', /up to 7 albums/],
  [UPLOAD_ROUTE, 'media_items', /up to 7 photos, videos and recordings/],
  ['PUT /stories/:id', 'stories', /up to 7 stories/],
])('a story refused at %s is explained, and Retry saves it', async (route, resource, pattern) => {
  const app = await renderNewStory();
  app.server.failNext(route, buildRefusal(resource, 7));
  await composeGalleryStory();
  await pressControl('Save story');

  await screen.findByText(pattern);
  await pressControl('Retry');

  await waitForStoredStory(app.server, { title: 'Picnic' });
});

test('an upload past the limit names it', async () => {
  await uploadPhoto(buildRefusal('media_items', 100_000));

  expect(await screen.findByText(/up to 100,000 photos/)).toBeOnTheScreen();
});

test('an upload waits with its reason while the server’s disk is low', async () => {
  await uploadPhoto({ status: 507, code: 'storage_unavailable' });

  await screen.findByText(/can’t store files right now/);
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(screen.getByText('1 of 1 sent')).toBeOnTheScreen();
});

test('a socket past the limit shows the limit instead of the offline banner', async () => {
  const { server } = await renderWithCalendar({ route: 'Noticeboard', cards: [] });
  const [socket] = server.sockets;
  const data = { code: 'socket_limit_exceeded', limit: 20 };

  await act(() => socket.receiveEvent('connect_error', { data }));

  expect(await screen.findByText(/open on 20 other devices/)).toBeOnTheScreen();
  expect(screen.queryByText(/offline/)).toBeNull();
});
