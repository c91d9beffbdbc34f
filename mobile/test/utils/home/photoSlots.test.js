import { computeSlotSize, groupPhotos } from '../../../src/utils/home/photoSlots';

const LANDSCAPE = { width: 1500, height: 1000 };
const PORTRAIT = { width: 900, height: 1200 };
const WIDE_FRAME = { width: 600, height: 360 };
const TALL_FRAME = { width: 180, height: 300 };

test.each([
  ['a landscape fills a wide frame', LANDSCAPE, WIDE_FRAME, WIDE_FRAME],
  [
    'a landscape gets a lower slot in a tall frame',
    LANDSCAPE,
    TALL_FRAME,
    { width: 180, height: 200 },
  ],
  [
    'a portrait gets a narrower slot in a wide frame',
    PORTRAIT,
    WIDE_FRAME,
    { width: 450, height: 360 },
  ],
  ['a missing cover fills its frame', null, WIDE_FRAME, WIDE_FRAME],
])('%s', (_description, photo, frameSize, expectedSize) => {
  expect(computeSlotSize(photo, frameSize)).toEqual(expectedSize);
});

test('two portraits share a wide frame, and a landscape has it alone', () => {
  expect(groupPhotos([PORTRAIT, LANDSCAPE, PORTRAIT], WIDE_FRAME)).toEqual([
    { photos: [PORTRAIT, PORTRAIT], direction: 'row' },
    { photos: [LANDSCAPE], direction: 'row' },
  ]);
});

test('landscapes are stacked two at a time in a tall frame', () => {
  expect(groupPhotos([LANDSCAPE, LANDSCAPE, LANDSCAPE], TALL_FRAME)).toEqual([
    { photos: [LANDSCAPE, LANDSCAPE], direction: 'column' },
    { photos: [LANDSCAPE], direction: 'column' },
  ]);
});
