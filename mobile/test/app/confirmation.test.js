import { screen } from '@testing-library/react-native';
import { openRoute, pressControl, renderFamilyApp } from '../support/renderApp';

test('an unanswered confirmation closes when another route opens', async () => {
  await renderFamilyApp({ route: 'Profile' });
  await pressControl('Sign out');
  expect(screen.getByText('Sign out of this device?')).toBeOnTheScreen();

  await openRoute('Noticeboard');

  expect(screen.queryByText('Sign out of this device?')).toBeNull();
});
