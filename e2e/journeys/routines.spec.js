import { fillTextbox, getButton, openTab, tapButton } from '../support/controls.js';
import { disconnectNetwork, reconnectNetwork } from '../support/device.js';
import { expect, test } from '../support/fixtures.js';
import { createRoutine, formatTimeOfDay, reportMisses } from '../support/routines.js';
import { waitForEmailText } from '../support/server.js';

const DONE_BY_ROSE = /^Marked done at .+ by Rose$/;

async function openRoutines(phone) {
  await openTab(phone, 'Calendar');
  await phone
    .getByRole('button', { name: /^(1 routine|Routines)/ })
    .first()
    .tap();
}

async function fetchIsOnline({ api }) {
  return (await api.get('/group/senior-device')).data.status?.isOnline;
}

test('a routine made on a phone is asked at its time, marked done, and asked again after Undo', async ({
  createHousehold,
  openDevice,
  timezoneId,
}) => {
  const { claire, rose } = await createHousehold({ demoData: [] });
  const [phone, seniorDevice] = await Promise.all([
    openDevice({ account: claire }),
    openDevice({ account: rose, clockTime: new Date(), apiIndex: 1 }),
  ]);

  await openRoutines(phone);
  await tapButton(phone, 'Add a routine');
  await fillTextbox(phone, 'Title', 'Morning pills');
  await tapButton(phone, /^Time,/);
  await phone.getByTestId('time-picker').fill(formatTimeOfDay(timezoneId, 3));
  await tapButton(phone, 'Save routine');
  await expect(seniorDevice.getByText(/^Morning pills at /)).toBeVisible();
  await seniorDevice.clock.fastForward('03:00');
  await tapButton(seniorDevice, 'Done');

  await expect(seniorDevice.getByText(/^Morning pills: done at /)).toBeVisible();
  await expect(phone.getByText(DONE_BY_ROSE)).toBeVisible();

  await tapButton(phone, 'Undo, Morning pills, Today');
  await tapButton(phone, 'Yes, undo it');

  await expect(getButton(seniorDevice, 'Done')).toBeVisible();
});

test('a missed routine reaches the family, and a late answer corrects it', async ({
  createHousehold,
  openDevice,
  timezoneId,
}) => {
  const { claire, rose } = await createHousehold({ demoData: [] });
  const routineId = await createRoutine(claire, { timeOfDay: formatTimeOfDay(timezoneId, -70) });
  const [phone, seniorDevice] = await Promise.all([
    openDevice({ account: claire }),
    openDevice({ account: rose, apiIndex: 1 }),
  ]);
  await expect.poll(() => fetchIsOnline(claire)).toBe(true);

  await reportMisses(routineId);

  await waitForEmailText(claire.email, /is not marked done\. Rose’s device is\s+online/);
  await expect(phone.getByText(/^Not marked done\s· /)).toBeVisible();

  await tapButton(seniorDevice, 'Done');

  await waitForEmailText(claire.email, /Rose marked it done/);
  await expect(phone.getByText(/^Marked done at /)).toBeVisible();
  await expect(phone.getByText(/^Not marked done\s· /)).toBeHidden();
});

test('a routine marked done offline stays done after a restart, and then reaches the family', async ({
  createHousehold,
  openDevice,
  timezoneId,
}) => {
  const { claire, rose } = await createHousehold({ demoData: [] });
  await createRoutine(claire, { timeOfDay: formatTimeOfDay(timezoneId, 3) });
  const [phone, seniorDevice] = await Promise.all([
    openDevice({ account: claire }),
    openDevice({ account: rose, clockTime: new Date(), apiIndex: 1 }),
  ]);
  await openRoutines(phone);
  await expect(seniorDevice.getByText(/^Morning pills at /)).toBeVisible();
  await disconnectNetwork(seniorDevice);

  await seniorDevice.clock.fastForward('03:00');
  await tapButton(seniorDevice, 'Done');
  await expect(seniorDevice.getByText(/^Morning pills: done at /)).toBeVisible();
  await seniorDevice.clock.runFor(3000);
  await seniorDevice.reload();

  await expect(seniorDevice.getByText(/^Morning pills: done at /)).toBeVisible();
  await expect(getButton(seniorDevice, 'Done')).toBeHidden();
  await expect(phone.getByText(DONE_BY_ROSE)).toBeHidden();

  await reconnectNetwork(seniorDevice);

  await expect(phone.getByText(DONE_BY_ROSE)).toBeVisible();
});
