import { fillTextbox, getButton, openTab, tapButton, tapRadio } from '../support/controls.js';
import { createRoutine, formatTimeOfDay, reportMisses } from '../support/routines.js';
import {
  captureAfterText,
  captureScreen,
  captureScreenVariants,
  captureSeniorScreen,
} from '../support/screenCapture.js';
import { expect, LONG_WORD_TITLE, SENIOR_TAG, test } from '../support/screenFixtures.js';

function tapFirstButton(page, namePrefix) {
  return page
    .getByRole('button', { name: new RegExp(`^${namePrefix}`) })
    .first()
    .tap();
}

test(
  'routine prompt',
  SENIOR_TAG,
  async ({ createHousehold, openDevice, translate, timezoneId }) => {
    const { claire, rose } = await createHousehold({ demoData: ['stories', 'events'] });
    const addDueRoutine = async (offsetMin, fields) =>
      reportMisses(
        await createRoutine(claire, {
          timeOfDay: formatTimeOfDay(timezoneId, offsetMin),
          ...fields,
        }),
      );
    const title = translate('routines.editor.titleExample');
    await addDueRoutine(-2, { title, note: 'The blue box, with a glass of water.' });
    await addDueRoutine(-1, { title: LONG_WORD_TITLE });
    const page = await openDevice({ account: rose });

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureSeniorScreen(page, 'routine-prompt');
    await tapButton(page, translate('routines.prompt.later'));
    await expect(page.getByRole('heading', { name: LONG_WORD_TITLE })).toBeVisible();
    await captureSeniorScreen(page, 'routine-prompt-long');
    await tapButton(page, translate('routines.prompt.done'));
    await expect(getButton(page, new RegExp(`^${title}`))).toBeVisible();
    await captureSeniorScreen(page, 'routine-home-due');
  },
);

test('routines', async ({ createHousehold, openDevice, translate, timezoneId }) => {
  const { claire } = await createHousehold({ demoData: ['events', 'routines'] });
  const timeOfDay = formatTimeOfDay(timezoneId, -130);
  await reportMisses(await createRoutine(claire, { title: LONG_WORD_TITLE, timeOfDay }));
  const page = await openDevice({ account: claire });
  await captureAfterText(page, LONG_WORD_TITLE, 'routines-today');

  await openTab(page, translate('common.tabs.calendar'));
  await captureScreen(page, 'routines-calendar');
  await tapFirstButton(page, translate('routines.day.count', { count: 3 }));
  await expect(page.getByText(translate('routines.all'))).toBeVisible();
  await captureScreenVariants(page, 'routines');

  await tapFirstButton(page, `${translate('routines.undo.action')},`);
  await captureAfterText(page, translate('routines.undo.confirm'), 'routines-undo');
  await tapButton(page, translate('routines.undo.confirm'));
  await tapFirstButton(page, `${translate('routines.editor.titleExample')},`);
  await captureScreenVariants(page, 'routine-editor');
  await getButton(page, translate('routines.editor.delete')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'routine-editor-end');
});

test('first routine', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: claire });
  await openTab(page, translate('common.tabs.calendar'));
  await captureAfterText(page, translate('routines.title'), 'routines-calendar-empty');

  await tapButton(page, translate('common.add'));
  await fillTextbox(page, translate('calendar.editor.title'), LONG_WORD_TITLE);
  await tapFirstButton(page, `${translate('calendar.editor.recurrence')},`);
  await tapRadio(page, translate('calendar.recurrences.daily'));
  await getButton(page, translate('routines.offer.action')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'routine-offer');
  await tapButton(page, translate('routines.offer.action'));
  await captureAfterText(page, translate('routines.offer.confirm'), 'routine-offer-confirmation');
});

test('no routines', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: claire });
  await openTab(page, translate('common.tabs.calendar'));

  await tapFirstButton(page, translate('routines.title'));
  await captureAfterText(page, translate('routines.empty.title'), 'routines-empty');
  await tapButton(page, translate('routines.add'));
  await captureAfterText(page, translate('routines.editor.newTitle'), 'routine-editor-new');
});
