import { arrangePhotos } from '../../../src/utils/messages/photoArrangement';

const PORTRAIT = { width: 300, height: 400 };

test('one photo keeps its shape within the area', () => {
  expect(arrangePhotos([PORTRAIT], { width: 1000, height: 600 }, 10)).toEqual([
    { width: 450, height: 600 },
  ]);
});

test.each([
  [{ width: 610, height: 400 }, 'a row'],
  [{ width: 300, height: 810 }, 'a column'],
])('two photos fill %j as %s', (area) => {
  expect(arrangePhotos([PORTRAIT, PORTRAIT], area, 10)).toEqual([PORTRAIT, PORTRAIT]);
});
