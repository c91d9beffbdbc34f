import { screen } from '@testing-library/react-native';
import { createPermissionsStandIn } from '../../standIns/permissions';
import { pressControl } from '../../support/controls';
import { renderScreen } from '../../support/renderScreen';

const OFFER_TITLE = 'Turn on notifications?';

async function renderWithPermission(status, route) {
  const permissions = createPermissionsStandIn({ statuses: { notifications: status } });
  return { permissions, ...(await renderScreen({ services: { permissions }, route })) };
}

test('the permission is explained before it is requested', async () => {
  const { permissions } = await renderWithPermission('undetermined', 'Family');
  await screen.findByText(OFFER_TITLE);
  expect(permissions.requestedNames).toEqual([]);

  await pressControl('Turn on');

  expect(permissions.requestedNames).toEqual(['notifications']);
});

test('a dismissed offer disappears and requests nothing', async () => {
  const { permissions } = await renderWithPermission('undetermined', 'Family');

  await pressControl('Not now');

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  expect(permissions.requestedNames).toEqual([]);
});

test('the history requests the permission after the offer was dismissed', async () => {
  const { permissions } = await renderWithPermission('undetermined', 'Family');
  await pressControl('Not now');

  await pressControl('History');
  await pressControl('Turn on');

  expect(permissions.requestedNames).toEqual(['notifications']);
});

test('a denied permission leads to the system settings', async () => {
  const { permissions } = await renderWithPermission('denied', 'History');

  await pressControl('Open Settings');

  expect(permissions.openedSettingsCount).toBe(1);
});
