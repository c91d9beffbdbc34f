import { createLocale } from '../../../src/i18n';
import { buildSpokenText } from '../../../src/utils/messages/spokenText';

const { translate } = createLocale('en');

test.each([
  ['Look: https://a.example/x?y=1 Nice!', [], 'Look: A web link. Nice!'],
  ['WWW.a.example', [], 'A web link.'],
  ['', [{}, {}], 'It has 2 photos.'],
])('body %j with photos %j is spoken as %j', (body, photos, expectedText) => {
  const message = { sender: { name: 'Léa' }, body, photos, rejectedPhotoCount: 0 };

  expect(buildSpokenText(message, translate)).toBe(`A message from Léa. ${expectedText}`);
});

test.each([
  [2, ['video', 'video'], 'This message has 2 videos that can’t be played here.'],
  [
    2,
    ['contact'],
    'This message has a contact card that can’t be shown. One attachment can’t be shown.',
  ],
  [2, undefined, '2 attachments can’t be shown.'],
])(
  '%i rejected attachments with the kinds %j are spoken as %j',
  (rejectedPhotoCount, rejectedAttachmentKinds, expectedText) => {
    const attachments = { photos: [], rejectedPhotoCount, rejectedAttachmentKinds };
    const message = { sender: { name: 'Léa' }, body: '', ...attachments };

    expect(buildSpokenText(message, translate)).toBe(`A message from Léa. ${expectedText}`);
  },
);
