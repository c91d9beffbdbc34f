import { act, waitFor } from '@testing-library/react-native';
import { renderSeniorApp } from '../support/renderApp';

test('a launch keeps the image cache', async () => {
  const imageCache = { clearCache: jest.fn().mockResolvedValue(true) };

  await renderSeniorApp({ services: { imageCache } });

  expect(imageCache.clearCache).not.toHaveBeenCalled();
});

test('a revoked session clears the image cache', async () => {
  const imageCache = { clearCache: jest.fn().mockResolvedValue(true) };
  const { server, senior } = await renderSeniorApp({ services: { imageCache } });

  await act(async () => server.rejectSessions(senior, 'session_revoked'));

  await waitFor(() => expect(imageCache.clearCache).toHaveBeenCalledTimes(1));
});
