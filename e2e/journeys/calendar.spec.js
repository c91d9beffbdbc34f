import { fillTextbox, openTab, tapButton, tapRadio } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';
import { listUtterances } from '../support/player.js';
import { TORONTO_TIME_ZONE } from '../support/timeZone.js';

// 19:30 on Monday for the senior in Toronto, and already Tuesday in London.
const CLOCK_TIME = new Date('2027-01-12T00:30:00Z');

test.use({ timezoneId: TORONTO_TIME_ZONE });

test('a series entered in another zone reaches Home without its cancelled date, and reminds aloud', async ({
  createHousehold,
  openDevice,
}) => {
  const { claire, rose } = await createHousehold({ demoData: [] });
  const [phone, seniorDevice] = await Promise.all([
    openDevice({ account: claire, clockTime: CLOCK_TIME, timeZone: 'Europe/London' }),
    openDevice({ account: rose, clockTime: CLOCK_TIME, apiIndex: 1 }),
  ]);

  await openTab(phone, 'Calendar');
  await expect(phone.getByText('Times are Rose’s, in Toronto').last()).toBeVisible();
  await tapButton(phone, 'Add');
  await fillTextbox(phone, 'Title', 'Bridge club');
  await tapButton(phone, /^Repeat,/);
  await tapRadio(phone, 'Every day');
  await tapButton(phone, /^Reminder,/);
  await tapRadio(phone, '10 minutes before');
  await tapButton(phone, 'Save event');
  await phone
    .getByRole('button', { name: /^Bridge club, 8:00/ })
    .first()
    .tap();
  await tapButton(phone, 'Cancel this one, Only January 12');
  await tapButton(phone, 'Cancel this one');

  await expect(seniorDevice.getByText('Next · Today at 8:00 p.m.')).toBeVisible();

  await seniorDevice.clock.fastForward('20:00');
  const reminder = seniorDevice.getByRole('dialog', { name: 'Reminder' });
  await expect(reminder.getByText('Bridge club')).toBeVisible();
  await expect
    .poll(async () => (await listUtterances(seniorDevice))[0]?.text)
    .toMatch(/^Reminder\. Bridge club\. Today at 8:00/);
  await tapButton(reminder, 'Okay');
  await expect(reminder).toBeHidden();

  // Home lists a series once, so its next date shows when this one is over.
  await seniorDevice.clock.fastForward('01:15:00');
  await expect(seniorDevice.getByText('Next · Wednesday at 8:00 p.m.')).toBeVisible();
});
