import { fillTextbox, getButton, openTab, tapButton } from '../support/controls.js';
import { disconnectNetwork, reconnectNetwork } from '../support/device.js';
import { expect, test as baseTest } from '../support/fixtures.js';
import { waitForRecordedSeconds } from '../support/recorder.js';
import { tapMatchingButton } from '../support/screenActions.js';
import { createEvent } from '../support/server.js';
import { holdSettingsCorner } from '../support/settings.js';
import { createStoryEditor, GRANTED_PERMISSIONS } from '../support/storyEditor.js';

const test = baseTest.extend({
  /** openPhones(household) returns the pages of Claire and Marc, on different API processes. */
  openPhones: ({ openDevice }, use) =>
    use(({ claire, marc }) =>
      Promise.all(
        [claire, marc].map((account, apiIndex) =>
          openDevice({ account, apiIndex, standIns: GRANTED_PERMISSIONS }),
        ),
      ),
    ),
});

function pollServer({ api }, path, selectValue = (data) => data) {
  return expect.poll(async () => selectValue((await api.get(path)).data));
}

async function openFamilyRow(page, title) {
  await openTab(page, 'Family');
  await tapMatchingButton(page, title);
}

async function pickValue(page, label, value) {
  await tapButton(page, new RegExp(`^${label},`));
  await page.locator('input[type=date], input[type=time]').fill(value);
}

test('captions and a recording from two story editors are all kept', async ({
  createHousehold,
  openPhones,
  translate,
}) => {
  const household = await createHousehold({ demoData: ['stories'] });
  const pages = await openPhones(household);
  const [ownerPage, authorPage] = pages;
  const [ownerEditor, authorEditor] = pages.map((page) => createStoryEditor(page, translate));
  const { items: stories } = (await household.claire.api.get('/stories')).data;
  const { id, title } = stories.find((story) => story.title === 'Theo is five');
  const pollSlides = () => pollServer(household.claire, `/stories/${id}`, ({ slides }) => slides);
  async function openEditor(page) {
    await openTab(page, 'Stories');
    await tapButton(page, `Options for “${title}”`);
    await tapButton(page, 'Edit');
  }
  await Promise.all(pages.map(openEditor));

  await authorEditor.fillCaption(1, 'From Marc');
  await ownerEditor.fillCaption(2, 'From Claire');
  await ownerEditor.saveStory();
  await pollSlides().toMatchObject([{}, { caption: 'From Claire' }]);
  await authorEditor.saveStory();
  await pollSlides().toMatchObject([{ caption: 'From Marc' }, { caption: 'From Claire' }]);

  await openEditor(authorPage);
  await authorEditor.fillCaption(1, 'From the draft');
  await tapButton(authorPage, 'Back');
  await openEditor(ownerPage);
  await tapButton(ownerPage, 'Record, Photo 1');
  await tapButton(ownerPage, 'Start recording');
  await waitForRecordedSeconds(ownerPage, 2);
  await tapButton(ownerPage, 'Stop');
  await tapButton(ownerPage, 'Done');
  await ownerEditor.saveStory();
  await pollSlides().toMatchObject([{ recordingId: expect.any(String) }, {}]);
  await tapButton(authorPage, 'Resume');
  await authorEditor.saveStory();
  await pollSlides().toMatchObject([
    { caption: 'From the draft', recordingId: expect.any(String) },
    { caption: 'From Claire' },
  ]);

  await disconnectNetwork(ownerPage);
  await tapButton(ownerPage, `Options for “${title}”`);
  await tapButton(ownerPage, 'Delete');
  await tapButton(ownerPage, 'Delete story');
  await openEditor(authorPage);
  await authorEditor.fillCaption(2, 'After the deletion');
  await authorEditor.saveStory();
  await pollSlides().toMatchObject([{}, { caption: 'After the deletion' }]);
  await reconnectNetwork(ownerPage);
  await expect(ownerPage.getByText(`“${title}” wasn’t deleted`)).toBeVisible();
  await expect(getButton(ownerPage, `Options for “${title}”`)).toBeVisible();
});

test("an offline move and an offline deletion keep another member's card edits", async ({
  createHousehold,
  openPhones,
}) => {
  const household = await createHousehold({ demoData: ['notice_cards'] });
  const pages = await openPhones(household);
  const [onlinePage, offlinePage] = pages;
  const pollCards = () =>
    pollServer(household.rose, '/notice-cards', ({ items }) => items.map(({ value }) => value));
  await Promise.all(pages.map((page) => openFamilyRow(page, 'Noticeboard')));
  await expect(getButton(offlinePage, 'Edit: Dr. Roy')).toBeVisible();

  await disconnectNetwork(offlinePage);
  await tapButton(offlinePage, 'Edit: Dr. Roy');
  await tapButton(offlinePage, 'Delete card');
  await tapButton(offlinePage, 'Delete');
  for (const [label, value] of [
    ['Front desk', 'Dial 9'],
    ['Dr. Roy', '514 555-0199'],
  ]) {
    await tapButton(onlinePage, `Edit: ${label}`);
    await fillTextbox(onlinePage, 'Text', value);
    await tapButton(onlinePage, 'Save card');
  }
  await pollCards().toContain('514 555-0199');
  await tapButton(offlinePage, 'Move up: Front desk');
  await reconnectNetwork(offlinePage);

  // The moved card takes the order of the card that was not deleted, and their labels break the tie.
  await pollCards().toEqual(['514 555-0199', 'Dial 9', 'Channel 6', 'At noon']);
  await tapButton(offlinePage, 'Back');
  await openTab(offlinePage, 'Home');
  await tapButton(offlinePage, '1 change to check');
  await expect(offlinePage.getByText('“Dr. Roy” wasn’t deleted')).toBeVisible();
});

test("two members' changes to a series and to an event are all kept", async ({
  createHousehold,
  openPhones,
}) => {
  const household = await createHousehold({ demoData: [] });
  const { claire } = household;
  const getDate = (dayOffset) =>
    new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10);
  const buildEvent = (title, dayOffset) => ({ title, start: `${getDate(dayOffset)}T10:00:00` });
  const series = { ...buildEvent('Nurse', 3), recurrence: 'daily', lastDate: getDate(4) };
  const seriesPath = await createEvent(claire, { ...series, reminderMin: 30 });
  const eventPath = await createEvent(claire, buildEvent('Dentist', 2));
  const pages = await openPhones(household);
  const [clairePage, marcPage] = pages;
  await Promise.all(pages.map((page) => openTab(page, 'Calendar')));

  await Promise.all(pages.map((page) => tapButton(page, /^Dentist,/)));
  await pickValue(clairePage, 'Start time', '15:00');
  await tapButton(clairePage, 'Save event');
  const start = `${getDate(2)}T15:00:00`;
  await pollServer(claire, eventPath).toMatchObject({ start });
  await fillTextbox(marcPage, 'Note', 'Bring the card');
  await tapButton(marcPage, 'Save event');
  await pollServer(claire, eventPath).toMatchObject({ start, note: 'Bring the card' });

  await disconnectNetwork(marcPage);
  await getButton(clairePage, /^Nurse,/)
    .first()
    .tap();
  await tapButton(clairePage, /^Cancel this one,/);
  await tapButton(clairePage, 'Cancel this one');
  await pollServer(claire, seriesPath, ({ exceptions }) => exceptions).toHaveLength(1);
  await getButton(marcPage, /^Nurse,/)
    .last()
    .tap();
  await tapButton(marcPage, /^Change this one,/);
  await pickValue(marcPage, 'Start time', '16:00');
  await tapButton(marcPage, 'Save event');
  await reconnectNetwork(marcPage);
  const exceptions = [
    { date: getDate(3), override: null },
    { date: getDate(4), override: { start: `${getDate(4)}T16:00:00` } },
  ];
  await pollServer(claire, seriesPath).toMatchObject({ exceptions });

  const requiredFields = { title: 'Nurse Ana', start: series.start, end: series.start };
  await claire.api.put(seriesPath, { ...requiredFields, updatedAt: new Date().toISOString() });
  await pollServer(claire, seriesPath).toMatchObject({ reminderMin: 30, exceptions });
});

test('a blocked sender stays blocked and named', async ({ createHousehold, openPhones }) => {
  const household = await createHousehold({ demoData: [] });
  const { claire } = household;
  await claire.api.post('/group/phone-number');
  await claire.api.put('/message-senders', { phoneNumber: '+15145550117', name: 'Sales' });
  const pollSenders = () => pollServer(claire, '/message-senders', ({ items }) => items);
  const pages = await openPhones(household);
  const [clairePage, marcPage] = pages;
  async function openSender(page) {
    await openFamilyRow(page, 'Messages');
    await tapMatchingButton(page, 'Senders');
    await tapMatchingButton(page, 'Sales');
  }
  await Promise.all(pages.map(openSender));

  await clairePage.getByRole('switch', { name: 'Block this number' }).tap();
  await tapButton(clairePage, 'Save');
  await pollSenders().toMatchObject([{ isBlocked: true }]);
  await tapButton(marcPage, 'Save');
  await tapButton(marcPage, 'Add a sender');
  await fillTextbox(marcPage, 'Phone number', '514 555-0117');
  await fillTextbox(marcPage, 'Name', 'Shop');
  await tapButton(marcPage, 'Save');

  await expect(marcPage.getByText('already in your list, as “Sales”')).toBeVisible();
  await pollSenders().toMatchObject([{ name: 'Sales', isBlocked: true }]);
});

test("a later text size at the offline device overrides the owner's", async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { claire, rose } = await createHousehold({ demoData: [] });
  const [ownerPage, seniorPage] = await Promise.all([
    openDevice({ account: claire }),
    openDevice({ account: rose, apiIndex: 1, settings: { fontScale: 150 } }),
  ]);
  const pollSettings = () => pollServer(claire, '/group/senior-device', (data) => data.settings);
  await openFamilyRow(ownerPage, 'Rose’s device');
  await tapMatchingButton(ownerPage, 'Remote settings');
  await expect(ownerPage.getByText('150%')).toBeVisible();

  await disconnectNetwork(seniorPage);
  await tapButton(ownerPage, 'Decrease: Text size');
  await pollSettings().toMatchObject({ values: { fontScale: 140 } });
  await holdSettingsCorner(seniorPage, translate);
  for (const expectedText of ['160%', '170%', '180%']) {
    await tapButton(seniorPage, 'Increase: Text size');
    await expect(seniorPage.getByText(expectedText)).toBeVisible();
  }
  await reconnectNetwork(seniorPage);

  await pollSettings().toMatchObject({ values: { fontScale: 180 }, isPending: false });
  await expect(seniorPage.getByText('180%')).toBeVisible();

  await tapButton(ownerPage, 'Use mine');
  await expect(seniorPage.getByText('140%')).toBeVisible();
});
