import { createCallActions, expectMediaToArrive } from '../support/calls.js';
import { disconnectNetwork, setViewport, VIEWPORTS } from '../support/device.js';
import { tapMatchingButton } from '../support/screenActions.js';
import { captureScreen } from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';

const permissions = { defaultStatus: 'granted' };
const standIns = { permissions, callMedia: { isSimulated: true } };
const RELATIVE_NAMES = ['claire', 'marc', 'julie', 'paul', 'anne', 'sophie', 'emma', 'lucie'];
const TABLET_VIEWPORTS = ['tabletPortrait', 'tablet'];
// As long as a word that the audit requires to be unbroken.
const LONG_WORD_NAME = 'Wilhelminagrethe';
// The project's own text size on every window, and 150% with a long single word on a tablet.
const CASES = [
  { suffix: '', settings: {}, viewportNames: Object.keys(VIEWPORTS) },
  {
    suffix: '-150',
    settings: { fontScale: 150 },
    viewportNames: TABLET_VIEWPORTS,
    displayName: LONG_WORD_NAME,
  },
];

for (const { suffix, settings, viewportNames, displayName = 'Claire' } of CASES) {
  async function createFamily(createHousehold, options) {
    const household = await createHousehold(options);
    const { data: user } = await household.claire.api.get('/me');
    await household.claire.api.put('/me', { ...user, displayName, country: 'CA', timeZone: 'UTC' });
    return household;
  }

  async function captureViewports(page, name, names = viewportNames) {
    for (const viewportName of names) {
      await setViewport(page, viewportName);
      await captureScreen(page, `${name}${suffix}--${viewportName}`);
    }
  }

  for (const relativeCount of [1, 3, 8]) {
    test(`the faces of ${relativeCount} relatives${suffix}`, async ({
      createHousehold,
      openDevice,
      translate,
    }) => {
      const { rose } = await createFamily(createHousehold, {
        userNames: [...RELATIVE_NAMES.slice(0, relativeCount), 'rose'],
        demoData: ['profiles', 'calls'],
      });
      const page = await openDevice({ account: rose, standIns, settings });
      await tapMatchingButton(page, translate('home.actions.call'));
      await captureViewports(page, `faces-${relativeCount}`);

      if (relativeCount !== 3) return;
      await disconnectNetwork(page);
      await expect(page.getByText(translate('calls.contacts.offline'))).toBeVisible();
      await captureViewports(page, 'faces-offline');
    });
  }

  test(`the offer to call back${suffix}`, async ({ createHousehold, openDevice, translate }) => {
    const { hangUp, openContacts, placeCall } = createCallActions(translate);
    const { claire, rose } = await createFamily(createHousehold, { demoData: ['profiles'] });
    const [familyPage, page] = await Promise.all([
      openDevice({ account: claire, standIns }),
      openDevice({ account: rose, standIns, settings: { ...settings, simpleMode: true } }),
    ]);
    await openContacts(familyPage);
    await placeCall(familyPage, 'video', 'Rose');
    await expect(page.getByText(translate('calls.answer'), { exact: true })).toBeVisible();

    await hangUp(familyPage);

    await expect(page.getByText(translate('prompts.voiceHints.yesNo'))).toBeVisible();
    await captureViewports(page, 'call-back-prompt');
  });

  test(`the senior’s calls on a tablet${suffix}`, async ({
    createHousehold,
    openDevice,
    translate,
  }) => {
    const { answerCall, getButton, openContacts, placeCall } = createCallActions(translate);
    const { claire, rose } = await createFamily(createHousehold, { demoData: ['profiles'] });
    const [familyPage, page] = await Promise.all(
      [claire, rose].map((account) => openDevice({ account, standIns, settings })),
    );
    const captureTablet = (name) => captureViewports(page, name, TABLET_VIEWPORTS);
    await openContacts(familyPage);

    await placeCall(familyPage, 'video', 'Rose');
    await expect(page.getByText(translate('prompts.voiceHints.call'))).toBeVisible();
    await captureTablet('call-incoming');
    await answerCall(page);
    await expect(page.getByText(translate('calls.controls.camera'))).toBeVisible();
    await captureTablet('call-video-senior');
    await captureViewports(familyPage, 'call-video', TABLET_VIEWPORTS);
    await getButton(familyPage, 'calls.hangUp').tap();

    await placeCall(familyPage, 'voice', 'Rose');
    await answerCall(page);
    await expect(page.getByText(translate('calls.controls.microphone'))).toBeVisible();
    await captureTablet('call-voice-senior');
    await familyPage.reload();
    await expect(page.getByText(translate('calls.outcomes.connection_lost')).last()).toBeVisible();
    await captureTablet('call-connection-lost');
  });

  test(`a guided session on a tablet${suffix}`, async ({
    createHousehold,
    openDevice,
    translate,
  }) => {
    const { answerCall, getButton, openContacts } = createCallActions(translate);
    const { claire, rose } = await createFamily(createHousehold, {
      demoData: ['profiles', 'stories'],
    });
    const [hostPage, page] = await Promise.all(
      [claire, rose].map((account) => openDevice({ account, standIns: { permissions }, settings })),
    );
    await openContacts(hostPage);
    await getButton(hostPage, 'calls.guided.title').tap();
    await hostPage
      .getByRole('button', { name: /\d photos$/ })
      .first()
      .tap();
    await answerCall(page);
    await expectMediaToArrive(page);

    await captureViewports(page, 'guided-senior', TABLET_VIEWPORTS);
    await captureViewports(hostPage, 'guided-host', TABLET_VIEWPORTS);
  });
}
