import { expect, test } from '../support/fixtures.js';

// 19:30 on Monday for the senior in Toronto, and already Tuesday in London.
const CLOCK_TIME = new Date('2027-01-12T00:30:00Z');

test('a series entered in another zone reaches Home without its cancelled date, and reminds aloud', async ({
  createHousehold,
  openDevice,
}) => {
  const { claire, rose } = await createHousehold({ demoData: [] });
  const [phone, seniorDevice] = await Promise.all([
    openDevice({ account: claire, clockTime: CLOCK_TIME, timeZone: 'Europe/London' }),
    openDevice({ account: rose, clockTime: CLOCK_TIME, apiIndex: 1 }),
  ]);
  const tapButton = (name) => phone.getByRole('button', { name, exact: true }).tap();

  await phone.getByRole('tab', { name: 'Calendar' }).tap();
  await expect(phone.getByText('Times are Rose’s, in Toronto').last()).toBeVisible();
  await tapButton('Add');
  await phone.getByRole('textbox', { name: 'Title' }).fill('Bridge club');
  await tapButton(/^Repeat,/);
  await phone.getByRole('radio', { name: 'Every day' }).tap();
  await tapButton(/^Reminder,/);
  await phone.getByRole('radio', { name: '10 minutes before' }).tap();
  await tapButton('Save event');
  await phone
    .getByRole('button', { name: /^Bridge club, 8:00/ })
    .first()
    .tap();
  await tapButton('Cancel this one, Only January 12');
  await tapButton('Cancel this one');

  await expect(seniorDevice.getByText('Next · Today at 8:00 p.m.')).toBeVisible();
  await expect(seniorDevice.getByText('Friday')).toBeVisible();
  await expect(seniorDevice.getByText('Tomorrow')).toBeHidden();

  await seniorDevice.clock.fastForward('20:00');
  const reminder = seniorDevice.getByRole('dialog', { name: 'Reminder' });
  await expect(reminder.getByText('Bridge club')).toBeVisible();
  await expect
    .poll(() => seniorDevice.evaluate(() => globalThis.verandaStandIns.speech.utterances[0]?.text))
    .toMatch(/^Reminder\. Bridge club\. Today at 8:00/);
  await reminder.getByRole('button', { name: 'Okay' }).tap();
  await expect(reminder).toBeHidden();
});
