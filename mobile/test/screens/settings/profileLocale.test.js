import { act, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../support/controls';
import { renderApp } from '../../support/renderApp';

async function selectLanguage(label) {
  await pressControl(/^Langu/);
  await pressControl(label, 'radio');
}

test('a language chosen offline reaches the profile after reconnection', async () => {
  const { device, owner } = await renderApp({ route: 'Settings' });
  await act(async () => device.setOnline(false));
  await selectLanguage('Français');

  await act(async () => device.setOnline(true));

  await waitFor(() => expect(owner.language).toBe('fr'));
});

test('a language chosen during the previous request is kept', async () => {
  const { device, owner } = await renderApp({ route: 'Settings' });
  const releaseResponse = device.holdNextResponse('PUT /me');
  await selectLanguage('Français');
  await selectLanguage('English');

  await act(async () => releaseResponse());

  await waitFor(() => expect(owner.language).toBe('en'));
  expect(screen.getByText('Text size')).toBeOnTheScreen();
});

test('a profile without a time zone gets the device’s', async () => {
  const { owner } = await renderApp({ family: { owner: { timeZone: null } } });

  await waitFor(() => expect(owner.timeZone).toBe('America/Toronto'));
});

test('a profile with another time zone keeps it', async () => {
  const { server } = await renderApp({ family: { owner: { timeZone: 'Europe/Paris' } } });

  expect(server.getRequests('PUT /me')).toEqual([]);
});
