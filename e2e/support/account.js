import { fillTextbox, tapButton } from './controls.js';
import { waitForSignInCode } from './server.js';

/** Signs in from the Sign-in screen with the code that the server sends to email. */
export async function signInByEmail(page, translate, email) {
  await fillTextbox(page, translate('account.signIn.email'), email);
  await tapButton(page, translate('account.signIn.sendCode'));
  await fillTextbox(page, translate('account.signIn.code'), await waitForSignInCode(email));
  await tapButton(page, translate('common.continue'));
}
