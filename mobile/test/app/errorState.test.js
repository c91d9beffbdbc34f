import { screen } from '@testing-library/react-native';
import { ErrorState } from '../../src/components';
import { renderScreen } from '../support/renderScreen';

test('the senior is not told to sign in after a rejected request', async () => {
  await renderScreen({
    member: 'senior',
    element: <ErrorState error={{ code: 'invalid_token' }} />,
  });

  expect(screen.getByText('Please try again a little later.')).toBeOnTheScreen();
  expect(screen.queryByText('Please sign in again.')).toBeNull();
});
