import { openTab } from './controls.js';
/** Opens the Family tab's row whose title is translate(titleKey). */
export async function openFamilyRow(page, translate, titleKey) {
  await openTab(page, translate('common.tabs.family'));
  await page.getByRole('button', { name: translate(titleKey) }).tap();
}
