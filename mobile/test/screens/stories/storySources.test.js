import { screen } from '@testing-library/react-native';
import {
  buildSourceItems,
  createCloudSourceStandIn,
  createPermissionsStandIn,
  createPhotoSourceStandIn,
  createScreenReaderStandIn,
} from '../../standIns';
import { getCurrentRoute, openRoute, pressControl } from '../../support/controls';
import { setAppState } from '../../support/playback';
import { renderScreen } from '../../support/renderScreen';
import { renderNewStory, renderStory } from './editorSteps';

const ACTIVE_PLAN = { group: { plan: 'share', planStatus: 'active' } };

function buildPermissionOptions(status) {
  return { services: { permissions: createPermissionsStandIn({ statuses: { photos: status } }) } };
}

function buildCloudServices({ isLinked = true, ...albumFields } = {}) {
  const albums = [
    { externalRef: 'trip', title: 'Trip', items: buildSourceItems(12), ...albumFields },
  ];
  const cloudSource = createCloudSourceStandIn({
    displayName: 'Cirrus',
    isLinked,
    albums,
    pageSize: 5,
  });
  return { photoSources: { local: createPhotoSourceStandIn(), cloud_a: cloudSource } };
}

async function openCloudAlbum() {
  await pressControl('Online', 'radio');
  await pressControl(/^Trip/);
}

test('the photo permission is requested only after its explanation', async () => {
  const { services } = await renderNewStory(buildPermissionOptions('undetermined'));
  expect(services.permissions.requestedNames).not.toContain('photos');

  await pressControl('Continue');

  expect(await screen.findByText('All photos')).toBeOnTheScreen();
});

test('group albums stay usable when the photo permission is denied', async () => {
  await renderStory('Stories', {}, buildPermissionOptions('denied'));
  await openRoute('StoryEditor');

  await pressControl('Use a family album');
  await pressControl(/^Summer/);

  expect(await screen.findAllByRole('checkbox')).toHaveLength(3);
});

test('the gallery appears after the permission is granted in the system’s settings', async () => {
  const { services } = await renderNewStory(buildPermissionOptions('denied'));

  await pressControl('Open Settings');
  services.permissions.setStatus('photos', 'limited');
  await setAppState('active');

  expect(services.permissions.openedSettingsCount).toBe(1);
  expect(await screen.findByText('All photos')).toBeOnTheScreen();
});

test('cloud albums are not offered without cloud sources', async () => {
  await renderNewStory();

  expect(screen.queryByText('Online')).toBeNull();
});

test('linking a service lists its albums', async () => {
  await renderNewStory({ services: buildCloudServices({ isLinked: false }) });
  await pressControl('Online', 'radio');

  await pressControl('Link a service');
  await pressControl('Link Cirrus');
  await pressControl('Back');

  expect(await screen.findByText('Trip')).toBeOnTheScreen();
});

test('a service is unlinked after a confirmation', async () => {
  await renderScreen({ route: 'PhotoServices', services: buildCloudServices() });

  await pressControl('Unlink Cirrus');
  await pressControl('Unlink');

  expect(await screen.findByText('Not linked')).toBeOnTheScreen();
});

test('Select all covers every page of a cloud album', async () => {
  await renderNewStory({ family: ACTIVE_PLAN, services: buildCloudServices() });
  await openCloudAlbum();
  await screen.findByRole('button', { name: 'Select all', busy: false });

  await pressControl('Select all');

  expect(screen.getByText('12 selected')).toBeOnTheScreen();
});

test.each([
  [{ items: [] }, 'This album has no photos yet.'],
  [{ isFailing: true }, 'We couldn’t get these photos. Please try again.'],
])('a cloud album with %j says so', async (albumFields, expectedMessage) => {
  await renderNewStory({ family: ACTIVE_PLAN, services: buildCloudServices(albumFields) });

  await openCloudAlbum();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a cloud album shows the offer to a family account without the plan', async () => {
  await renderNewStory({ services: buildCloudServices() });

  await openCloudAlbum();

  expect(getCurrentRoute().name).toBe('PlanOffer');
});

test('a cloud album needs no plan on the senior’s device', async () => {
  await renderScreen({ member: 'senior', route: 'StoryEditor', services: buildCloudServices() });

  await openCloudAlbum();

  expect(await screen.findByText('Select all')).toBeOnTheScreen();
});

test('a screen reader announces the number of selected photos', async () => {
  const screenReader = createScreenReaderStandIn({ isEnabled: true });
  await renderNewStory({ services: { screenReader } });
  await pressControl(/^All photos/);

  await pressControl('Select all');

  expect(screenReader.announcedTexts.at(-1)).toMatch(/^\d+ selected$/);
});
