// Writes assets/sounds/moo.wav: a low, slightly rough voice that opens from "mm" to "oo" and falls away.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const RATE = 22_050;
const SECONDS = 1.35;

/** Values at evenly spaced moments of the moo. */
const PITCH = [92, 104, 128, 146, 150, 147, 141, 128, 104, 84];
const LOUDNESS = [0, 0.35, 0.55, 0.95, 1, 1, 0.92, 0.75, 0.4, 0];
const OPENNESS = [0, 0, 0.15, 0.75, 1, 0.95, 0.8, 0.55, 0.3, 0.1];

function along(curve: number[], share: number): number {
  const place = share * (curve.length - 1);
  const from = curve[Math.floor(place)] ?? 0;
  return from + ((curve[Math.ceil(place)] ?? 0) - from) * (place % 1);
}

const resonance = (hz: number, centre: number, width: number): number =>
  1 / (1 + ((hz - centre) / width) ** 2);

function synthesise(): number[] {
  let phase = 0;
  return Array.from({ length: Math.round(RATE * SECONDS) }, (_, index) => {
    const time = index / RATE;
    const share = time / SECONDS;
    const open = along(OPENNESS, share);
    const pitch = along(PITCH, share) * (1 + 0.008 * Math.sin(time * 37) + 0.006 * Math.sin(time * 173));
    phase += (2 * Math.PI * pitch) / RATE;
    let sample = 0;
    for (let harmonic = 1; harmonic * pitch < 4000; harmonic += 1) {
      const hz = harmonic * pitch;
      const throat =
        resonance(hz, 230 + 250 * open, 110) +
        (0.08 + 0.8 * open) * resonance(hz, 700 + 220 * open, 130) +
        0.3 * open * resonance(hz, 1700, 260);
      sample += (throat * Math.sin(harmonic * phase + harmonic ** 2 * 0.15)) / Math.sqrt(harmonic);
    }
    // Every other cycle is a little weaker, which gives the growl of a big animal.
    return sample * (1 + 0.16 * open * Math.sin(phase / 2)) * along(LOUDNESS, share);
  });
}

function toWav(samples: number[]): Buffer {
  const peak = samples.reduce((loudest, sample) => Math.max(loudest, Math.abs(sample)), 0);
  const data = Buffer.from(Int16Array.from(samples, (sample) => (sample / peak) * 26_000).buffer);
  const numbers = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);
  const [monoPcm, twoBytesOf16Bits] = [0x0001_0001, 0x0010_0002];
  return Buffer.concat([
    Buffer.from('RIFF'),
    numbers(36 + data.length),
    Buffer.from('WAVEfmt '),
    numbers(16, monoPcm, RATE, RATE * 2, twoBytesOf16Bits),
    Buffer.from('data'),
    numbers(data.length),
    data,
  ]);
}

writeFileSync(join(__dirname, '../assets/sounds/moo.wav'), toWav(synthesise()));
