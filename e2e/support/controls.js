/** Returns the button whose whole accessible name is name, a string or a RegExp. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function tapButton(page, name) {
  return getButton(page, name).tap();
}

export function tapRadio(page, name) {
  return page.getByRole('radio', { name }).tap();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).tap();
}

export function fillTextbox(page, name, text) {
  return page.getByRole('textbox', { name }).fill(text);
}
