import { AUDIO_BANDS, type AudioBand } from '@/src/types/slider.type';

export type BandLevels = Record<AudioBand, number>;

export const SILENT_LEVELS: BandLevels = { low: 0, mid: 0, high: 0, level: 0 };

const LOW_CROSSOVER_HZ = 180;
const HIGH_CROSSOVER_HZ = 2500;
/** At least one period of a bass note, so that a steady note gives a steady level. */
const BLOCK_SEC = 0.02;
const RELEASE_SEC = 0.16;
/** How fast the automatic range follows a quieter passage. */
const PEAK_RELEASE_SEC = 8;
/** The automatic range never amplifies past these limits, so silence and leakage stay low. */
const MIN_PEAK_RMS = 0.003;
const MIN_PEAK_RATIO = 0.15;
/** A smaller level becomes 0, so that a decay ends. */
const MIN_LEVEL = 0.001;

export interface BandAnalyser {
  processSamples(samples: Float32Array): void;
  /** Releases the levels as silence of that duration would. */
  processGap(durationSec: number): void;
  /** Each level is 0..1, relative to its band's recent peak. */
  getLevels(): BandLevels;
}

export function createBandAnalyser(sampleRate: number): BandAnalyser {
  const blockLength = Math.round(BLOCK_SEC * sampleRate);
  const lowGain = 1 - Math.exp((-2 * Math.PI * LOW_CROSSOVER_HZ) / sampleRate);
  const highGain =
    1 - Math.exp((-2 * Math.PI * HIGH_CROSSOVER_HZ) / sampleRate);
  const filterState = [0, 0, 0, 0];
  const peaks = { ...SILENT_LEVELS };
  const levels = { ...SILENT_LEVELS };
  let energies = { ...SILENT_LEVELS };
  let sampleCount = 0;

  /** Two state-variable crossovers, 12 dB per octave. Locals keep the loop fast in Hermes. */
  function accumulateEnergies(samples: Float32Array): void {
    let [bass, bassSlope, body, bodySlope] = filterState;
    let { low, mid, high, level } = energies;
    const lowStep = lowGain;
    const highStep = highGain;
    const length = samples.length;
    for (let index = 0; index < length; index++) {
      const sample = samples[index];
      bass += lowStep * bassSlope;
      const aboveBass = sample - bass - 1.4 * bassSlope;
      bassSlope += lowStep * aboveBass;
      body += highStep * bodySlope;
      const treble = aboveBass - body - 1.4 * bodySlope;
      bodySlope += highStep * treble;
      low += bass * bass;
      mid += body * body;
      high += treble * treble;
      level += sample * sample;
    }
    filterState.splice(0, 4, bass, bassSlope, body, bodySlope);
    energies = { low, mid, high, level };
  }

  function updateLevels(blockEnergies: BandLevels, durationSec: number): void {
    const peakDecay = Math.exp(-durationSec / PEAK_RELEASE_SEC);
    const levelDecay = Math.exp(-durationSec / RELEASE_SEC);
    const totalRms = Math.sqrt(blockEnergies.level / blockLength);
    const minPeak = Math.max(
      MIN_PEAK_RMS,
      MIN_PEAK_RATIO * Math.max(totalRms, peaks.level),
    );
    for (const band of AUDIO_BANDS) {
      const rms = Math.sqrt(blockEnergies[band] / blockLength);
      peaks[band] = Math.max(rms, peaks[band] * peakDecay);
      const level = Math.max(
        rms / Math.max(peaks[band], minPeak),
        levels[band] * levelDecay,
      );
      levels[band] = level < MIN_LEVEL ? 0 : level;
    }
  }

  return {
    processSamples(samples) {
      for (let start = 0; start < samples.length;) {
        const part = samples.subarray(start, start + blockLength - sampleCount);
        accumulateEnergies(part);
        start += part.length;
        sampleCount += part.length;
        if (sampleCount === blockLength) {
          updateLevels(energies, BLOCK_SEC);
          energies = { ...SILENT_LEVELS };
          sampleCount = 0;
        }
      }
    },
    processGap: durationSec => updateLevels(SILENT_LEVELS, durationSec),
    getLevels: () => ({ ...levels }),
  };
}
