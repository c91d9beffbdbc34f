import { listPlayableSlides, selectNarration } from '../../../src/utils/player/slides';

function listSlides(...mediaItems) {
  return listPlayableSlides({ slides: mediaItems.map((mediaItem) => ({ mediaItem })) });
}

test('a video with a null displayUrl is skipped', () => {
  expect(listSlides({ id: 'converting', kind: 'video', displayUrl: null })).toEqual([]);
});

test('an unsent item, which has no displayUrl, is playable', () => {
  expect(listSlides({ id: 'unsent', kind: 'video' })).toMatchObject([{ isVideo: true }]);
});

test('a photo that appears twice gets two keys', () => {
  const [firstSlide, secondSlide] = listSlides({ id: 'photo' }, { id: 'photo' });
  expect(firstSlide.key).not.toBe(secondSlide.key);
});

test.each(['album', 'photo'])(
  'in %s mode, a stored recording that is too short to hold speech does not replace the text',
  (mode) => {
    const recording = { id: 'silence', durationMs: 60 };

    const narration = selectNarration(
      { mode, narration: 'Hello', recording },
      { caption: 'Hello', recording },
    );

    expect(narration).toEqual({ text: 'Hello', recording: null });
  },
);
