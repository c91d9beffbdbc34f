import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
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

  expect(words.sort()).toEqual(['Back', 'Home', 'More', 'Next', 'Pause', 'Zoom']);
});

function listButtonNames() {
  return screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
}

test('the player has five controls', async () => {
  await renderPlayer();
  expect(listButtonNames()).toEqual(['Home', 'Zoom in', 'Back', 'Pause', 'Next']);
});

test('a story of one photo has no counter, Back or Next', async () => {
  await renderPlayer({ member: 'owner', story: { slides: [{}] } });
  expect(listButtonNames()).toEqual(['Home', 'Zoom in', 'Play']);
  expect(screen.queryByText('1 of 1')).toBeNull();
});

test('the first slide has the title, who sent the story and when', async () => {
  jest.setSystemTime(new Date('2027-01-14T16:00:00Z'));
  await renderPlayer({ story: { title: 'The lake', publishedAt: '2027-01-13T14:12:00-05:00' } });
  expect(screen.getByRole('heading', { name: 'The lake' })).toBeOnTheScreen();
  expect(screen.getByText('From Claire · Yesterday at 2:12 p.m.')).toBeOnTheScreen();
});

test('a title that is the first sentence of the caption is not repeated', async () => {
  const caption = 'Léa lost a tooth! She is so proud.';
  await renderPlayer({ story: { title: 'Léa lost a tooth!', slides: [{ caption }] } });
  expect(screen.getAllByText(/Léa lost a tooth/)).toHaveLength(1);
  expect(screen.getByText(/^From Claire/)).toBeOnTheScreen();
});

test('at 200%, the label of Next is twice as large in half of the row', async () => {
  await renderPlayer({ settings: { fontScale: 200 } });

  reportLayout(screen.getByRole('button', { name: 'Next' }), { width: 175, height: 92 });

  expect(screen.getByText('Next')).toHaveStyle({ fontSize: 40 });
});

test('at 200%, the title and the sender grow', async () => {
  await renderPlayer({ settings: { fontScale: 200 }, story: { title: 'The lake' } });

  expect(screen.getByText('The lake')).toHaveStyle({ fontSize: 28 });
  expect(screen.getByText(/^From Claire/)).toHaveStyle({ fontSize: 22 });
});

test('the button that leaves the story has the label size of its row', async () => {
  await renderPlayer({ settings: { fontScale: 200 }, story: { slides: [{}] } });

  for (const name of ['Play', 'Answer']) {
    reportLayout(screen.getByRole('button', { name }), { width: 140, height: 92 });
  }

  const { fontSize } = StyleSheet.flatten(screen.getByText('Answer').props.style);
  expect(screen.getByText('Play')).toHaveStyle({ fontSize });
});

test('the counter does not shrink, so it stays on one line', async () => {
  await renderPlayer();
  expect(screen.getByText('1 of 3')).not.toHaveStyle({ flexShrink: 1 });
});
