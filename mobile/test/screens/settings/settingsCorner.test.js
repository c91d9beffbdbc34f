import { fireEvent, screen } from '@testing-library/react-native';
import { flushPromises, getCurrentRoute, renderSeniorApp } from '../../support/renderApp';

test('a VoiceOver double tap on the corner opens Settings', async () => {
  await renderSeniorApp();

  fireEvent(screen.getByLabelText('Settings'), 'accessibilityTap');
  await flushPromises();

  expect(getCurrentRoute().name).toBe('Settings');
});
