import { act, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('a launch keeps the image cache', async () => {
  const imageCache = { clearCache: jest.fn().mockResolvedValue(true) };

  await renderApp({ member: 'senior', services: { imageCache } });

  expect(imageCache.clearCache).not.toHaveBeenCalled();
});

test('a revoked session clears the image cache', async () => {
  const imageCache = { clearCache: jest.fn().mockResolvedValue(true) };
  const { server, senior } = await renderApp({ member: 'senior', services: { imageCache } });

  await act(async () => server.rejectSessions(senior, 'session_revoked'));

  await waitFor(() => expect(imageCache.clearCache).toHaveBeenCalledTimes(1));
});
