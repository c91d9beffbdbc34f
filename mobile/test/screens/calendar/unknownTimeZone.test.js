import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';

test.each(['Home', 'Family'])('%s renders when Intl rejects the group’s zone', async (route) => {
  await renderApp({ route, family: { group: { timeZone: 'Europe/Unknown' } } });

  expect(await screen.findByText(/in Unknown$/, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: route })).toBeSelected();
});
