import { fillTextbox, getButton, openTab, tapButton } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';
import { doubleTap } from '../support/touch.js';

test('a double tap on Save card does not open a blank form', async ({
  createHousehold,
  openDevice,
}) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: claire });
  await openTab(page, 'Family');
  await tapButton(page, 'Noticeboard');
  await tapButton(page, 'Add a card');
  await fillTextbox(page, 'Label', 'Lunch');
  await fillTextbox(page, 'Text', 'At noon');

  await doubleTap(getButton(page, 'Save card'));

  await tapButton(page, 'Edit: Lunch');
  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue('At noon');
});
