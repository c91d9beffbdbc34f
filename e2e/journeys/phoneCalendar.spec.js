import { openTab, tapButton, tapRadio } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';

test('events copied from a phone’s calendar reach the senior’s Home, once', async ({
  createHousehold,
  openDevice,
}) => {
  const { claire, marc, rose } = await createHousehold({ demoData: [] });
  async function openPhoneCalendar(account) {
    const page = await openDevice({
      account,
      standIns: { permissions: { defaultStatus: 'granted' } },
    });
    await openTab(page, 'Calendar');
    await tapButton(page, 'Add');
    await tapButton(page, 'From my own calendar');
    return page;
  }
  const phone = await openPhoneCalendar(claire);

  await phone.getByRole('checkbox', { name: /^Cardiologist/ }).tap();
  await phone.getByRole('checkbox', { name: /^Nadia/ }).tap();
  await tapRadio(phone, 'Birthdays');
  await phone.getByRole('checkbox', { name: /^Léa’s Birthday/ }).tap();
  await tapButton(phone, 'Copy 3 events');

  const readRules = async () =>
    Object.fromEntries(
      (await rose.api.get('/events')).data.items.map(({ title, recurrence, weekdays }) => [
        title,
        [recurrence, weekdays],
      ]),
    );
  await expect.poll(readRules).toEqual({
    Cardiologist: [null, null],
    'Nadia, home help': ['weekly', [1, 3, 5]],
    'Léa’s Birthday': ['yearly', null],
  });
  const seniorDevice = await openDevice({ account: rose });
  await expect(seniorDevice.getByText('Cardiologist')).toBeVisible();
  const otherPhone = await openPhoneCalendar(marc);
  await expect(otherPhone.getByText('Already in Veranda.')).toHaveCount(2);
});
