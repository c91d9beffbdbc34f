import { screen } from '@testing-library/react-native';
import { Button } from '../../../src/components';
import { usePlanGate } from '../../../src/hooks/plans/usePlanGate';
import { createBillingStandIn } from '../../standIns';
import { getCurrentRoute, pressControl } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { renderScreen } from '../../support/renderScreen';
import { ACTIVE_PLAN, createPlansFamily } from './support';

const BUY_LABEL = 'Get the Share Plan';

async function renderFreeGroup({
  memberKey = 'owner',
  billing,
  route = 'PlanOffer',
  render = renderScreen,
} = {}) {
  const { server, ...family } = createPlansFamily({});
  const services = { billing: createBillingStandIn(billing) };
  server.addRoute('POST /group/purchases', ({ group, body }) => {
    const [, plan, planStatus] = body.receipt.split(':');
    Object.assign(group, ACTIVE_PLAN, { plan, planStatus });
    return { ...group, members: server.listMembers(group.id) };
  });
  await render({ server, user: family[memberKey], services, route });
  return { server, group: family.group, billing: services.billing };
}

function GatedButton({ plan }) {
  return <Button label="Gated" onPress={usePlanGate(plan).requirePlan} />;
}

test.each([
  ['owner', 'share', 'share', 'grace', 'Home'],
  ['owner', 'share', 'share', 'expired', 'PlanOffer'],
  ['owner', 'share', 'share_messaging', 'active', 'Home'],
  ['owner', 'share_messaging', 'share', 'active', 'PlanOffer'],
  ['senior', 'share', 'share', 'expired', 'Home'],
])(
  'the %s, who needs %s and has %s in status %s, ends on %s',
  async (memberKey, requiredPlan, plan, planStatus, expectedRouteName) => {
    const { server, ...family } = createPlansFamily({ ...ACTIVE_PLAN, plan, planStatus });
    await renderScreen({
      server,
      user: family[memberKey],
      settings: { isSetupComplete: true },
      element: <GatedButton plan={requiredPlan} />,
    });

    await pressControl('Gated');

    expect(getCurrentRoute().name).toBe(expectedRouteName);
  },
);

test('buying sends the receipt of the selected plan', async () => {
  const { group } = await renderFreeGroup();

  await pressControl('+ Messaging', 'radio');
  await pressControl('Get Share + Messaging');

  expect(await screen.findByText('Your plan is active for the whole family.')).toBeOnTheScreen();
  expect(group.plan).toBe('share_messaging');
});

test('buying closes the offer', async () => {
  await renderFreeGroup();

  await pressControl(BUY_LABEL);

  await screen.findByText('Your plan is active for the whole family.');
  expect(getCurrentRoute().name).toBe('Home');
});

test('cancelling in the store keeps the offer open and sends nothing', async () => {
  const { server } = await renderFreeGroup({ billing: { purchaseOutcome: 'cancelled' } });

  await pressControl(BUY_LABEL);

  expect(await screen.findByRole('button', { name: BUY_LABEL, busy: false })).toBeEnabled();
  expect(server.getRequests('POST /group/purchases')).toEqual([]);
});

test('a receipt that the server refuses is explained', async () => {
  const { server } = await renderFreeGroup();
  server.failNext('POST /group/purchases', { status: 422, code: 'receipt_in_use' });

  await pressControl(BUY_LABEL);

  expect(await screen.findByText(/already covers another family group/)).toBeOnTheScreen();
});

test.each([
  [{ plan: null }, /no Veranda plan to restore/],
  [{ plan: 'share', status: 'active' }, /Your plan is active/],
  [{ plan: 'share', status: 'expired' }, /That plan has ended/],
])('restoring %j reports its result', async (subscription, expectedMessage) => {
  const { billing } = await renderFreeGroup();
  Object.assign(billing, subscription);

  await pressControl('Restore a purchase');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a paid receipt that never reached the server is sent at launch', async () => {
  await renderFreeGroup({ billing: { plan: 'share' }, route: 'GroupPlan', render: renderApp });

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test.each([
  ['no store is connected', { billing: { isAvailable: false } }, /Buying is unavailable/],
  ['the user is not the owner', { memberKey: 'relative' }, /Claire owns your group/],
  ['the user is the senior', { memberKey: 'senior' }, /from a family member’s phone/],
])('nothing is for sale when %s', async (_description, options, expectedMessage) => {
  await renderFreeGroup(options);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByText(BUY_LABEL)).not.toBeOnTheScreen();
});
