import { createLocale } from '../../../src/i18n';
import { buildSpokenText } from '../../../src/utils/messages/spokenText';

const { translate } = createLocale('en');

test.each([
  ['Look: https://a.example/x?y=1 Nice!', [], 'Look: A web link. Nice!'],
  ['WWW.a.example', [], 'A web link.'],
  ['', [{}, {}], 'It has 2 photos.'],
])('body %j with photos %j is spoken as %j', (body, photos, expectedText) => {
  const message = { sender: { name: 'Léa' }, body, photos };

  expect(buildSpokenText(message, translate)).toBe(`A message from Léa. ${expectedText}`);
});
