import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import {
  CuedScrollView,
  ErrorState,
  FittedImage,
  QueryState,
  ScaledText,
  ScreenFrame,
  ScreenList,
  SegmentedProgress,
} from '../../src/components';
import { pressControl } from '../support/controls';
import { renderScreen } from '../support/renderScreen';

const NETWORK_ERROR = { code: 'network_error' };

function reportLayout(element, layout) {
  fireEvent(element, 'layout', { nativeEvent: { layout } });
}

async function renderImageInWideTile(imageSize) {
  await renderScreen({
    member: 'senior',
    element: <FittedImage uri="file:///photo.jpg" label="Photo" imageSize={imageSize} />,
  });
  reportLayout(screen.getByLabelText('Photo'), { width: 358, height: 200 });
  return screen.UNSAFE_getAllByType(Image).map(({ props }) => props);
}

function renderQueryState(query, isEmpty) {
  return renderScreen({
    member: 'senior',
    element: (
      <QueryState query={query} isEmpty={isEmpty} emptyState={<ScaledText>No rows</ScaledText>}>
        <ScaledText>Cached rows</ScaledText>
      </QueryState>
    ),
  });
}

test('a portrait in a wide tile is shown whole over a blurred copy', async () => {
  const images = await renderImageInWideTile({ width: 3000, height: 4000 });

  expect(images).toMatchObject([{ blurRadius: expect.any(Number) }, { contentFit: 'contain' }]);
});

test('a landscape photo in a wide tile is cropped towards the top', async () => {
  const images = await renderImageInWideTile({ width: 4000, height: 3000 });

  expect(images).toMatchObject([{ contentFit: 'cover', contentPosition: { top: '15%' } }]);
});

test('cached rows stay visible after a failed refetch', async () => {
  await renderQueryState({ error: NETWORK_ERROR }, false);

  expect(screen.getByText('Cached rows')).toBeOnTheScreen();
});

test('a loading query shows the skeleton in place of the empty state', async () => {
  await renderQueryState({ isLoading: true }, true);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('No rows')).toBeNull();
});

test('Retry refetches a failed query', async () => {
  const refetch = jest.fn();
  await renderQueryState({ error: NETWORK_ERROR, refetch }, true);

  await pressControl('Retry');

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('1,000 segments are drawn as one bar', async () => {
  await renderScreen({
    member: 'senior',
    element: <SegmentedProgress label="Slides" segmentCount={1000} completedCount={250} />,
  });

  expect(screen.getByLabelText('Slides')).toHaveAccessibilityValue({ now: 25, max: 100 });
  expect(screen.getByLabelText('Slides').children).toHaveLength(1);
});

test('a list of 1,000 rows mounts only the first ones', async () => {
  const rows = Array.from({ length: 1000 }, (_, index) => `Row ${index}`);
  await renderScreen({
    member: 'senior',
    element: (
      <ScreenFrame body="fixed">
        <ScreenList
          hasTextFields
          data={rows}
          renderItem={({ item }) => <ScaledText>{item}</ScaledText>}
        />
      </ScreenFrame>
    ),
  });

  expect((await screen.findAllByText(/^Row/)).length).toBeLessThan(30);
});

test.each([
  [900, 1],
  [600, 0],
])('content %d high in a frame 600 high has %d More button(s)', async (height, expectedCount) => {
  await renderScreen({ member: 'senior', element: <CuedScrollView testID="content" /> });

  reportLayout(screen.getByTestId('content'), { width: 390, height: 600 });
  fireEvent(screen.getByTestId('content'), 'contentSizeChange', 390, height);

  expect(screen.queryAllByRole('button', { name: 'More' })).toHaveLength(expectedCount);
});

test('the senior is not told to sign in after a rejected request', async () => {
  await renderScreen({
    member: 'senior',
    element: <ErrorState error={{ code: 'invalid_token' }} />,
  });

  expect(screen.getByText('Please try again a little later.')).toBeOnTheScreen();
  expect(screen.queryByText('Please sign in again.')).toBeNull();
});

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
