import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { buildPickedFiles, createLocalizationStandIn } from '../../standIns';
import { fillField, getCurrentRoute, pressControl } from '../../support/controls';
import { renderScreen } from '../../support/renderScreen';
import { ACTIVE_PLAN, createPlansFamily } from './support';

/** Makes the server list an invite to lea@example.com, and returns it. */
function serveSentInvite(server, fields) {
  const invite = {
    id: randomUUID(),
    email: 'lea@example.com',
    expiresAt: '2027-01-16T12:00:00Z',
    isExpired: false,
    isInviteeSenior: false,
    ...fields,
  };
  server.addRoute('GET /group/invites', () => ({ items: [invite] }));
  return invite;
}

async function renderGroupPlan(family = createPlansFamily(), memberKey = 'owner') {
  await renderScreen({ server: family.server, user: family[memberKey], route: 'GroupPlan' });
  return family;
}

async function renderBeforeLeaving() {
  const { server } = await renderGroupPlan(createPlansFamily(), 'relative');
  server.addRoute('POST /group/leave', ({ user }) => server.updateUser(user, { groupId: null }));
  return server;
}

async function submitInvite() {
  await pressControl('Invite someone');
  await fillField('Their e-mail address', 'lea@example.com');
  await pressControl('Send the invitation');
}

test.each([
  ['active', /covered until February 8, 2027/],
  ['grace', /works until February 15, 2027/],
  ['expired', /stopped on February 15, 2027/],
])('the %s status shows its date', async (planStatus, expectedText) => {
  await renderGroupPlan(createPlansFamily({ ...ACTIVE_PLAN, planStatus }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the senior’s device shows members, with no offer, invite or account action', async () => {
  await renderGroupPlan(createPlansFamily({}), 'senior');

  expect(await screen.findByText('Marc')).toBeOnTheScreen();
  expect(screen.queryByText(/plans|Messaging|Invite|Leave|Delete/)).not.toBeOnTheScreen();
});

test('inviting without a plan opens the offer', async () => {
  await renderGroupPlan(createPlansFamily({}));

  await pressControl('Invite someone');

  expect(getCurrentRoute().name).toBe('PlanOffer');
});

test('an invite that the server answers with plan_required opens the offer', async () => {
  const { server } = await renderGroupPlan();
  server.failNext('POST /group/invites', { status: 403, code: 'plan_required' });

  await submitInvite();

  expect(await screen.findByText('One plan for the whole family.')).toBeOnTheScreen();
});

// Hermes keeps the zone of the launch for Date, which is UTC here.
test('dates are in the zone that the device has moved to', async () => {
  const { server, owner } = createPlansFamily();
  serveSentInvite(server);
  const localization = createLocalizationStandIn({ timeZone: 'Pacific/Auckland' });

  await renderScreen({ server, user: owner, route: 'GroupPlan', services: { localization } });

  expect(await screen.findByText(/covered until February 9, 2027/)).toBeOnTheScreen();
  expect(await screen.findByText('Can join until Jan 17')).toBeOnTheScreen();
});

test('a sent invite is listed', async () => {
  const { server } = await renderGroupPlan();
  server.addRoute('POST /group/invites', ({ body }) => serveSentInvite(server, body));

  await submitInvite();

  expect(await screen.findByLabelText('lea@example.com, Can join until Jan 16')).toBeOnTheScreen();
});

test('a refused invite keeps the typed address beside its reason', async () => {
  const { server } = await renderGroupPlan();
  server.failNext('POST /group/invites', { status: 422, code: 'already_member' });

  await submitInvite();

  expect(await screen.findByText('This person is already in your group.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('lea@example.com')).toBeOnTheScreen();
});

test('a revoked invite leaves the list', async () => {
  const family = createPlansFamily();
  const { server } = family;
  server.addRoute(`DELETE /group/invites/${serveSentInvite(server).id}`, () =>
    server.addRoute('GET /group/invites', () => ({ items: [] })),
  );
  await renderGroupPlan(family);

  await pressControl(/^lea@example.com/);
  await pressControl('Cancel the invitation');

  await screen.findByText('The invitation is cancelled.');
  await waitFor(() => expect(screen.queryByText('lea@example.com')).not.toBeOnTheScreen());
});

test.each([
  ['Remove from the group', 1],
  ['Cancel', 0],
])('answering a removal with “%s” sends %i requests', async (answer, expectedCount) => {
  const { server, relative } = await renderGroupPlan();
  server.addRoute('DELETE /group/members/:id');
  await pressControl(/^Marc/);
  await pressControl('Remove from the group');

  await pressControl(answer);

  await waitFor(() => expect(screen.queryByText('Remove Marc?')).not.toBeOnTheScreen());
  expect(server.getRequests(`DELETE /group/members/${relative.id}`)).toHaveLength(expectedCount);
});

test('an owner who transfers ownership can then leave', async () => {
  const { server } = await renderGroupPlan();
  server.addRoute('PUT /group/owner', ({ group, body }) => {
    group.ownerId = body.userId;
  });
  await pressControl(/^Marc/);
  await pressControl('Make owner');

  await pressControl('Make owner');

  expect(await screen.findByText('Leave the group')).toBeOnTheScreen();
});

test('leaving sends the choice about stories', async () => {
  const server = await renderBeforeLeaving();
  await pressControl('Leave the group');
  await pressControl('Remove them', 'radio');
  await pressControl('Leave the group');

  await pressControl('Leave');

  await screen.findByText('You have left the group.');
  expect(server.getRequests('POST /group/leave')[0].body).toEqual({ removeStories: true });
});

test('leaving returns to Home', async () => {
  await renderBeforeLeaving();
  await pressControl('Leave the group');
  await pressControl('Leave the group');

  await pressControl('Leave');

  await screen.findByText('You have left the group.');
  expect(getCurrentRoute().name).toBe('Home');
});

test('the owner changes the country', async () => {
  const { server } = await renderGroupPlan();
  server.addRoute('PUT /group/country', ({ group, body }) => {
    group.country = body.country;
  });
  await pressControl('Country, Canada');
  await fillField('Where does Margaret live?', 'britain');

  await pressControl('United Kingdom', 'radio');

  expect(await screen.findByLabelText('Country, United Kingdom')).toBeOnTheScreen();
});

test('an invite to a senior’s account says that it needs a pairing code', async () => {
  const { server } = await renderGroupPlan();
  server.addRoute('POST /group/invites', () => serveSentInvite(server, { isInviteeSenior: true }));

  await submitInvite();

  expect(await screen.findByLabelText(/^lea@example.com, .*pairing code/)).toBeOnTheScreen();
  expect(screen.queryByText('The invitation is on its way.')).toBeNull();
});

test('removing a senior with an address says that what they brought stays', async () => {
  const family = createPlansFamily();
  family.senior.email = 'margaret@example.com';
  await renderGroupPlan(family);
  await pressControl(/^Margaret/);

  await pressControl('Remove from the group');

  expect(screen.getByText(/including those that Margaret brought/)).toBeOnTheScreen();
});

test('the owner sets the photo of another member', async () => {
  const { server, owner, senior } = createPlansFamily();
  const photo = server.addMediaItem(senior);
  server.addRoute(
    'POST /group/members/:id/photo',
    ({ params }) => server.updateUser(server.users.get(params.id), { photo }).photo,
  );
  const { services } = await renderScreen({ server, user: owner, route: 'GroupPlan' });
  services.mediaPicker.pickedFiles = buildPickedFiles(1);

  await pressControl(/^Margaret/);
  await pressControl('Add a photo');

  await waitFor(() => expect(senior.photo).toEqual(photo));
});
