import { fillTextbox, tapButton } from '../support/controls.js';
import { disconnectNetwork, reconnectNetwork } from '../support/device.js';
import { expect, test } from '../support/fixtures.js';
import { createEvent } from '../support/server.js';
import { TORONTO_TIME_ZONE } from '../support/timeZone.js';

const weatherLocation = { name: 'Montréal', latitude: 45.5, longitude: -73.6 };

test('acceptance 7: offline, the weather shows its time and a new card syncs to the senior later', async ({
  createHousehold,
  openDevice,
}) => {
  const { claire, rose } = await createHousehold({ demoData: [] });
  const seniorPage = await openDevice({ account: rose, apiIndex: 1 });
  const page = await openDevice({ account: claire, settings: { weatherLocation } });
  await expect(page.getByText('°C')).toBeVisible();

  await disconnectNetwork(page);
  await expect(page.getByText(/^updated \d+:\d\d/)).toBeVisible();
  await page.getByRole('button', { name: 'Add to the noticeboard' }).tap();
  await fillTextbox(page, 'Label', 'Pharmacy');
  await fillTextbox(page, 'Text', '514 555-0199');
  await tapButton(page, 'Save card');
  await expect(page.getByRole('button', { name: 'Pharmacy, 514 555-0199' })).toBeVisible();
  expect((await claire.api.get('/notice-cards')).data.items).toEqual([]);

  await reconnectNetwork(page);
  await expect(seniorPage.getByText('514 555-0199')).toBeVisible();
});

test('acceptance 12: in French, Home shows its labels and the date in French', async ({
  createHousehold,
  openDevice,
}) => {
  const { claire } = await createHousehold({ demoData: [], timeZone: TORONTO_TIME_ZONE });
  await createEvent(claire, { title: 'Thé avec Claire', start: '2027-02-01T14:30:00' });

  const page = await openDevice({
    account: claire,
    clockTime: new Date('2027-02-01T10:24:00-05:00'),
    settings: { language: 'fr', weatherLocation },
    timeZone: TORONTO_TIME_ZONE,
  });

  for (const text of ['Lundi 1er février', 'À venir · Aujourd’hui à 14 h 30']) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expect(page.getByRole('timer')).toHaveText(/^10\sh\s2\d$/);
  await expect(page.getByRole('img', { name: 'Météo' })).toHaveAccessibleName(/Nuageux/);
  await expect(page.getByRole('button', { name: 'Ajoutez votre première histoire' })).toBeVisible();
  await expect(page.getByRole('tab')).toContainText(['Accueil', 'Histoires', 'Agenda', 'Famille']);
});

test('a family edit appears on the senior’s Home, which still fits one screen', async ({
  createHousehold,
  openDevice,
}) => {
  const { claire, rose } = await createHousehold({
    demoData: ['stories', 'events', 'notice_cards'],
  });
  const page = await openDevice({ account: rose, apiIndex: 1, settings: { weatherLocation } });
  await expect(page.getByText('Hairdresser')).toBeVisible();
  await expect(page.getByText('Theo is five')).toBeVisible();

  await createEvent(claire, {
    title: 'Garden walk',
    start: '2020-01-01T00:00:00',
    allDay: true,
    recurrence: 'daily',
  });

  await expect(page.getByText('Garden walk').first()).toBeVisible();
  await expect(page.getByText('At noon')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'More' })).toBeHidden();
});
