/** Opens the Family tab's row whose title is translate(titleKey). */
export async function openFamilyRow(page, translate, titleKey) {
  await page.getByRole('tab', { name: translate('common.tabs.family') }).tap();
  await page.getByRole('button', { name: translate(titleKey) }).tap();
}
