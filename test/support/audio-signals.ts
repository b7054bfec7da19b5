import {
  getNoiseSample,
  renderDrumLoop,
  type DrumPattern,
} from '@/dev/fakes/sensor/drum-loop';

export function createDrums(
  pattern: DrumPattern,
  bpm: number,
  seconds: number,
  sampleRate: number,
): Float32Array {
  const sampleCount = Math.round(seconds * sampleRate);
  return renderDrumLoop({
    pattern,
    bpm,
    sampleRate,
    startIndex: 0,
    sampleCount,
  });
}

export function createNoise(seconds: number, sampleRate: number): Float32Array {
  return new Float32Array(seconds * sampleRate).map(
    (_, index) => 0.3 * getNoiseSample(index),
  );
}

/** Voiced syllables of 110 to 330 ms with a gliding pitch, fricatives and pauses. */
export function createSpeech(
  seconds: number,
  sampleRate: number,
  seed: number,
): Float32Array {
  const samples = new Float32Array(seconds * sampleRate);
  let drawCount = seed * 10_000;
  const drawBetween = (min: number, max: number) =>
    min + ((getNoiseSample(++drawCount) + 1) / 2) * (max - min);

  for (let start = 0; start < samples.length;) {
    const length = Math.round(drawBetween(0.11, 0.33) * sampleRate);
    const gain = drawBetween(0.1, 0.4);
    const pitchHz = drawBetween(100, 180);
    const formantHz = drawBetween(400, 2000);
    const fricativeEnd = drawBetween(-0.3, 0.3);
    samples.subarray(start, start + length).forEach((_, index, syllable) => {
      const progress = index / length;
      const cycles = ((pitchHz * index) / sampleRate) * (1 - 0.1 * progress);
      const pulsePhase = cycles % 1;
      const vowel =
        Math.exp(-4 * pulsePhase) *
        Math.sin((2 * Math.PI * pulsePhase * formantHz) / pitchHz);
      const source = progress < fricativeEnd ? getNoiseSample(index) : vowel;
      syllable[index] = gain * Math.sin(Math.PI * progress) * source;
    });
    const pauseSec = Math.max(0, drawBetween(-2, 0.5));
    start += length + Math.round(pauseSec * sampleRate);
  }
  return samples;
}
