import arrivals from './prompts/arrivals';
import notes from './prompts/notes';
import replies from './prompts/replies';

export default {
  arrivals,
  notes,
  replies,
  voiceHints: {
    yesNo: 'Say “yes” or “no”',
    acknowledge: 'Say “okay”',
    call: 'Say “answer” or “decline”',
    doneLater: 'Say “done” or “later”',
  },
  setup: {
    title: 'Spoken answers',
    summaries: { untried: 'Not tried yet', working: 'Working', notWorking: 'Not working yet' },
    introductions: {
      device:
        'Veranda listens for an answer only after it has asked a question. That sound stays on this device.',
      server:
        'Veranda listens for an answer only after it has asked a question. Online recognition is allowed.',
    },
    try: 'Try it',
    tryAgain: 'Try again',
    hint: 'Say “yes”',
    download: 'Download',
    notices: {
      heard: 'Veranda heard you. Spoken answers work.',
      silent: 'Veranda didn’t hear a “yes”. Check that nothing covers the microphone.',
      denied: 'Allow the microphone and speech recognition in this device’s settings.',
      offline: 'This device needs a connection to recognize speech. The buttons still work.',
      dictation:
        'This device can’t recognize English yet. In the Settings app, open General, then Keyboard. Turn on Dictation, with English among its languages, and stay on Wi-Fi while it downloads. Some older devices can only do this online.',
      download:
        'This device needs to download English to recognize speech by itself. That can take a few minutes on Wi-Fi.',
      onlineOnly:
        'This device can’t recognize speech by itself. Allow online recognition below, or answer with the buttons.',
      service:
        'Speech recognition didn’t start. In Android’s settings, search for “voice input” and choose a service.',
      unsupported: 'This device has no speech recognition. Answer with the buttons.',
    },
    online: {
      title: 'Allow online recognition',
      disclosures: {
        apple:
          'If you allow this and the device can’t recognize an answer by itself, the sound of the room goes to Apple while Veranda waits for that answer. That includes anyone talking nearby.',
        android:
          'If you allow this and the device can’t recognize an answer by itself, the sound of the room goes to the company behind its speech service, usually Google, while Veranda waits for that answer. That includes anyone talking nearby.',
      },
      confirmTitle: 'Send the room’s sound online?',
      confirm: 'I agree',
    },
  },
  story: {
    question: 'Watch a story now?',
    author: 'From {{name}}',
    summary: '{{title}}, from {{name}}.',
  },
};
