import { tapButton } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';
import { listUtterances } from '../support/player.js';
import { createEvent } from '../support/server.js';
import { TORONTO_TIME_ZONE } from '../support/timeZone.js';

test('after More, Home returns to its clock with the auto-return delay', async ({
  createHousehold,
  openDevice,
}) => {
  const { rose } = await createHousehold({ demoData: ['stories', 'events', 'notice_cards'] });
  const page = await openDevice({
    account: rose,
    clockTime: new Date(),
    settings: { fontScale: 200, autoReturnSec: 30 },
  });
  await expect(page.getByText('At noon')).toBeAttached();
  await tapButton(page, 'More');
  await expect(page.getByRole('timer')).not.toBeInViewport();

  await page.clock.fastForward(30_000);

  await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1, timeout: 5000 });
});

test('the senior opens My week and hears an appointment with its note', async ({
  createHousehold,
  openDevice,
}) => {
  const timeZone = TORONTO_TIME_ZONE;
  const { claire, rose } = await createHousehold({ demoData: [], timeZone });
  const note = 'No breakfast.';
  await createEvent(claire, { title: 'Cardiologist', start: '2027-02-03T09:30:00', note });
  const clockTime = new Date('2027-02-01T10:24:00-05:00');
  const page = await openDevice({ account: rose, clockTime, timeZone });

  await page.getByText('My week').tap();
  await expect(page.getByText(note)).toBeVisible();
  await tapButton(page, 'Read to me');

  await expect
    .poll(async () => JSON.stringify(await listUtterances(page)))
    .toContain('Wednesday, February 3. 9:30\u00A0a.m., Cardiologist. No breakfast.');
});
