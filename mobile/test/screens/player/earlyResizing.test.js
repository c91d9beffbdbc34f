import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useState } from 'react';
import { Button } from 'react-native';
import { useStoryActions } from '../../../src/hooks/stories/useStoryActions';
import SlideView from '../../../src/screens/player/viewer/SlideView';
import CoverPhoto from '../../../src/screens/shared/CoverPhoto';
import { buildSourceItems } from '../../standIns/photos';
import { pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { renderScreen } from '../../support/renderScreen';

const FRAME_SIZE = { width: 390, height: 600 };

function Slide({ mediaItem }) {
  return (
    <SlideView
      slide={{ mediaItem, mediaSize: FRAME_SIZE }}
      frameSize={FRAME_SIZE}
      isCurrent
      onViewportChange={() => {}}
    />
  );
}

/** Shows a gallery photo that was just saved, of which the device has only the original. */
async function renderOriginal(Photo) {
  function SavedPhoto() {
    const { saveStory } = useStoryActions();
    const [mediaItem, setMediaItem] = useState(null);
    async function savePhoto() {
      const slides = buildSourceItems(1).map((sourceItem) => ({ sourceItem }));
      const { story } = await saveStory({ title: 'Lunch', mode: 'photo', slides });
      setMediaItem(story.cover);
    }
    return mediaItem ? (
      <Photo mediaItem={mediaItem} />
    ) : (
      <Button title="Save" onPress={savePhoto} />
    );
  }
  await renderScreen({ element: <SavedPhoto /> });
  await pressControl('Save');
  await advanceTime();
  return screen.UNSAFE_getAllByType(Image).map(({ props }) => props);
}

test.each([
  ['a tile', CoverPhoto],
  ['a slide', Slide],
])('%s decodes an original at its own size', async (_subject, Photo) => {
  const images = await renderOriginal(Photo);

  expect(new Set(images.map((image) => image.enforceEarlyResizing))).toEqual(new Set([true]));
});

test('an original is not a slide’s placeholder', async () => {
  const images = await renderOriginal(Slide);

  expect(images.filter(({ placeholder }) => placeholder)).toEqual([]);
});
