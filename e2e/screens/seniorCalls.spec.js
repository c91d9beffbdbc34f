import { createCallActions, expectMediaToArrive } from '../support/calls.js';
import { disconnectNetwork, setViewport } from '../support/device.js';
import { tapMatchingButton } from '../support/screenActions.js';
import { captureScreen, captureSeniorScreen } from '../support/screenCapture.js';
import { test as baseTest, expect, SENIOR_TAG } from '../support/screenFixtures.js';

const permissions = { defaultStatus: 'granted' };
const standIns = { permissions, callMedia: { isSimulated: true } };
const RELATIVE_NAMES = ['claire', 'marc', 'julie', 'paul', 'anne', 'sophie', 'emma', 'lucie'];
const TABLET_VIEWPORTS = ['tabletPortrait', 'tablet'];
// As long as a word that the audit requires to be unbroken.
const LONG_WORD_NAME = 'Wilhelminagrethe';

const test = baseTest.extend({
  /** Like createHousehold. At 150% text, the owner's name is one long word. */
  createFamily: ({ createHousehold, fontScale }, use) =>
    use(async (options) => {
      const household = await createHousehold(options);
      const { api } = household.claire;
      const { data: user } = await api.get('/me');
      const displayName = fontScale === 150 ? LONG_WORD_NAME : user.displayName;
      await api.put('/me', { ...user, displayName, country: 'CA', timeZone: 'UTC' });
      return household;
    }),
});

async function captureViewports(page, name, viewportNames) {
  for (const viewportName of viewportNames) {
    await setViewport(page, viewportName);
    await captureScreen(page, `${name}--${viewportName}`);
  }
}

async function captureEveryViewport(page, name) {
  await captureSeniorScreen(page, name);
  await captureViewports(page, name, ['small', 'landscape']);
}

for (const relativeCount of [1, 3, 8]) {
  test(
    `the faces of ${relativeCount} relatives`,
    SENIOR_TAG,
    async ({ createFamily, openDevice, translate }) => {
      const { rose } = await createFamily({
        userNames: [...RELATIVE_NAMES.slice(0, relativeCount), 'rose'],
        demoData: ['profiles', 'calls'],
      });
      const page = await openDevice({ account: rose, standIns });
      await tapMatchingButton(page, translate('home.actions.call'));
      await captureEveryViewport(page, `faces-${relativeCount}`);

      if (relativeCount !== 3) return;
      await disconnectNetwork(page);
      await expect(page.getByText(translate('calls.contacts.offline'))).toBeVisible();
      await captureEveryViewport(page, 'faces-offline');
    },
  );
}

test('the offer to call back', SENIOR_TAG, async ({ createFamily, openDevice, translate }) => {
  const { hangUp, openContacts, placeCall } = createCallActions(translate);
  const { claire, rose } = await createFamily({ demoData: ['profiles'] });
  const [familyPage, page] = await Promise.all([
    openDevice({ account: claire, standIns }),
    openDevice({ account: rose, standIns, settings: { simpleMode: true } }),
  ]);
  await openContacts(familyPage);
  await placeCall(familyPage, 'video', 'Rose');
  await expect(page.getByText(translate('calls.answer'), { exact: true })).toBeVisible();

  await hangUp(familyPage);

  await expect(page.getByText(translate('prompts.voiceHints.yesNo'))).toBeVisible();
  await captureEveryViewport(page, 'call-back-prompt');
});

test('the senior’s calls', SENIOR_TAG, async ({ createFamily, openDevice, translate }) => {
  const { answerCall, getButton, openContacts, placeCall } = createCallActions(translate);
  const { claire, rose } = await createFamily({ demoData: ['profiles'] });
  const [familyPage, page] = await Promise.all(
    [claire, rose].map((account) => openDevice({ account, standIns })),
  );
  await openContacts(familyPage);

  await placeCall(familyPage, 'video', 'Rose');
  await expect(page.getByText(translate('prompts.voiceHints.call'))).toBeVisible();
  await captureSeniorScreen(page, 'call-incoming-senior');
  await answerCall(page);
  await expect(page.getByText(translate('calls.controls.camera'))).toBeVisible();
  await captureSeniorScreen(page, 'call-video-senior');
  await captureViewports(familyPage, 'call-video', TABLET_VIEWPORTS);
  await getButton(familyPage, 'calls.hangUp').tap();

  await placeCall(familyPage, 'voice', 'Rose');
  await answerCall(page);
  await expect(page.getByText(translate('calls.controls.microphone'))).toBeVisible();
  await captureSeniorScreen(page, 'call-voice-senior');
  await familyPage.reload();
  await expect(page.getByText(translate('calls.outcomes.connection_lost')).last()).toBeVisible();
  await captureSeniorScreen(page, 'call-connection-lost');
});

test('a guided session', SENIOR_TAG, async ({ createFamily, openDevice, translate }) => {
  const { answerCall, getButton, openContacts } = createCallActions(translate);
  const { claire, rose } = await createFamily({
    demoData: ['profiles', 'stories'],
  });
  const [hostPage, page] = await Promise.all(
    [claire, rose].map((account) => openDevice({ account, standIns: { permissions } })),
  );
  await openContacts(hostPage);
  await getButton(hostPage, 'calls.guided.title').tap();
  await hostPage
    .getByRole('button', { name: /\d photos$/ })
    .first()
    .tap();
  await answerCall(page);
  await expectMediaToArrive(page);

  await captureSeniorScreen(page, 'guided-senior');
  await captureViewports(hostPage, 'guided-host', TABLET_VIEWPORTS);
});
