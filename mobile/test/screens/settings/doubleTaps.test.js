import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPickedFiles } from '../../standIns';
import { renderWithCalendar } from '../../support/calendar';
import {
  fillField,
  getCurrentRoute,
  pressControl,
  tapControl,
  TOUCH_POINT,
} from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { advanceSeconds, renderPlayer, renderWithStory, setActivity } from '../../support/playback';
import { renderApp } from '../../support/renderApp';
import { renderScreen } from '../../support/renderScreen';
import { createAlbumFamily } from '../albums/albumFamily';
import { createPlansFamily } from '../plans/support';
import { renderSend } from '../send/support';
import { renderNewStory, renderStory } from '../stories/editorSteps';
import { createServicesWithPin, PIN } from './support';

const LOCK_DURATION_MS = 600;
const DISTANT_POINT = { pageY: TOUCH_POINT.pageY - 100 };

async function renderGuestPhotos() {
  const { server, owner, album, renderRoute } = createAlbumFamily();
  let photos = ['Julie', 'Marc'].map((guestName) => ({
    albumId: album.id,
    albumTitle: album.title,
    guestName,
    mediaItem: server.addMediaItem(owner),
  }));
  server.addRoute('GET /guest-photos', () => ({ items: photos }));
  server.addRoute('POST /guest-photos/accept', ({ body }) => {
    photos = photos.filter(({ mediaItem }) => !body.mediaIds.includes(mediaItem.id));
  });
  const { device } = await renderRoute('GuestPhotos');
  return { device, countAcceptances: () => server.getRequests('POST /guest-photos/accept').length };
}

async function saveNewCard() {
  await renderWithCalendar({ route: 'Noticeboard' });
  await pressControl('Add a card');
  await fillField('Label', 'Lunch');
  await fillField('Text', 'At noon');
  await tapControl('Save card');
}

async function tapPin(pin) {
  for (const digit of pin) await tapControl(digit);
}

describe('a second tap on a family phone', () => {
  test('does not accept the next guest photo', async () => {
    const { countAcceptances } = await renderGuestPhotos();
    await tapControl('Accept photo 1');
    await advanceTime(200);

    await tapControl('Accept photo 1');

    expect(countAcceptances()).toBe(1);
  });

  test('does not accept the guest photo that a slow response has just moved up', async () => {
    const { device, countAcceptances } = await renderGuestPhotos();
    const releaseResponse = device.holdNextResponse('POST /guest-photos/accept');
    await tapControl('Accept photo 1');
    await advanceTime(100);
    await advanceTime(5000);
    await act(async () => releaseResponse());
    await advanceTime(200);

    await tapControl('Accept photo 1');

    expect(countAcceptances()).toBe(1);
  });

  test('does not stop the recording that the first tap started', async () => {
    const { services } = await renderStory('StoryEditor', { slideCount: 1 });
    await pressControl('Record, Photo 1');

    await tapControl('Start recording');
    await tapControl('Stop');

    expect(services.audioRecorder.isRecording()).toBe(true);
  });

  test('does not reach the screen behind a saved form', async () => {
    await saveNewCard();

    await tapControl('Add a card', { pageX: TOUCH_POINT.pageX + 20 });

    expect(getCurrentRoute().name).toBe('Noticeboard');
  });

  test('does not reach the screen behind a sheet that its backdrop closed', async () => {
    await renderStory('Stories');
    await pressControl('Options for “Picnic”');
    const backdrop = screen.getByTestId('sheet-backdrop', { includeHiddenElements: true });
    fireEvent(backdrop, 'responderRelease', { nativeEvent: TOUCH_POINT });

    await tapControl('Play “Picnic”');

    expect(getCurrentRoute().name).toBe('Stories');
  });

  test('does not reach the screen behind the system picker that it closed', async () => {
    const { services } = await renderSend();
    let closePicker;
    jest
      .spyOn(services.mediaPicker, 'pickMedia')
      .mockReturnValue(new Promise((resolve) => (closePicker = resolve)));
    await tapControl('All photos');
    await advanceTime(5000);
    await act(async () => closePicker([]));
    await advanceTime(200);

    await tapControl('Photo 1', { role: 'checkbox', ...DISTANT_POINT });

    expect(screen.getByRole('checkbox', { name: 'Photo 1' })).not.toBeChecked();
  });

  test('does not offer the picker again while a member’s photo is being saved', async () => {
    const { server, owner } = createPlansFamily();
    const photo = server.addMediaItem(owner);
    server.addRoute('POST /group/members/:id/photo', () => photo);
    const { device, services } = await renderScreen({ server, user: owner, route: 'GroupPlan' });
    services.mediaPicker.pickedFiles = buildPickedFiles(1);
    device.holdNextResponse('POST /group/members/:id/photo');
    await pressControl(/^Margaret/);
    await pressControl('Add a photo');
    await advanceTime(5000);

    await tapControl(/^Margaret/);

    expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull();
  });

  test('does not reach Settings after the last digit of the PIN', async () => {
    await renderScreen({ route: 'Settings', services: await createServicesWithPin() });
    await tapPin(PIN);

    await tapControl('Increase: Text size');

    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  test('does not finish a story whose last slide the first tap opened', async () => {
    await renderPlayer({ member: 'owner', story: { slides: [{}, {}] } });

    await tapControl('Next');
    await tapControl('Finish');

    expect(getCurrentRoute().name).toBe('StoryPlayer');
  });

  test('is covered only around the first, for text fields and gestures too', async () => {
    await saveNewCard();

    expect(screen.getByTestId('input-lock')).toHaveStyle({
      left: TOUCH_POINT.pageX - 44,
      top: TOUCH_POINT.pageY - 44,
      width: 88,
      height: 88,
    });
  });
});

describe('a deliberate tap on a family phone acts', () => {
  test('at once on another part of the screen', async () => {
    await saveNewCard();

    await tapControl('Add a card', DISTANT_POINT);

    expect(getCurrentRoute().name).toBe('NoticeCardEditor');
  });

  test('on the same point after the lock', async () => {
    await saveNewCard();
    await advanceTime(LOCK_DURATION_MS);

    await tapControl('Add a card');

    expect(getCurrentRoute().name).toBe('NoticeCardEditor');
  });

  test('each time on a stepper', async () => {
    await renderScreen({ route: 'Settings' });

    await tapControl('Increase: Text size');
    await tapControl('Increase: Text size');

    expect(screen.getByText('120%')).toBeOnTheScreen();
  });

  test('each time on Next', async () => {
    await renderPlayer({ member: 'owner' });

    await tapControl('Next');
    await tapControl('Next');

    expect(screen.getByText('Third')).toBeOnTheScreen();
  });

  test('on each of several neighbouring photos', async () => {
    await renderNewStory();
    await pressControl(/^All photos/);

    await tapControl('Photo 1', { role: 'checkbox' });
    await tapControl('Photo 2', { role: 'checkbox' });

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('each time on a card that is followed as it moves', async () => {
    const cards = ['A', 'B', 'C'].map((label, order) => ({ label, value: 'Text', order }));
    await renderWithCalendar({ route: 'Noticeboard', cards });

    await tapControl('Move up: C');
    await tapControl('Move up: C', DISTANT_POINT);

    expect(screen.getByRole('button', { name: 'Move up: C' })).toBeDisabled();
  });
});

test('the senior’s second tap is ignored on any part of the screen', async () => {
  await renderPlayer({ render: renderApp });
  await advanceTime(LOCK_DURATION_MS);

  await tapControl('Next');
  await tapControl('Back', DISTANT_POINT);

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

function queryInputLock() {
  return screen.queryByTestId('input-lock');
}

test('the senior’s touches are ignored for 600 ms after a screen opens', async () => {
  await renderPlayer({ render: renderApp });

  await advanceTime(599);
  expect(queryInputLock()).toBeOnTheScreen();
  await advanceTime(1);
  expect(queryInputLock()).toBeNull();
});

test.each(['call', 'reminder', 'prompt'])(
  'the senior’s touches are ignored after a %s closes',
  async (name) => {
    await renderWithStory({ render: renderApp });
    await setActivity(name);
    await advanceSeconds(1);

    await setActivity(null);

    expect(queryInputLock()).toBeOnTheScreen();
  },
);

test('a family phone has no input lock after a screen opens', async () => {
  await renderPlayer({ render: renderApp, member: 'owner' });

  expect(queryInputLock()).toBeNull();
});
