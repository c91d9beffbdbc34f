import { act, screen } from '@testing-library/react-native';
import { Button } from '../../../src/components';
import { useAlbums } from '../../../src/hooks/albums/useAlbums';
import { buildPickedFiles } from '../../standIns';
import { fillField, getCurrentRoute, pressControl } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { renderScreen } from '../../support/renderScreen';

function CreateAlbumButton() {
  const { createAlbum } = useAlbums();
  return <Button label="Create album" onPress={() => createAlbum('Summer')} />;
}

function renderProfile(options) {
  return renderScreen({ route: 'Profile', ...options });
}

test('Save stores the name and relationship', async () => {
  const { owner } = await renderProfile();

  await fillField('Your name', 'Léa');
  await pressControl('Relationship, Daughter');
  await pressControl('Granddaughter', 'radio');
  await pressControl('Save');

  expect(owner).toMatchObject({ displayName: 'Léa', relationship: 'granddaughter' });
});

test('Save closes the screen', async () => {
  await renderProfile();

  await fillField('Your name', 'Léa');
  await pressControl('Save');

  expect(getCurrentRoute().name).toBe('Home');
});

test('a saved language replaces the device’s language setting', async () => {
  await renderApp({ route: 'Profile', settings: { language: 'en' } });

  await pressControl('Français', 'radio');
  await pressControl('Save');

  expect(await screen.findByRole('tab', { name: 'Accueil' })).toBeOnTheScreen();
});

test.each([
  ['Keep editing', 'Profile'],
  ['Discard', 'Home'],
])('answering "%s" after Back with unsaved text shows %s', async (answer, expectedRouteName) => {
  await renderProfile();
  await fillField('Your name', 'Léa');

  await pressControl('Back');
  await pressControl(answer);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test('a picked photo becomes the profile photo', async () => {
  const { server, owner, services } = await renderProfile();
  const photo = server.addMediaItem(owner);
  server.addRoute('POST /group/members/:id/photo', () => server.updateUser(owner, { photo }).photo);
  services.mediaPicker.pickedFiles = buildPickedFiles(1);

  await pressControl('Add a photo');

  expect(await screen.findByRole('button', { name: 'Change photo', busy: false })).toBeEnabled();
});

test('a rejected photo shows the reason', async () => {
  const { server, services } = await renderProfile();
  services.mediaPicker.pickedFiles = buildPickedFiles(1);
  server.failNext('POST /group/members/:id/photo', { status: 422, code: 'media_corrupt' });

  await pressControl('Add a photo');

  expect(await screen.findByText(/This file is damaged/)).toBeOnTheScreen();
});

test('a confirmed sign-out opens Sign-in', async () => {
  await renderApp({ route: 'Profile' });

  await pressControl('Sign out');
  await pressControl('Sign out');

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('sign-out first warns of unsent changes', async () => {
  const { device } = await renderProfile({ element: <CreateAlbumButton /> });
  await act(async () => device.setOnline(false));
  await pressControl('Create album');

  await pressControl('Sign out');

  expect(screen.getByText(/^1 change has not been sent/)).toBeOnTheScreen();
});

test('a confirmed sign-out of the other devices keeps this one signed in', async () => {
  const { server } = await renderProfile();
  server.addRoute('POST /auth/sign-out-others');

  await pressControl(/^Sign out my other devices/);
  await pressControl('Sign them out');

  expect(await screen.findByText('Your other devices are signed out.')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/sign-out-others')).toHaveLength(1);
  expect(getCurrentRoute().name).toBe('Profile');
});

test('a sign-out of the other devices reports a missing connection', async () => {
  const { device } = await renderProfile();
  await act(async () => device.setOnline(false));

  await pressControl(/^Sign out my other devices/);
  await pressControl('Sign them out');

  expect(await screen.findByText(/can’t reach Veranda/)).toBeOnTheScreen();
});
