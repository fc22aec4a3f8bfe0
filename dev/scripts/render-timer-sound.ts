// Synthesises the timer chime: npx tsx dev/scripts/render-timer-sound.ts
import { writeFile } from 'node:fs/promises';

/** Android resource names allow no hyphen. */
const OUTPUT_FILE = new URL('../../mobile/assets/sounds/timer_done.wav', import.meta.url);

const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 30_000;
const DURATION_SEC = 4.4;
const ATTACK_SEC = 0.003;
const FADE_OUT_SEC = 0.4;

/** A rising major arpeggio (G5, C6, E6, G6), high enough for a phone's small speaker. */
const NOTE_FREQUENCIES_HZ = [783.99, 1046.5, 1318.51, 1567.98];
const NOTE_INTERVAL_SEC = 0.13;
const ARPEGGIO_START_TIMES_SEC = [0, 1.25, 2.5];

/** The overtones of a struck bar decay faster than its fundamental. All stay below Nyquist. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decaySec: 0.42 },
  { frequencyRatio: 2, gain: 0.3, decaySec: 0.22 },
  { frequencyRatio: 2.76, gain: 0.16, decaySec: 0.1 },
  { frequencyRatio: 4.07, gain: 0.08, decaySec: 0.05 },
];

const NOTES = ARPEGGIO_START_TIMES_SEC.flatMap((startSec) =>
  NOTE_FREQUENCIES_HZ.map((frequencyHz, index) => ({
    frequencyHz,
    startSec: startSec + index * NOTE_INTERVAL_SEC,
  })),
);

function getNoteAmplitude(frequencyHz: number, elapsedSec: number): number {
  if (elapsedSec < 0) return 0;
  let amplitude = 0;
  for (const { frequencyRatio, gain, decaySec } of PARTIALS) {
    const phase = 2 * Math.PI * frequencyHz * frequencyRatio * elapsedSec;
    amplitude += gain * Math.exp(-elapsedSec / decaySec) * Math.sin(phase);
  }
  return amplitude * Math.min(1, elapsedSec / ATTACK_SEC);
}

function getChimeAmplitude(timeSec: number): number {
  let amplitude = 0;
  for (const note of NOTES) {
    amplitude += getNoteAmplitude(note.frequencyHz, timeSec - note.startSec);
  }
  return amplitude * Math.min(1, (DURATION_SEC - timeSec) / FADE_OUT_SEC);
}

function synthesizeSamples(): Int16Array {
  const amplitudes = Array.from({ length: Math.round(DURATION_SEC * SAMPLE_RATE_HZ) }, (_, index) =>
    getChimeAmplitude(index / SAMPLE_RATE_HZ),
  );
  const peak = amplitudes.reduce((max, amplitude) => Math.max(max, Math.abs(amplitude)), 0);
  return Int16Array.from(amplitudes, (amplitude) => (amplitude / peak) * MAX_SAMPLE_VALUE);
}

/** Encodes mono linear PCM, which both platforms accept as a notification sound. */
function encodeWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

await writeFile(OUTPUT_FILE, encodeWav(synthesizeSamples()));
