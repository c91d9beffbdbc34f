import { expect } from '@playwright/test';

const MIN_NEW_FRAME_COUNT = 5;

/** Returns the call actions of a test, which select controls by their translated labels. */
export function createCallActions(translate) {
  const getButton = (page, key, name) =>
    page.getByRole('button', { name: translate(key, { name }), exact: true });

  return {
    getButton,
    answerCall: (page) => getButton(page, 'calls.answer').tap(),
    hangUp: (page) => getButton(page, 'calls.hangUp').tap(),
    placeCall: (page, kind, name) => getButton(page, `calls.${kind}CallTo`, name).tap(),

    pressContactCard: (seniorPage, name) =>
      seniorPage.getByRole('button', { name: translate('calls.callMember', { name }) }).tap(),

    async openContacts(familyPage) {
      await familyPage.getByRole('tab', { name: translate('common.tabs.family') }).tap();
      await getButton(familyPage, 'calls.contacts.title').tap();
      // The Family tab has the same call buttons until this screen has replaced it.
      await familyPage.getByRole('heading', { name: translate('calls.contacts.title') }).waitFor();
    },
  };
}

/** Returns the WebRTC statistics of the page's current call. */
export function readCallStatistics(page) {
  return page.evaluate(async () => {
    const report = await globalThis.verandaStandIns.callMedia.peerConnection?.getStats();
    const entries = [...(report?.values() ?? [])];
    const findInbound = (kind) =>
      entries.find((entry) => entry.type === 'inbound-rtp' && entry.kind === kind);
    const pairId = entries.find(({ type }) => type === 'transport')?.selectedCandidatePairId;
    return {
      audioEnergy: findInbound('audio')?.totalAudioEnergy ?? 0,
      frameCount: findInbound('video')?.framesDecoded ?? 0,
      candidateType: pairId && report.get(report.get(pairId).localCandidateId).candidateType,
    };
  });
}

/** Waits until page has decoded new video frames and played new, non-silent audio. */
export async function expectMediaToArrive(page) {
  const initial = await readCallStatistics(page);
  await expect(async () => {
    const { audioEnergy, frameCount } = await readCallStatistics(page);
    expect(frameCount).toBeGreaterThan(initial.frameCount + MIN_NEW_FRAME_COUNT);
    expect(audioEnergy).toBeGreaterThan(initial.audioEnergy);
  }).toPass({ timeout: 25_000 });
}
