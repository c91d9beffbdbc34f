import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildPickedFiles,
  buildSourceItems,
  createMediaPickerStandIn,
  createPermissionsStandIn,
  createPhotoSourceStandIn,
} from '../../standIns';
import {
  fillField,
  getCurrentRoute,
  pressControl,
  returnHome,
  openRoute,
} from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { waitForStoredStory } from '../stories/editorSteps';
import { recordVoice, renderSend, selectPhoto } from './support';

function waitForStoredNote(server, expectedFields) {
  return waitFor(() => expect(server.collections.notes.listRows()).toMatchObject([expectedFields]));
}

const withPermissions = (options) => ({
  services: { permissions: createPermissionsStandIn(options) },
});

describe('a story', () => {
  test("takes a photo and a sentence in four taps from the family's Home", async () => {
    const { server } = await renderSend({ route: 'Home' });

    await pressControl('Send to Margaret');
    await selectPhoto(2);
    await fillField('Message', 'Léa lost a tooth! She is very proud. ');
    await pressControl('Send 1 photo');

    await waitForStoredStory(server, {
      title: 'Léa lost a tooth!',
      mode: 'photo',
      featured: true,
      slides: [{ caption: 'Léa lost a tooth! She is very proud.' }],
    });
  });

  test('without text is titled with the date', async () => {
    const { server } = await renderSend();

    await selectPhoto(1);
    await pressControl('Send 1 photo');

    await waitForStoredStory(server, { title: 'Sent on March 1, 2027' });
  });

  test('of several photos is narrated by its text and recording', async () => {
    const { server, services } = await renderSend();
    await selectPhoto(3);
    await selectPhoto(1);
    await fillField('Message', 'At the lake');
    await recordVoice(services);

    await pressControl('Send 2 photos');

    await waitForStoredStory(server, {
      mode: 'album',
      narration: 'At the lake',
      recordingId: expect.any(String),
      slides: [{}, {}],
    });
  });

  test.each([
    ['Camera', 'capturedFiles'],
    ['All photos', 'pickedFiles'],
  ])('uploads the file from %s', async (buttonName, resultName) => {
    const mediaPicker = createMediaPickerStandIn({
      [resultName]: buildPickedFiles(1, { kind: 'video' }),
    });
    const { server } = await renderSend({ services: { mediaPicker } });

    await pressControl(buttonName);
    await pressControl('Send 1 video');

    const { slides } = await waitForStoredStory(server, { slides: [{}] });
    expect(server.readMediaItem(slides[0].mediaItemId).kind).toBe('video');
  });

  test('that was sent offline arrives after reconnecting', async () => {
    const { server, device } = await renderSend();
    await selectPhoto(1);
    await act(async () => device.setOnline(false));
    await pressControl('Send 1 photo');
    await screen.findByText('Waiting to send');

    await act(async () => device.setOnline(true));

    await waitForStoredStory(server, { slides: [{}] });
  });

  test('omits a photo that is not on the device, and says so', async () => {
    const { server, services } = await renderSend();
    services.photoSources.local.unavailableRefs.add('photo-1');
    await selectPhoto(1);
    await selectPhoto(2);

    await pressControl('Send 2 photos');

    await screen.findByText(/^One file was left out\. This photo isn’t on this device/);
    await waitForStoredStory(server, { slides: [{}] });
  });

  test('whose only photo is unreadable keeps its text on the screen', async () => {
    const { services } = await renderSend();
    services.photoSources.local.unavailableRefs.add('photo-1');
    await selectPhoto(1);
    await fillField('Message', 'At the lake');

    await pressControl('Send 1 photo');

    await screen.findByText(/^This photo isn’t on this device/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('At the lake');
  });
});

describe('a note', () => {
  test("lasts until the end of the senior's day", async () => {
    const { server } = await renderSend({ family: { group: { timeZone: 'Europe/Paris' } } });
    await fillField('Message', ' 20 minutes late ');

    await pressControl('Send note');

    await waitForStoredNote(server, {
      text: '20 minutes late',
      expiresAt: '2027-03-01T23:00:00.000Z',
    });
  });

  test('lasts longer when the sender chooses', async () => {
    const { server } = await renderSend();
    await fillField('Message', 'Back on Sunday');
    await pressControl('Shown until tonight');
    await pressControl('For a week', 'radio');

    await pressControl('Send note');

    await waitForStoredNote(server, { expiresAt: '2027-03-08T05:00:00.000Z' });
  });

  test("warns when the senior's day is nearly over", async () => {
    jest.setSystemTime(new Date('2027-03-02T04:10Z'));
    await renderSend();

    await fillField('Message', 'Good night');

    await screen.findByText(/^It’s 11:10.p\.m\. there, and this note ends at midnight/);
  });

  test('can be a recording alone', async () => {
    const { server, services } = await renderSend();
    await recordVoice(services);

    await pressControl('Send voice message');

    await waitForStoredNote(server, { text: '', recordingId: expect.any(String) });
  });

  test('over 300 characters is kept whole, and cannot be sent', async () => {
    await renderSend();

    await fillField('Message', 'a'.repeat(301));

    expect(screen.getByText('Too long: 301 of 300 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send note' })).toBeDisabled();
  });

  test('of only spaces cannot be sent', async () => {
    await renderSend();

    await fillField('Message', '  ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('is stored once when its response is lost', async () => {
    const { server, device } = await renderSend();
    device.loseNextResponse('PUT /notes/:id');
    await fillField('Message', 'Hello');

    await pressControl('Send note');

    await screen.findByText('Sent, waiting for Margaret’s device');
    expect(server.collections.notes.appliedWrites).toHaveLength(1);
  });
});

describe('the draft', () => {
  test('survives a restart with its photo and text', async () => {
    const { device, unmount } = await renderSend();
    await selectPhoto(2);
    await fillField('Message', 'At the lake');
    await advanceTime(1000);
    unmount();

    await renderSend({ device });

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('At the lake');
    await screen.findByRole('checkbox', { name: 'Photo 2', checked: true });
  });

  test('is empty again after sending', async () => {
    await renderSend();
    await fillField('Message', 'Hello');
    await pressControl('Send note');
    await screen.findByText('What you sent');
    await returnHome();

    await openRoute('Send');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
  });

  test('is discarded only after a question', async () => {
    await renderSend();
    await fillField('Message', 'Hello');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(getCurrentRoute().name).toBe('Send');
  });

  test('keeps a camera photo in the grid when it is deselected', async () => {
    const mediaPicker = createMediaPickerStandIn({ capturedFiles: buildPickedFiles(1) });
    await renderSend({ services: { mediaPicker } });
    await pressControl('Camera');
    await screen.findByRole('checkbox', { name: 'Photo 13' });

    await selectPhoto(1);

    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(13);
  });
});

describe('the gallery', () => {
  test('is requested on the first visit, without a tap', async () => {
    await renderSend(withPermissions({ statuses: { photos: 'undetermined' } }));

    expect(await screen.findByRole('checkbox', { name: 'Photo 1' })).toBeOnTheScreen();
  });

  test('when denied, leaves the system picker and says so', async () => {
    await renderSend(withPermissions({ statuses: { photos: 'denied' } }));

    await screen.findByText(/^Veranda can’t show your recent photos/);
    expect(screen.getByRole('button', { name: 'All photos' })).toBeEnabled();
  });

  test('of 50,000 photos is not read to its end', async () => {
    const items = buildSourceItems(50_000);
    const local = createPhotoSourceStandIn({
      albums: [{ externalRef: 'all', items }],
      pageSize: 120,
    });
    const listItems = jest.spyOn(local, 'listItems');
    await renderSend({ services: { photoSources: { local } } });

    await screen.findByRole('checkbox', { name: 'Photo 1' });
    await advanceTime(1000);

    expect(listItems.mock.calls.length).toBeLessThanOrEqual(2);
  });

  test('that fails to load offers Retry', async () => {
    const album = { externalRef: 'all', items: buildSourceItems(1), isFailing: true };
    const local = createPhotoSourceStandIn({ albums: [album] });
    await renderSend({ services: { photoSources: { local } } });
    await screen.findByText(/^We couldn’t get these photos/);
    album.isFailing = false;

    await pressControl('Retry');

    expect(await screen.findByRole('checkbox', { name: 'Photo 1' })).toBeOnTheScreen();
  });
});

test("a denied camera points to the device's settings", async () => {
  await renderSend(withPermissions({ statuses: { camera: 'denied' } }));

  await pressControl('Camera');

  expect(await screen.findByText(/^To take a photo, allow the camera/)).toBeOnTheScreen();
});
