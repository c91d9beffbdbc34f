import { fireEvent, screen } from '@testing-library/react-native';
import { flushPromises, getCurrentRoute } from '../../support/controls';
import { renderScreen } from '../../support/renderScreen';

test('a VoiceOver double tap on the corner opens Settings', async () => {
  await renderScreen({ member: 'senior', route: 'Home' });

  fireEvent(screen.getByLabelText('Settings'), 'accessibilityTap');
  await flushPromises();

  expect(getCurrentRoute().name).toBe('Settings');
});
