import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderPlayer } from '../../support/playback';

function reportLayout(element, layout) {
  fireEvent(element, 'layout', { nativeEvent: { layout } });
}

test.each([100, 200])('at %d%%, every button of the player shows a word', async (fontScale) => {
  await renderPlayer({ settings: { fontScale } });
  reportLayout(screen.getByText('First'), { width: 358, height: 1000 });

  const words = screen
    .getAllByRole('button')
    .map((button) => within(button).getByText(/\w/).props.children);

  expect(words.sort()).toEqual(['Back', 'Home', 'More', 'Next', 'Play', 'Stop', 'Zoom']);
});

test('at 200%, the label of Next is twice as large in half of the row', async () => {
  await renderPlayer({ settings: { fontScale: 200 } });

  reportLayout(screen.getByRole('button', { name: 'Next' }), { width: 175, height: 92 });

  expect(screen.getByText('Next')).toHaveStyle({ fontSize: 40 });
});
