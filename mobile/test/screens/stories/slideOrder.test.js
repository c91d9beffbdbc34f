import { act, fireEvent, screen } from '@testing-library/react-native';
import Sortable from 'react-native-sortables';
import { createScreenReaderStandIn } from '../../standIns';
import { fillField, pressControl } from '../../support/controls';
import { createFakeServer } from '../../support/fakeServer';
import { renderScreen } from '../../support/renderScreen';
import { renderStory, waitForStoredStory } from './editorSteps';

// Reanimated warns that the grid's scroll view has no native tag, which Jest never gives it.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

async function renderOrderStep(captions, options) {
  const app = await renderStory('StoryEditor', { captions: [...captions] }, options);
  await pressControl('Reorder');
  return app;
}

async function saveAndReadCaptions(server) {
  await pressControl('Done');
  await pressControl('Save story');
  const { slides } = await waitForStoredStory(server, { version: 2 });
  return slides.map(({ caption }) => caption);
}

/** Jest performs no layout, so this reports the end of a drag. A journey makes a real one. */
function dropTile(fromIndex, toIndex) {
  const { data, onDragEnd } = screen.UNSAFE_getByType(Sortable.Grid.type).props;
  return act(async () => onDragEnd({ key: data[fromIndex], fromIndex, toIndex }));
}

test('a dragged photo is saved at its new position, with its caption', async () => {
  const { server } = await renderOrderStep('abcde');

  await dropTile(3, 1);

  expect(await saveAndReadCaptions(server)).toEqual([...'adbce']);
});

test.each([
  ['moveFirst', 'cabde', 1],
  ['moveEarlier', 'acbde', 2],
  ['moveLater', 'abdce', 4],
  ['moveLast', 'abdec', 5],
])(
  'the screen-reader action %s moves a photo and says where',
  async (actionName, expectedOrder, position) => {
    const screenReader = createScreenReaderStandIn({ isEnabled: true });
    const { server } = await renderOrderStep('abcde', { services: { screenReader } });

    fireEvent(screen.getByLabelText('Options for photo 3'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(screenReader.announcedTexts.at(-1)).toBe(`Moved to position ${position}`);
    expect(await saveAndReadCaptions(server)).toEqual([...expectedOrder]);
  },
);

test('a typed position moves a photo without a drag', async () => {
  const { server } = await renderOrderStep('abcde');
  await pressControl('Options for photo 5');

  await fillField('Move to position (1 to 5)', ' 2 ');
  await pressControl('Move');

  expect(await saveAndReadCaptions(server)).toEqual([...'aebcd']);
});

test.each(['', '0', '6', '1.5', 'two'])('the position "%s" is refused', async (text) => {
  await renderStory('StoryEditor', { captions: [...'abcde'] });
  await pressControl('Options for photo 1');

  await fillField('Move to position (1 to 5)', text);
  await pressControl('Move');

  expect(screen.getByText('Enter a number from 1 to 5.')).toBeOnTheScreen();
});

test('the order can be reversed', async () => {
  const { server } = await renderOrderStep('abc');

  await pressControl('Reverse the order');

  expect(await saveAndReadCaptions(server)).toEqual([...'cba']);
});

test('a photo can be removed from the grid', async () => {
  const { server } = await renderOrderStep('abc');

  await pressControl('Options for photo 2');
  await pressControl('Remove from story');

  expect(await saveAndReadCaptions(server)).toEqual([...'ac']);
});

test('a drag on the second page of a long story stays on that page', async () => {
  const { server } = await renderOrderStep(
    Array.from({ length: 123 }, (_value, index) => `${index + 1}`),
  );
  await pressControl(/^Photos shown/);
  await pressControl('121 to 123', 'radio');

  await dropTile(2, 0);

  expect((await saveAndReadCaptions(server)).slice(-4)).toEqual(['120', '123', '121', '122']);
});

describe('the reading language', () => {
  async function renderEditor(seniorLanguage) {
    const server = createFakeServer();
    const { owner } = server.addFamily({ senior: { language: seniorLanguage } });
    const params = { storyId: server.addStory(owner, { title: 'Picnic' }).id };
    await renderScreen({ server, user: owner, route: 'StoryEditor', params });
    await screen.findByLabelText('Title');
  }

  test('is named when the senior’s device has another one', async () => {
    await renderEditor('fr');

    expect(await screen.findByText(/^Margaret’s device reads .* French voice/)).toBeOnTheScreen();
  });

  test('is not mentioned when it is the author’s', async () => {
    await renderEditor('en');

    expect(screen.queryByText(/device reads your text/)).not.toBeOnTheScreen();
  });
});
