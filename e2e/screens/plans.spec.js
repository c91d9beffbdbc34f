import { randomUUID } from 'node:crypto';
import { createAccount } from '../support/account.js';
import { fillTextbox, openTab, tapButton, tapRadio } from '../support/controls.js';
import { disconnectNetwork, setViewport } from '../support/device.js';
import { rejectRequest, tapMatchingButton } from '../support/screenActions.js';
import { captureScreen, captureScreenVariants } from '../support/screenCapture.js';
import { test as baseTest, expect } from '../support/screenFixtures.js';

const test = baseTest.extend({
  openGroupPlan: ({ openDevice, translate }, use) =>
    use(async (account, deviceOptions) => {
      const page = await openDevice({ account, ...deviceOptions });
      await openTab(page, translate('common.tabs.family'));
      await tapButton(page, translate('plans.title'));
      return page;
    }),
});

test('plan offer', async ({ createHousehold, openGroupPlan, translate }) => {
  const { claire } = await createHousehold({ plan: 'none', demoData: ['profiles'] });
  const page = await openGroupPlan(claire);
  await captureScreen(page, 'group-plan-free');

  await tapButton(page, translate('plans.seePlans'));
  await captureScreenVariants(page, 'plan-offer');

  await tapRadio(page, translate('plans.offer.tabs.share_messaging'));
  await page.getByText(translate('plans.offer.restore')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'plan-offer-messaging');
});

test('lapsed plans', async ({ createHousehold, openGroupPlan, translate }) => {
  const graceHousehold = await createHousehold({ planRemainingDays: -2, demoData: [] });
  const standIns = { billing: { isAvailable: false } };
  const ownerPage = await openGroupPlan(graceHousehold.claire, { standIns });
  await captureScreen(ownerPage, 'group-plan-grace');
  await tapButton(ownerPage, translate('plans.seePlans'));
  await captureScreen(ownerPage, 'plan-offer-unavailable');

  const expiredHousehold = await createHousehold({ planRemainingDays: -9, demoData: [] });
  const memberPage = await openGroupPlan(expiredHousehold.marc);
  await captureScreen(memberPage, 'group-plan-expired');
  await tapButton(memberPage, translate('plans.seePlans'));
  await captureScreen(memberPage, 'plan-offer-member');
});

test('group management', async ({ createHousehold, openGroupPlan, translate }) => {
  const { claire, marc } = await createHousehold({ demoData: ['profiles', 'invites'] });
  const page = await openGroupPlan(claire);
  await captureScreenVariants(page, 'group-plan');

  await tapMatchingButton(page, /^Marc/);
  await captureScreen(page, 'group-member-actions');
  await tapButton(page, translate('plans.transfer.action'));
  await captureScreen(page, 'group-transfer');
  await tapButton(page, translate('common.close'));

  await tapMatchingButton(page, `${translate('plans.country.title')}, Canada`);
  await captureScreen(page, 'group-country');
  await tapButton(page, translate('common.back'));

  await tapButton(page, translate('privacy.deletion.title'));
  await captureScreen(page, 'delete-account-transfer');
  await tapButton(page, translate('plans.members.open'));
  await captureScreen(page, 'group-plan-end');

  await tapButton(page, translate('plans.invite.title'));
  await fillTextbox(page, translate('plans.invite.email'), marc.email);
  await tapButton(page, translate('plans.invite.send'));
  await expect(page.getByText(translate('errors.already_member'))).toBeVisible();
  await captureScreen(page, 'invite-error');
});

test('received invites', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const headline = translate('plans.receivedInvite.headline', { name: 'Claire' });
  async function openInvite(userNames) {
    const { claire: account } = await createHousehold({ userNames, demoData: [] });
    await claire.api.post('/group/invites', { email: account.email });
    const page = await openDevice({ account });
    await expect(page.getByText(headline)).toBeVisible();
    return page;
  }

  await captureScreen(await openInvite(['claire', 'marc']), 'invite-received-transfer');

  const page = await openInvite(['claire']);
  await captureScreen(page, 'invite-received');
  await tapButton(page, translate('plans.receivedInvite.accept'));
  await captureScreen(page, 'invite-received-confirmation');
  await tapButton(page, translate('plans.receivedInvite.confirmAccept'));
  await openTab(page, translate('common.tabs.family'));
  await expect(page.getByText('Rose', { exact: true })).toBeVisible();

  await page.goto(new URL(`/invite/${randomUUID()}`, page.url()).href);
  await expect(page.getByText(translate('plans.receivedInvite.unavailableTitle'))).toBeVisible();
  await captureScreen(page, 'invite-unavailable');
});

test('enrolment with an invite', async ({ createHousehold, openDevice, translate }) => {
  const email = `lea.${randomUUID().slice(0, 4)}@example.com`;
  const { claire } = await createHousehold({ demoData: [] });
  await claire.api.post('/group/invites', { email });
  const account = await createAccount(email);

  const page = await openDevice({ account });

  await expect(page.getByText(translate('plans.enrolment.ownGroup'))).toBeVisible();
  await captureScreen(page, 'enrol-invite');
});

test('departing member', async ({ createHousehold, openGroupPlan, translate }) => {
  const page = await openGroupPlan((await createHousehold({ demoData: [] })).marc);
  await tapButton(page, translate('plans.leave.title'));
  await captureScreen(page, 'group-leave');

  await tapButton(page, translate('common.back'));
  await tapButton(page, translate('privacy.deletion.title'));
  await captureScreen(page, 'delete-account');

  await disconnectNetwork(page);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'delete-account-offline');
});

test('expired export link', async ({ createHousehold, page }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const { data: link } = await claire.api.post('/group/export/links');
  await claire.api.post('/auth/sign-out');
  await setViewport(page, 'phone');

  await page.goto(link.url);

  await captureScreen(page, 'export-link-expired');
});

test('export without the media disk', async ({ createHousehold, openGroupPlan, translate }) => {
  const page = await openGroupPlan((await createHousehold({ demoData: [] })).claire);
  await page.route('**/group/export/links', (route) =>
    rejectRequest(route, 503, 'media_unavailable'),
  );
  await tapButton(page, translate('privacy.export.title'));

  await tapButton(page, translate('privacy.export.action'));

  await expect(page.getByText(translate('errors.media_unavailable'))).toBeVisible();
  await captureScreen(page, 'export-unavailable', { hasSnackbar: true });
});

test('export and group deletion', async ({ createHousehold, openGroupPlan, translate }) => {
  const { claire } = await createHousehold({ userNames: ['claire', 'rose'], demoData: [] });
  const page = await openGroupPlan(claire);
  await tapButton(page, translate('privacy.export.title'));
  await captureScreen(page, 'export');

  await tapButton(page, translate('common.back'));
  await tapButton(page, translate('privacy.deletion.title'));
  await captureScreen(page, 'delete-group');
  await tapButton(page, translate('privacy.deletion.group.action'));
  await captureScreenVariants(page, 'delete-group-confirmation');

  await tapButton(page, translate('privacy.deletion.confirm'));
  await expect(page.getByText(translate('privacy.deletion.done'))).toBeVisible();
});
