import { randomUUID } from 'node:crypto';
import { signInByEmail } from '../support/account.js';
import { fillTextbox, openTab, tapButton, tapRadio } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';
import { createApiClient, waitForEmailText } from '../support/server.js';

test('the owner buys a plan and invites a relative, who joins and sees the stories', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const email = `lea.${randomUUID().slice(0, 4)}@example.com`;
  const { claire } = await createHousehold({ plan: 'none', demoData: ['stories'] });
  const ownerPage = await openDevice({ account: claire });
  await openTab(ownerPage, translate('common.tabs.family'));
  await tapButton(ownerPage, translate('plans.title'));
  await tapButton(ownerPage, translate('plans.invite.title'));
  await tapButton(ownerPage, translate('plans.offer.buy.share'));
  await expect(
    ownerPage.getByText(translate('plans.statuses.active'), { exact: true }),
  ).toBeVisible();

  await tapButton(ownerPage, translate('plans.invite.title'));
  await fillTextbox(ownerPage, translate('plans.invite.email'), email);
  await tapButton(ownerPage, translate('plans.invite.send'));
  const { data: invitePage } = await createApiClient().get(
    await waitForEmailText(email, /http\S+/),
  );
  const [, appPath] = invitePage.match(/href="veranda:\/([^"]+)"/);

  const page = await openDevice({ apiIndex: 1, urlPath: appPath });
  await signInByEmail(page, translate, email);
  await page
    .getByRole('radio', { name: translate('plans.enrolment.join', { name: 'Claire' }) })
    .tap();
  await fillTextbox(page, translate('account.yourName'), 'Léa');
  await tapButton(page, translate('common.continue'));
  await tapButton(page, /^Introduce yourself to Rose/);
  await tapRadio(page, translate('family.relationships.niece'));

  await openTab(page, translate('common.tabs.stories'));
  const [story] = (await claire.api.get('/stories')).data.items;
  await expect(page.getByRole('button', { name: story.title }).first()).toBeVisible();
  await expect(ownerPage.getByRole('button', { name: /^Léa.*Niece/ })).toBeVisible();
});
