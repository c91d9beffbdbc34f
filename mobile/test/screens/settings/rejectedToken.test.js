import { act, waitFor } from '@testing-library/react-native';
import { fillField, pressControl, renderSeniorApp } from '../../support/renderApp';

test('a device with a rejected token and a forgotten PIN can be paired again', async () => {
  const { server, owner, senior } = await renderSeniorApp({ route: 'PinReset' });
  await act(async () => server.rejectSessions(senior, 'invalid_token'));

  await fillField('Pairing code', server.addPairingCode(owner));
  await pressControl('Continue');
  await pressControl('Pair this device');

  await waitFor(() => expect(server.getSockets(senior)).toHaveLength(1));
});
