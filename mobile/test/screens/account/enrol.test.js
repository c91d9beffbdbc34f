import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../support/controls';
import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';

function renderEnrol() {
  const server = createFakeServer();
  return renderApp({ server, user: server.addUser({ displayName: null, role: null }) });
}

test('enrolment sends the name, language and role with the device’s zone and country', async () => {
  const { server } = await renderEnrol();

  await fillField('Your name', 'Rose');
  await pressControl('Senior', 'radio');
  await pressControl('Français', 'radio');
  await pressControl('Continuer');

  expect(server.getRequests('PUT /me')[0].body).toEqual({
    displayName: 'Rose',
    language: 'fr',
    role: 'senior',
    timeZone: 'America/Toronto',
    country: 'CA',
  });
});

test('an enrolled family member reaches Home', async () => {
  await renderEnrol();

  await fillField('Your name', 'Claire');
  await pressControl('Continue');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test.each([
  ['blank', '   ', 'Please fill this in.'],
  ['too long', 'a'.repeat(61), 'Please use 60 characters or fewer.'],
])('a name that is %s is refused', async (_description, displayName, expectedMessage) => {
  await renderEnrol();

  await fillField('Your name', displayName);
  await pressControl('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a failed enrolment can be sent again without retyping', async () => {
  const { server } = await renderEnrol();
  server.failNext('PUT /me', { status: 503, code: 'service_unavailable' });
  await fillField('Your name', 'Claire');
  await pressControl('Continue');
  expect(await screen.findByRole('alert')).toHaveTextContent(/unavailable right now/);

  await pressControl('Continue');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
