import { TZDate } from '@date-fns/tz';
import { addHours, format } from 'date-fns';
import { createCallActions, expectMediaToArrive } from '../support/calls.js';
import { disconnectNetwork } from '../support/device.js';
import {
  captureAfterText,
  captureScreen,
  captureScreenVariants,
} from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';

const GRANTED_PERMISSIONS = { permissions: { defaultStatus: 'granted' } };
const SIMULATED_MEDIA = { ...GRANTED_PERMISSIONS, callMedia: { isSimulated: true } };

function buildCurrentQuietHours(timeZone) {
  const now = TZDate.tz(timeZone);
  return { start: format(addHours(now, -1), 'HH:00'), end: format(addHours(now, 2), 'HH:00') };
}

test('contacts, and a voice call', async ({ createHousehold, openDevice, translate }) => {
  const { answerCall, getButton, hangUp, openContacts, placeCall, pressContactCard } =
    createCallActions(translate);
  const { claire, marc, rose } = await createHousehold({ demoData: ['profiles', 'calls'] });
  const [familyPage, secondCallerPage, seniorPage] = await Promise.all(
    [claire, marc, rose].map((account) => openDevice({ account, standIns: SIMULATED_MEDIA })),
  );
  await openContacts(familyPage);
  await expect(familyPage.getByText(translate('calls.history.title'))).toBeVisible();
  await captureScreenVariants(familyPage, 'contacts');
  await familyPage
    .getByRole('button', { name: translate('calls.callBack', { name: 'Rose' }) })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(familyPage, 'contacts-recent-calls');
  await getButton(seniorPage, 'home.actions.call').tap();
  await pressContactCard(seniorPage, 'Claire');
  await captureAfterText(seniorPage, translate('calls.status.calling'), 'call-outgoing');
  await captureAfterText(familyPage, translate('calls.answer'), 'call-incoming-family');
  await hangUp(seniorPage);
  await captureAfterText(seniorPage, translate('calls.outcomes.hung_up'), 'call-ended');

  await placeCall(familyPage, 'voice', 'Rose');
  await answerCall(seniorPage);
  await captureAfterText(familyPage, translate('calls.controls.speaker'), 'call-voice');
  await seniorPage.getByRole('switch', { name: translate('calls.controls.microphone') }).tap();
  await captureAfterText(seniorPage, translate('calls.notices.muted'), 'call-voice-senior-muted');

  await openContacts(secondCallerPage);
  await placeCall(secondCallerPage, 'voice', 'Rose');
  await captureAfterText(secondCallerPage, translate('calls.outcomes.busy'), 'call-busy');

  await seniorPage.evaluate(() =>
    globalThis.verandaStandIns.callMedia.session.updateState({ isConnected: false }),
  );
  await captureAfterText(seniorPage, translate('calls.notices.reconnecting'), 'call-reconnecting');
  await familyPage.reload();
  await captureAfterText(
    seniorPage,
    translate('calls.outcomes.connection_lost'),
    'call-connection-lost',
  );
});

test('a video call to the senior', async ({ createHousehold, openDevice, translate }) => {
  const { answerCall, openContacts, placeCall } = createCallActions(translate);
  const { claire, rose } = await createHousehold({ demoData: ['profiles'] });
  const [familyPage, seniorPage] = await Promise.all(
    [claire, rose].map((account) => openDevice({ account, standIns: GRANTED_PERMISSIONS })),
  );
  await openContacts(familyPage);
  await placeCall(familyPage, 'video', 'Rose');
  await expect(seniorPage.getByText(translate('prompts.voiceHints.call'))).toBeVisible();
  await captureScreenVariants(seniorPage, 'call-incoming');

  await answerCall(seniorPage);
  await expectMediaToArrive(seniorPage);
  await captureScreenVariants(seniorPage, 'call-video-senior');
  await captureScreen(familyPage, 'call-video');
});

test('a guided session', async ({ createHousehold, openDevice, translate }) => {
  const { getButton, openContacts } = createCallActions(translate);
  const { claire, rose } = await createHousehold({ demoData: ['profiles', 'stories'] });
  const [hostPage, seniorPage] = await Promise.all([
    openDevice({ account: claire, standIns: SIMULATED_MEDIA }),
    openDevice({
      account: rose,
      standIns: SIMULATED_MEDIA,
      settings: { autoAnswerUserIds: [claire.id] },
    }),
  ]);
  await openContacts(hostPage);
  await getButton(hostPage, 'calls.guided.title').tap();
  await captureAfterText(
    hostPage,
    translate('calls.guided.introduction', { name: 'Rose' }),
    'guided-picker',
  );

  await hostPage
    .getByRole('button', { name: /\d photos$/ })
    .first()
    .tap();
  await captureAfterText(seniorPage, translate('calls.answer'), 'call-auto-answer');
  await expect(getButton(seniorPage, 'calls.hangUp')).toBeVisible({ timeout: 40_000 });
  await captureScreenVariants(seniorPage, 'guided-senior');
  await captureScreenVariants(hostPage, 'guided-host');

  await hostPage.getByRole('switch').tap();
  await expect(hostPage.getByText(translate('calls.notices.muted'))).toBeVisible();
  await captureScreenVariants(hostPage, 'guided-host-muted');
  // Simulated media has no peer connection to carry the host's state.
  await seniorPage.evaluate(() =>
    globalThis.verandaStandIns.callMedia.session.updateState({ isRemoteMuted: true }),
  );
  await expect(
    seniorPage.getByText(translate('calls.notices.remoteMuted', { name: 'Claire' })),
  ).toBeVisible();
  await captureScreenVariants(seniorPage, 'guided-senior-host-muted');
});

test('an answer without the microphone', async ({ createHousehold, openDevice, translate }) => {
  const { answerCall, openContacts, placeCall } = createCallActions(translate);
  const { claire, rose } = await createHousehold({ demoData: ['profiles'] });
  const permissions = { statuses: { microphone: 'denied' } };
  const [familyPage, seniorPage] = await Promise.all([
    openDevice({ account: claire, standIns: SIMULATED_MEDIA }),
    openDevice({ account: rose, standIns: { ...SIMULATED_MEDIA, permissions } }),
  ]);
  await openContacts(familyPage);
  await placeCall(familyPage, 'video', 'Rose');

  await answerCall(seniorPage);

  await captureAfterText(
    familyPage,
    translate('calls.outcomeHints.callee_microphone_denied', { name: 'Rose' }),
    'call-callee-microphone-denied',
  );
});

test('calls that cannot start', async ({ createHousehold, openDevice, timezoneId, translate }) => {
  const { getButton, openContacts, placeCall } = createCallActions(translate);
  const { claire } = await createHousehold({ demoData: ['profiles', 'care'] });
  await claire.api.patch('/group/senior-device/settings', {
    quietHours: buildCurrentQuietHours(timezoneId),
  });
  const permissions = { statuses: { microphone: 'denied' } };
  const page = await openDevice({ account: claire, standIns: { ...SIMULATED_MEDIA, permissions } });
  await openContacts(page);

  await placeCall(page, 'video', 'Rose');
  await captureAfterText(page, translate('calls.quietHours.confirm'), 'call-quiet-hours');
  await getButton(page, 'calls.quietHours.confirm').tap();
  await captureAfterText(
    page,
    translate('calls.outcomes.microphone_denied'),
    'call-microphone-denied',
  );
  await getButton(page, 'common.close').tap();

  await disconnectNetwork(page);
  await captureAfterText(page, translate('calls.contacts.offline'), 'contacts-offline');
  await placeCall(page, 'voice', 'Marc');
  await captureAfterText(page, translate('calls.outcomes.network_error'), 'call-no-connection');
  await getButton(page, 'common.close').tap();

  await getButton(page, 'calls.guided.title').tap();
  await captureAfterText(
    page,
    translate('calls.guided.empty', { name: 'Rose' }),
    'guided-picker-empty',
  );
});

for (const [name, options, textKey] of [
  ['contacts-plan-required', { plan: 'none' }, 'calls.contacts.planRequired'],
  ['contacts-empty', { userNames: ['claire'] }, 'calls.contacts.empty'],
]) {
  test(name, async ({ createHousehold, openDevice, translate }) => {
    const { claire } = await createHousehold({ ...options, demoData: [] });
    const page = await openDevice({ account: claire });
    await createCallActions(translate).openContacts(page);
    await captureAfterText(page, translate(textKey), name);
  });
}
