/**
 * iOS's one AVAudioSession, which every audio library changes. Deactivating it silences speech.
 * canActivate is false while another app, such as Phone, has priority.
 */
export const audioSession = { category: 'soloAmbient', isSpeechAudible: false, canActivate: true };

export function deactivateAudioSession(restoredCategory) {
  Object.assign(audioSession, { category: restoredCategory, isSpeechAudible: false });
}

beforeEach(() => {
  deactivateAudioSession('soloAmbient');
  audioSession.canActivate = true;
});
