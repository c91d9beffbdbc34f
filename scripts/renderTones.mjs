// Synthesizes the ringtone and the ringback as WAV files in mobile/assets/tones.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { MOBILE_DIRECTORY } from './paths.mjs';

const SAMPLE_RATE_HZ = 16_000;
const FADE_SEC = 0.01;

// Hearing loss takes high frequencies first, so the notes stay between 500 and 1100 Hz.
const RINGTONE_FREQUENCIES_HZ = [523.25, 659.25, 783.99, 1046.5];
const RINGTONE_NOTES = [0, 1.4].flatMap((phraseStartSec) =>
  RINGTONE_FREQUENCIES_HZ.map((frequencyHz, index) => ({
    frequencyHz,
    startSec: phraseStartSec + index * 0.18,
    durationSec: 0.9,
    decayRate: 4.5,
    harmonics: [1, 0.4, 0.15],
  })),
);

const TONES = [
  // The ring cycle stops it after 3 s, within its silent end.
  { name: 'ringtone', durationSec: 3.6, peak: 0.95, notes: RINGTONE_NOTES },
  {
    name: 'ringback',
    durationSec: 4.5,
    peak: 0.3,
    notes: [{ frequencyHz: 440, startSec: 0, durationSec: 1.5, decayRate: 0, harmonics: [1] }],
  },
];

function computeNoteSample({ frequencyHz, startSec, durationSec, decayRate, harmonics }, timeSec) {
  const noteSec = timeSec - startSec;
  if (noteSec < 0 || noteSec > durationSec) return 0;
  const fade = Math.min(1, noteSec / FADE_SEC, (durationSec - noteSec) / FADE_SEC);
  const wave = harmonics.reduce(
    (sum, gain, index) => sum + gain * Math.sin(2 * Math.PI * frequencyHz * (index + 1) * noteSec),
    0,
  );
  return wave * fade * Math.exp(-decayRate * noteSec);
}

function renderSamples({ durationSec, peak, notes }) {
  const samples = Array.from({ length: durationSec * SAMPLE_RATE_HZ }, (_, index) =>
    notes.reduce((sum, note) => sum + computeNoteSample(note, index / SAMPLE_RATE_HZ), 0),
  );
  const maxAmplitude = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)));
  return Int16Array.from(samples, (sample) => (sample / maxAmplitude) * peak * 0x7fff);
}

/** Returns a WAV file of 16-bit mono PCM. */
function encodeWav(samples) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // The size of the format chunk.
  header.writeUInt16LE(1, 20); // PCM.
  header.writeUInt16LE(1, 22); // The channel count.
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second.
  header.writeUInt16LE(2, 32); // Bytes per sample.
  header.writeUInt16LE(16, 34); // Bits per sample.
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

for (const tone of TONES) {
  const filePath = path.join(MOBILE_DIRECTORY, 'assets/tones', `${tone.name}.wav`);
  writeFileSync(filePath, encodeWav(renderSamples(tone)));
}
