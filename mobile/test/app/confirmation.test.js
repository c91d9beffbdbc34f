import { screen } from '@testing-library/react-native';
import { openRoute, pressControl } from '../support/controls';
import { renderScreen } from '../support/renderScreen';

test('an unanswered confirmation closes when another route opens', async () => {
  await renderScreen({ route: 'Profile' });
  await pressControl('Sign out');
  expect(screen.getByText('Sign out of this device?')).toBeOnTheScreen();

  await openRoute('Noticeboard');

  expect(screen.queryByText('Sign out of this device?')).toBeNull();
});
