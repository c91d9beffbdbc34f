import path from 'node:path';
import { MOBILE_DIRECTORY } from '../../scripts/paths.mjs';
import { fillTextbox, getButton, openTab, tapButton } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';
import { sendMessage } from '../support/server.js';

const PHOTO_PATH = path.join(MOBILE_DIRECTORY, 'assets/icon.png');

test('acceptance 10: a group in France cannot get a phone number', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { claire } = await createHousehold({ country: 'FR', demoData: [] });
  const page = await openDevice({ account: claire });

  await openTab(page, translate('common.tabs.family'));
  await tapButton(page, translate('plans.title'));

  await expect(getButton(page, translate('messages.number.get'))).toBeDisabled();
  await expect(page.getByText(translate('messages.number.notes.countries'))).toBeVisible();
  await expect(claire.api.post('/group/phone-number')).rejects.toMatchObject({
    response: { data: { code: 'country_not_supported' } },
  });
});

test('a photo message reaches the senior, and the family names its sender', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { claire, rose } = await createHousehold({ demoData: [] });
  const [familyPage, seniorPage] = await Promise.all([
    openDevice({ account: claire }),
    openDevice({ account: rose, apiIndex: 1 }),
  ]);
  await openTab(familyPage, translate('common.tabs.family'));
  await tapButton(familyPage, translate('messages.title'));
  await tapButton(familyPage, translate('messages.number.get'));
  await expect(getButton(familyPage, translate('messages.number.share'))).toBeVisible();

  const { phoneNumber } = (await claire.api.get('/group')).data;
  await sendMessage('See you on Sunday!', '--to', phoneNumber, '--photo', PHOTO_PATH);
  await tapButton(seniorPage, translate('common.yes'));
  await expect(seniorPage.getByText('See you on Sunday!')).toBeVisible();
  await expect(
    seniorPage.getByAltText(translate('player.photoLabel', { number: 1, total: 1 })),
  ).toBeVisible();
  await expect(
    seniorPage.getByText(translate('messages.unknownSender'), { exact: true }),
  ).toBeVisible();
  await expect(
    familyPage.getByText(translate('messages.inbox.read'), { exact: true }),
  ).toBeVisible();

  await tapButton(familyPage, translate('messages.inbox.nameOrBlock'));
  await fillTextbox(familyPage, translate('messages.editor.name'), 'Léa');
  await tapButton(familyPage, translate('common.save'));
  await expect(seniorPage.getByText('Léa', { exact: true })).toBeVisible();
});
