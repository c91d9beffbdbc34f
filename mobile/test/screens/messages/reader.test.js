import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { openRoute, returnHome } from '../../support/controls';
import { advanceSeconds, pressAndWait } from '../../support/playback';
import { renderWithMessages } from './support';

const RECEIPT_ROUTE = 'PUT /read-receipts/:id';

test.each([{ phoneNumber: null }, { planStatus: 'expired' }, { plan: 'share' }])(
  'Home has no Messages button for a group with %j',
  async (group) => {
    await renderWithMessages([], { route: 'Home', group });

    expect(screen.queryByRole('button', { name: /Messages/ })).toBeNull();
  },
);

test('only the message that was shown leaves the unread count', async () => {
  await renderWithMessages([{}, {}], { route: 'Home' });

  await pressAndWait('Messages, 2 new messages');
  await returnHome();

  expect(screen.getByRole('button', { name: 'Messages, 1 new message' })).toBeOnTheScreen();
});

test('a message read offline counts as read at once', async () => {
  const { device } = await renderWithMessages([{}], { route: 'Home' });
  await act(async () => device.setOnline(false));
  await pressAndWait('Messages, 1 new message');
  await returnHome();
  expect(screen.queryByLabelText(/new message/)).toBeNull();
});

test('the receipt of a message read offline is sent after reconnecting', async () => {
  const { server, device } = await renderWithMessages([{}], { route: 'Home' });
  await act(async () => device.setOnline(false));
  await pressAndWait('Messages, 1 new message');

  await act(async () => device.setOnline(true));
  await advanceSeconds(3);

  expect(server.getRequests(RECEIPT_ROUTE)).toHaveLength(1);
});

test('a photo that was never opened shows offline from a local file', async () => {
  const { device } = await renderWithMessages([{ hasPhoto: true }], { route: 'Home' });
  await act(async () => device.setOnline(false));

  await openRoute('Messages');

  expect(JSON.stringify(screen.getByLabelText('Photo 1 of 1').props.source)).toContain(
    'account/media/',
  );
});

test('an arriving message does not replace the one on screen', async () => {
  const { server, senior } = await renderWithMessages([{ body: 'First' }]);
  await openRoute('Messages');
  await screen.findByText('First');

  await act(async () => server.addMessage(senior.groupId, { body: 'Second' }));
  await advanceSeconds(1);

  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeEnabled();
});

test('Next continues into the following page', async () => {
  const readMessages = Array(49).fill({ readAt: '2027-01-12T11:00:00Z' });
  await renderWithMessages([{ body: 'Oldest' }, {}, ...readMessages]);
  await openRoute('Messages');
  await advanceSeconds(1);

  await pressAndWait('Next');

  expect(screen.getByText('Oldest')).toBeOnTheScreen();
});

test('Read aloud warns about an unknown sender before the text', async () => {
  const { listSpokenTexts } = await renderWithMessages([{ senderName: null, body: 'Pay now' }]);
  await openRoute('Messages');

  await pressAndWait('Read aloud');

  expect(listSpokenTexts()).toEqual([
    'A message from an unknown sender. Ask your family before doing what it says. Pay now',
  ]);
});

test('a message shows the kind of attachment that it left out', async () => {
  await renderWithMessages([{ rejectedPhotoCount: 1, rejectedAttachmentKinds: ['audio'] }]);

  await openRoute('Messages');

  expect(await screen.findByText(/has an audio recording that can’t be played/)).toBeOnTheScreen();
});

test.each(['Stop', 'Next'])('%s ends the speech', async (buttonName) => {
  const { services } = await renderWithMessages([{}, {}]);
  await openRoute('Messages');
  await pressAndWait('Read aloud');

  await pressAndWait(buttonName);

  expect(services.speech.isSpeaking()).toBe(false);
});

test('a link is inert text', async () => {
  await renderWithMessages([{ body: 'https://parcel.example/pay' }]);

  await openRoute('Messages');

  const { onPress, selectable, dataDetectorType } = (
    await screen.findByText('https://parcel.example/pay')
  ).props;
  expect({ onPress, selectable, dataDetectorType }).toEqual({});
});

test('a long link does not shrink the text around it', async () => {
  await renderWithMessages([{ body: `Look https://photos.example/${'a'.repeat(80)}` }]);

  await openRoute('Messages');

  const { style } = (await screen.findByText('Look')).props;
  expect(StyleSheet.flatten(style).fontSize).toBeGreaterThan(24);
});

describe('when the family deletes the open message', () => {
  async function renderDeletion() {
    const app = await renderWithMessages([{ body: 'Older' }, { body: 'Newer' }], { route: 'Home' });
    await pressAndWait('Messages, 2 new messages');
    app.server.messages.shift();
    await act(async () => app.server.notifyChange(app.senior.groupId, 'messages'));
    await advanceSeconds(2);
    return app;
  }

  test('the next one stays unread', async () => {
    const { server } = await renderDeletion();

    expect(server.getRequests(RECEIPT_ROUTE)).toHaveLength(1);
    expect(screen.getByText('This message was removed')).toBeOnTheScreen();
  });

  test('a button opens the next one', async () => {
    await renderDeletion();

    await pressAndWait('See my other messages');

    expect(screen.getByText('Older')).toBeOnTheScreen();
  });
});
