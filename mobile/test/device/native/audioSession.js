/** iOS's one AVAudioSession, which every audio library changes. Deactivating it silences speech. */
export const audioSession = { category: 'soloAmbient', isSpeechAudible: false };

export function deactivateAudioSession(restoredCategory) {
  Object.assign(audioSession, { category: restoredCategory, isSpeechAudible: false });
}

beforeEach(() => deactivateAudioSession('soloAmbient'));
