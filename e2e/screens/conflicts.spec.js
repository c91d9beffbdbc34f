import { addDays, format } from 'date-fns';
import { fillTextbox, getButton, openTab, tapButton } from '../support/controls.js';
import { disconnectNetwork, reconnectNetwork } from '../support/device.js';
import { tapMatchingButton } from '../support/screenActions.js';
import { captureScreen, captureScreenVariants } from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';
import { createEvent } from '../support/server.js';
import { createStoryEditor } from '../support/storyEditor.js';

async function editRow({ api }, path, buildChanges) {
  const { data: row } = await api.get(path);
  await api.put(path, { ...row, ...buildChanges(row), updatedAt: new Date().toISOString() });
}

async function openConflicts(page, translate) {
  await openTab(page, translate('common.tabs.home'));
  await tapButton(page, translate('conflicts.link', { count: 1 }));
}

test('two versions of a story', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: ['stories', 'events', 'notice_cards'] });
  const [story] = (await claire.api.get('/stories')).data.items;
  const page = await openDevice({ account: claire });
  const editor = createStoryEditor(page, translate);
  await editor.openList();
  await editor.pressButton('stories.list.storyMenu', { title: story.title });
  await editor.pressButton('common.edit');
  await editor.fillCaption(1, 'Léa, Theo & Grand-papa');
  await editRow(claire, `/stories/${story.id}`, ({ slides: [firstSlide, ...otherSlides] }) => ({
    slides: [{ ...firstSlide, caption: 'Québec, 2026' }, ...otherSlides],
  }));
  await editor.saveStory();
  await expect(getButton(page, translate('conflicts.use.remote'))).toBeVisible();
  await captureScreen(page, 'conflict-in-story-list');

  await openTab(page, translate('common.tabs.home'));
  await captureScreen(page, 'conflict-on-home');
  await openConflicts(page, translate);
  await captureScreenVariants(page, 'conflict-two-edits');
  await tapButton(page, translate('conflicts.discard.remote'));
  await captureScreen(page, 'conflict-discard');
  await tapButton(page, translate('conflicts.discardConfirm'));
  await expect(page.getByText(translate('conflicts.empty.title'))).toBeVisible();
  await captureScreen(page, 'conflicts-empty');
});

test('an event that was deleted or changed meanwhile', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { claire, marc } = await createHousehold({ demoData: [] });
  const formatTime = (hour) => format(addDays(new Date(), 3), `yyyy-MM-dd'T${hour}:00:00'`);
  const deletedPath = await createEvent(claire, { title: 'Bingo', start: formatTime(10) });
  const movedPath = await createEvent(claire, { title: 'Yoga', start: formatTime(14) });
  const page = await openDevice({ account: claire });
  await openTab(page, translate('common.tabs.calendar'));
  await tapMatchingButton(page, 'Bingo');
  await fillTextbox(page, translate('calendar.editor.title'), 'Scrabble');
  await marc.api.delete(deletedPath);
  await tapButton(page, translate('calendar.editor.save'));
  await expect(getButton(page, translate('conflicts.restore'))).toBeVisible();
  await captureScreen(page, 'conflict-deleted-row');
  await tapButton(page, translate('conflicts.restore'));

  await tapMatchingButton(page, 'Yoga');
  await disconnectNetwork(page);
  await tapButton(page, translate('calendar.editor.delete'));
  await tapButton(page, translate('common.delete'));
  await editRow(marc, movedPath, () => ({ start: formatTime(15), end: formatTime(16) }));
  await reconnectNetwork(page);
  await openConflicts(page, translate);
  await captureScreen(page, 'conflict-refused-deletion');
});

test('a remote setting that was changed at the device', async ({
  createHousehold,
  language,
  openDevice,
  timezoneId,
  translate,
}) => {
  const { claire, rose } = await createHousehold({ demoData: ['care'] });
  const { status } = (await claire.api.get('/group/senior-device')).data;
  await claire.api.patch('/group/senior-device/settings', { fontScale: 140 });
  const page = await openDevice({ account: claire });
  await rose.api.put('/group/senior-device/report', {
    state: status,
    settings: { language, fontScale: 180 },
    settingChangeTimes: { fontScale: new Date().toISOString() },
    socketId: null,
    timeZone: timezoneId,
    isNewDevice: false,
  });

  await openTab(page, translate('common.tabs.family'));
  await tapMatchingButton(page, translate('care.status.title', { name: 'Rose' }));
  await tapMatchingButton(page, translate('care.remote.title'));
  await expect(getButton(page, translate('conflicts.use.local'))).toBeVisible();
  await captureScreen(page, 'conflict-remote-settings');
});
