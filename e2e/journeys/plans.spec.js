import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures.js';
import { createApiClient, waitForEmailText, waitForSignInCode } from '../support/server.js';

function tapButton(page, name) {
  return page.getByRole('button', { name, exact: true }).tap();
}

test('the owner buys a plan and invites a relative, who joins and sees the stories', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const email = `lea.${randomUUID().slice(0, 4)}@example.com`;
  const { claire } = await createHousehold({ plan: 'none', demoData: ['stories'] });
  const ownerPage = await openDevice({ account: claire });
  await ownerPage.getByRole('tab', { name: translate('common.tabs.family') }).tap();
  await tapButton(ownerPage, translate('plans.title'));
  await tapButton(ownerPage, translate('plans.invite.title'));
  await tapButton(ownerPage, translate('plans.offer.buy.share'));
  await expect(
    ownerPage.getByText(translate('plans.statuses.active'), { exact: true }),
  ).toBeVisible();

  await tapButton(ownerPage, translate('plans.invite.title'));
  await ownerPage.getByRole('textbox', { name: translate('plans.invite.email') }).fill(email);
  await tapButton(ownerPage, translate('plans.invite.send'));
  const { data: invitePage } = await createApiClient().get(
    await waitForEmailText(email, /http\S+/),
  );
  const [, appPath] = invitePage.match(/href="veranda:\/([^"]+)"/);

  const page = await openDevice({ apiIndex: 1, urlPath: appPath });
  await page.getByRole('textbox', { name: translate('account.signIn.email') }).fill(email);
  await tapButton(page, translate('account.signIn.sendCode'));
  const code = await waitForSignInCode(email);
  await page.getByRole('textbox', { name: translate('account.signIn.code') }).fill(code);
  await tapButton(page, translate('common.continue'));
  await page
    .getByRole('radio', { name: translate('plans.enrolment.join', { name: 'Claire' }) })
    .tap();
  await page.getByRole('textbox', { name: translate('account.yourName') }).fill('Léa');
  await tapButton(page, translate('common.continue'));

  await page.getByRole('tab', { name: translate('common.tabs.stories') }).tap();
  const [story] = (await claire.api.get('/stories')).data.items;
  await expect(page.getByRole('button', { name: story.title }).first()).toBeVisible();
  await expect(ownerPage.getByRole('button', { name: /^Léa/ })).toBeVisible();
});
