import { suggestTitle } from '../../../src/utils/stories/storyTitle';

test.each([
  ['Léa lost her first tooth this morning!', 'Léa lost her first tooth this morning!'],
  ['  At the lake. We swam all day.', 'At the lake'],
  ['With Dr. Roy today.', 'With Dr. Roy today'],
  ['Regarde ! Il neige.', 'Regarde !'],
  ['Picnic\nEveryone came', 'Picnic'],
  ['https://example.com/a Our new house', 'Our new house'],
  [
    'We walked all the way up to the old lighthouse and back',
    'We walked all the way up to the old…',
  ],
])('the title for %j is %j', (text, expectedTitle) => {
  expect(suggestTitle(text, 'March 1')).toBe(expectedTitle);
});

test.each(['', '  \n', '❤️🎂', 'https://example.com/a'])('%j gets the fallback title', (text) => {
  expect(suggestTitle(text, 'March 1')).toBe('March 1');
});
