import { openTab, tapButton } from '../support/controls.js';
import { disconnectNetwork, reconnectNetwork } from '../support/device.js';
import { expect, test } from '../support/fixtures.js';

test('a remote font change reaches a device that was offline at the time', async ({
  createHousehold,
  openDevice,
}) => {
  const { claire, rose } = await createHousehold({ demoData: [] });
  const seniorPage = await openDevice({ account: rose, apiIndex: 1 });
  const ownerPage = await openDevice({ account: claire });
  const dayPart = seniorPage.getByText(/day (morning|afternoon|evening|night)/);
  const getFontSize = () =>
    dayPart.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));
  await openTab(ownerPage, 'Family');
  await expect(ownerPage.getByText('Online · Battery 80%')).toBeVisible();
  const initialFontSize = await getFontSize();

  await disconnectNetwork(seniorPage);
  await ownerPage.getByRole('button', { name: 'Rose’s device' }).tap();
  await ownerPage.getByRole('button', { name: 'Remote settings' }).tap();
  for (const expectedText of ['110%', '120%', '130%']) {
    await tapButton(ownerPage, 'Increase: Text size');
    await expect(ownerPage.getByText(expectedText)).toBeVisible();
  }
  await expect(ownerPage.getByText('Waiting for the device')).toBeVisible();
  expect(await getFontSize()).toBe(initialFontSize);

  await reconnectNetwork(seniorPage);

  await expect(ownerPage.getByText('Applied just now')).toBeVisible();
  await expect.poll(getFontSize).toBeGreaterThan(initialFontSize);
});
