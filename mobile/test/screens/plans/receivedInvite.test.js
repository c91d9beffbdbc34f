import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { Button } from '../../../src/components';
import { useNoticeCards } from '../../../src/hooks/noticeboard/useNoticeCards';
import { fillField, getCurrentRoute, openRoute, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { HttpError } from '../../support/fakeServer';
import { openLink, renderApp } from '../../support/renderApp';
import { createPlansFamily, serveReceivedInvites } from './support';

const HEADLINE = 'Claire invites you to join the family';
const UNENROLLED_USER = { displayName: null, role: null };

function createInvitee(userFields = { displayName: 'Léa' }) {
  const { server, owner } = createPlansFamily();
  const user = server.addUser(userFields);
  const [invite] = serveReceivedInvites(server, owner);
  return { server, owner, user, invite };
}

function SaveCardButton() {
  const { saveCard } = useNoticeCards();
  return <Button label="Save card" onPress={() => saveCard({ label: 'TV', value: '6' })} />;
}

test('a pending invite opens once without its link', async () => {
  await renderApp(createInvitee());
  await screen.findByText(HEADLINE);

  await pressControl('Back');

  expect(getCurrentRoute().name).toBe('Home');
});

test('an unanswered invite stays in Group & Plan', async () => {
  await renderApp(createInvitee());
  await pressControl('Back');
  await openRoute('GroupPlan');

  await pressControl('See the invitation');

  expect(getCurrentRoute().name).toBe('ReceivedInvite');
});

test('a sole member joins after confirming that their content comes along', async () => {
  const { server, user, owner, invite } = createInvitee();
  server.addRoute(`POST /me/invites/${invite.id}/accept`, () =>
    server.updateUser(user, { groupId: owner.groupId }),
  );
  await renderApp({ server, user });
  await pressControl('Join the family');
  expect(screen.getByText(/come with you/)).toBeOnTheScreen();

  await pressControl('Yes, join');

  await screen.findByText('Welcome to the family!');
  expect(user.groupId).toBe(owner.groupId);
});

test('the confirmation warns of unsent changes', async () => {
  const { server } = await renderApp({ ...createInvitee(), element: <SaveCardButton /> });
  server.addRoute('PUT /notice-cards/:id', () => {
    throw new HttpError(503, 'service_unavailable');
  });
  await pressControl('Save card');

  await pressControl('Join the family');

  expect(screen.getByText(/1 change on this device has not been sent/)).toBeOnTheScreen();
});

test('an owner with other members is told to transfer ownership first', async () => {
  const { server, user } = createInvitee();
  server.addUser({ groupId: user.groupId });

  await renderApp({ server, user });

  expect(await screen.findByText(/Make one of them the owner first/)).toBeOnTheScreen();
  expect(screen.queryByText('Join the family')).not.toBeOnTheScreen();
});

test('declining deletes the invite', async () => {
  const { server, user, invite } = createInvitee();
  server.addRoute('DELETE /me/invites/:id');
  await renderApp({ server, user });
  await pressControl('No, thank you');

  await pressControl('Decline');

  await screen.findByText('The invitation is declined.');
  expect(server.getRequests(`DELETE /me/invites/${invite.id}`)).toHaveLength(1);
});

test('a link opens an invite that was sent after the last fetch', async () => {
  const { server, owner } = createPlansFamily();
  const user = server.addUser();
  await renderApp({ server, user });

  await openLink(`veranda://invite/${serveReceivedInvites(server, owner)[0].id}`);

  expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
});

test('a link for another address names the address in use', async () => {
  const { server } = createPlansFamily();
  await renderApp({ server, user: server.addUser({ email: 'work@example.com' }) });

  await openLink(`veranda://invite/${randomUUID()}`);

  expect(await screen.findByText(/signed in as work@example.com/)).toBeOnTheScreen();
});

test('enrolment requires an answer to a pending invite', async () => {
  const { server } = await renderApp(createInvitee(UNENROLLED_USER));
  await screen.findByText('Join Claire’s family');
  await fillField('Your name', 'Léa');

  await pressControl('Continue');

  expect(screen.getByText('Please choose one.')).toBeOnTheScreen();
  expect(server.getRequests('PUT /me')).toEqual([]);
});

test('accepting during enrolment enrols a family member with the invite', async () => {
  const { server, user, invite } = createInvitee(UNENROLLED_USER);
  await renderApp({ server, user });
  await fillField('Your name', 'Léa');
  await pressControl('Join Claire’s family', 'radio');

  await pressControl('Continue');

  const [{ body }] = server.getRequests('PUT /me');
  expect(body).toMatchObject({ inviteId: invite.id, role: 'family' });
});

test('an invite that was postponed during enrolment does not open again', async () => {
  await renderApp(createInvitee(UNENROLLED_USER));
  await fillField('Your name', 'Léa');
  await pressControl('Not now', 'radio');

  await pressControl('Continue');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(getCurrentRoute().name).toBe('Home');
});

test('an invitee is not asked for a role', async () => {
  await renderApp(createInvitee(UNENROLLED_USER));

  await pressControl('Not now', 'radio');

  expect(screen.queryByText('Who uses this device?')).toBeNull();
});

test('an invite that is cancelled during enrolment is withdrawn with an explanation', async () => {
  const { server, user } = createInvitee(UNENROLLED_USER);
  await renderApp({ server, user });
  await pressControl('Join Claire’s family', 'radio');

  serveReceivedInvites(server);
  await advanceTime(5000);

  expect(await screen.findByText(/was cancelled or has expired/)).toBeOnTheScreen();
  expect(screen.queryByText('Join Claire’s family')).toBeNull();
});

test('a chosen invite that is cancelled is not sent while another one remains', async () => {
  const { server, user, owner } = createInvitee(UNENROLLED_USER);
  const invites = serveReceivedInvites(server, owner, server.addUser({ displayName: 'Paul' }));
  await renderApp({ server, user });
  await fillField('Your name', 'Léa');
  await pressControl('Join Claire’s family', 'radio');
  invites.shift();
  await advanceTime(5100);

  await pressControl('Continue');

  expect(screen.getByText('Please choose one.')).toBeOnTheScreen();
});

describe('an invite to a senior’s account', () => {
  const renderSenior = () => renderApp(createInvitee({ role: 'senior' }));

  test.each(['Settings', 'GroupPlan'])('is explained in %s', async (routeName) => {
    await renderSenior();

    await openRoute(routeName);

    expect(await screen.findByText(/Ask Claire for a pairing code/)).toBeOnTheScreen();
  });

  test('is explained by its link', async () => {
    const { server, user, invite } = createInvitee({ role: 'senior' });
    await renderApp({ server, user });

    await openLink(`veranda://invite/${invite.id}`);

    expect(await screen.findByText(/Ask Claire for a pairing code/)).toBeOnTheScreen();
  });

  test('does not interrupt Home', async () => {
    await renderSenior();

    await advanceTime();

    expect(getCurrentRoute().name).toBe('Home');
  });
});
