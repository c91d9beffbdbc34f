import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../support/controls';
import { renderScreen } from '../support/renderScreen';

test.each([
  [500, 1],
  [300, 0],
])('a message %d high in a sheet body 300 high has %d More button(s)', async (height, count) => {
  await renderScreen({ route: 'DeleteAccount' });
  await pressControl('Delete everything');
  const message = screen.getByText(/This can’t be undone/);

  fireEvent(message, 'layout', { nativeEvent: { layout: { width: 390, height: 300 } } });
  fireEvent(message, 'contentSizeChange', 390, height);

  expect(screen.queryAllByRole('button', { name: 'More' })).toHaveLength(count);
});
