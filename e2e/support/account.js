import { fillTextbox, tapButton } from './controls.js';
import { createApiClient, waitForSignInCode } from './server.js';

/** Signs in from the Sign-in screen with the code that the server sends to email. */
export async function signInByEmail(page, translate, email) {
  await fillTextbox(page, translate('account.signIn.email'), email);
  await tapButton(page, translate('account.signIn.sendCode'));
  await fillTextbox(page, translate('account.signIn.code'), await waitForSignInCode(email));
  await tapButton(page, translate('common.continue'));
}

/** Signs email in through the API, and returns its { email, token, api }, not yet enrolled. */
export async function createAccount(email) {
  const anonymousApi = createApiClient();
  await anonymousApi.post('/auth/code', { email });
  const code = await waitForSignInCode(email);
  const { token } = (await anonymousApi.post('/auth/verify', { email, code })).data;
  return { email, token, api: createApiClient(token) };
}
