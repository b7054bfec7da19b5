import { createPowerSpectrum } from '@/src/libs/audio/power-spectrum';

const ANALYSIS_RATE_HZ = 11_025;
const TARGET_FRAME_RATE_HZ = 100;
const FRAME_SIZE = 256;
/** About three bands per octave. */
const BAND_EDGES_HZ = [
  40, 90, 130, 170, 260, 300, 390, 470, 560, 690, 860, 1050, 1290, 1590, 1940,
  2370, 2930, 3570, 4390, 5400,
];
/** Hi-hats often play between the beats, so higher bands count less toward the phase. */
const ACCENT_WEIGHTS = BAND_EDGES_HZ.map(frequencyHz =>
  frequencyHz < 2000 ? 1 : 0.2,
);
const GAIN_WINDOW_FRAMES = 300;
const BASELINE_WINDOW_FRAMES = 3.3;
const MEAN_WINDOW_FRAMES = 30;
/** Bands this far below the average band are not amplified further. */
const RELATIVE_FLOOR = 0.1;
/** -100 dBFS. Anything quieter is silence. */
const ABSOLUTE_FLOOR = 1e-5;
/** The frames in which the analysis window and the baselines fill. */
const WARM_UP_FRAME_COUNT = 6;

/** `strength` has zero mean. `accent` is the same onset weighted for the phase. */
export type OnsetListener = (strength: number, accent: number) => void;

export interface OnsetDetector {
  frameRateHz: number;
  processSamples(samples: Float32Array): void;
  /** The duration of the samples that came after the last frame. */
  getPendingSec(): number;
}

/**
 * Spectral flux. Each band is compressed relative to its own recent level, which
 * cancels the gain and the colour of the room, and is compared with a short
 * average, which cancels reverberation.
 */
export function createOnsetDetector(
  sampleRate: number,
  onOnset: OnsetListener,
): OnsetDetector {
  const decimation = Math.max(1, Math.round(sampleRate / ANALYSIS_RATE_HZ));
  const analysisRateHz = sampleRate / decimation;
  const hopSize = Math.round(analysisRateHz / TARGET_FRAME_RATE_HZ);
  const edgeBins = BAND_EDGES_HZ.map(frequencyHz =>
    Math.min(
      FRAME_SIZE / 2,
      Math.round((frequencyHz * FRAME_SIZE) / analysisRateHz),
    ),
  );
  const bandCount = edgeBins.length - 1;
  const computePowers = createPowerSpectrum(FRAME_SIZE);
  const frame = new Float64Array(FRAME_SIZE);
  const meanMagnitudes = new Float64Array(bandCount);
  const baselines = new Float64Array(bandCount);
  let floor = ABSOLUTE_FLOOR;
  let previousFlux = 0;
  let meanStrength = 0;
  let frameCount = 0;
  let writeIndex = FRAME_SIZE - hopSize;
  let partialSum = 0;
  let partialCount = 0;

  function processFrame(): void {
    frameCount += 1;
    const powers = computePowers(frame);
    const gainWindow = Math.min(frameCount, GAIN_WINDOW_FRAMES);
    let flux = 0;
    let accent = 0;
    let magnitudeSum = 0;
    for (let band = 0; band < bandCount; band++) {
      let power = 0;
      for (let bin = edgeBins[band]; bin < edgeBins[band + 1]; bin++) {
        power += powers[bin];
      }
      const magnitude = Math.sqrt(power);
      meanMagnitudes[band] += (magnitude - meanMagnitudes[band]) / gainWindow;
      magnitudeSum += meanMagnitudes[band];
      const level = Math.log(1 + magnitude / (meanMagnitudes[band] + floor));
      const rise = level - baselines[band];
      baselines[band] += rise / BASELINE_WINDOW_FRAMES;
      if (rise > 0 && frameCount > WARM_UP_FRAME_COUNT) {
        flux += rise;
        accent += ACCENT_WEIGHTS[band] * rise;
      }
    }
    floor = ABSOLUTE_FLOOR + (RELATIVE_FLOOR * magnitudeSum) / bandCount;
    const strength = flux + previousFlux;
    previousFlux = flux;
    meanStrength +=
      (strength - meanStrength) / Math.min(frameCount, MEAN_WINDOW_FRAMES);
    onOnset(strength - meanStrength, accent);
  }

  function processSamples(samples: Float32Array): void {
    // Locals keep this per-sample loop fast in Hermes.
    const length = samples.length;
    const groupSize = decimation;
    let sum = partialSum;
    let count = partialCount;
    for (let index = 0; index < length; index++) {
      sum += samples[index];
      if (++count < groupSize) {
        continue;
      }
      frame[writeIndex++] = sum / groupSize;
      sum = 0;
      count = 0;
      if (writeIndex === FRAME_SIZE) {
        processFrame();
        frame.copyWithin(0, hopSize);
        writeIndex -= hopSize;
      }
    }
    partialSum = sum;
    partialCount = count;
  }

  return {
    frameRateHz: analysisRateHz / hopSize,
    processSamples,
    getPendingSec: () =>
      ((writeIndex - FRAME_SIZE + hopSize) * decimation + partialCount) /
      sampleRate,
  };
}
