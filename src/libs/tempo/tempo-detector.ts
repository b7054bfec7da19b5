import {
  accumulateAutocorrelation,
  correlateBlock,
  createAutocorrelation,
} from './autocorrelation';
import { DEFAULT_BPM } from './beat-clock';
import { computeConfidence } from './beat-confidence';
import {
  computeSalience,
  findCandidates,
  MAX_LAG_BEATS,
  MIN_DETECTED_BPM,
  selectBeatPeriod,
} from './beat-period';
import { findBeatAge } from './beat-phase';
import { CONFIDENCE_THRESHOLD } from './follow-estimate';
import { createOnsetDetector } from './onset-detector';

const BLOCK_FRAME_COUNT = 50;
const ACCENT_FRAME_COUNT = 1200;
/** Room for interpolation and refinement around the longest lag. */
const LAG_MARGIN_FRAMES = 12;
/** The long memory chooses the tempo. The short one notices that it has changed. */
const LONG_MEMORY_SEC = 12;
const SHORT_MEMORY_SEC = 1.5;
/** The tempo has changed when its recent salience is below this share of the best one's. */
const CHANGE_SALIENCE_RATIO = 0.5;
/** The confidence falls while the last 2 s have less than this share of the usual onset energy. */
const MIN_ENERGY_RATIO = 0.25;
const RECENT_BLOCK_COUNT = 4;
/** From the start of a sound to the peak of its onset strength. */
const ONSET_DELAY_SEC = 0.013;

export interface DetectedTempo {
  bpm: number;
  /** 0..1 */
  confidence: number;
  /** The time from a recent beat to the end of the processed samples. */
  beatAgeSec: number;
}

export interface TempoDetector {
  /** Takes mono PCM in chunks of any length. */
  processSamples(samples: Float32Array): void;
  getEstimate(): DetectedTempo;
}

export function createTempoDetector(sampleRate: number): TempoDetector {
  if (!(sampleRate >= 8000 && sampleRate <= 192_000)) {
    throw new RangeError(`sampleRate must be 8000..192000, got ${sampleRate}`);
  }
  const onsetDetector = createOnsetDetector(sampleRate, appendOnset);
  const { frameRateHz } = onsetDetector;
  const blockSec = BLOCK_FRAME_COUNT / frameRateHz;
  const lagCount =
    Math.ceil((MAX_LAG_BEATS * 60 * frameRateHz) / MIN_DETECTED_BPM) +
    LAG_MARGIN_FRAMES;
  const strengths = new Float64Array(lagCount + BLOCK_FRAME_COUNT);
  const accents = new Float64Array(ACCENT_FRAME_COUNT + BLOCK_FRAME_COUNT);
  const longMemory = createAutocorrelation(lagCount);
  const shortMemory = createAutocorrelation(lagCount);
  let recentEnergies: number[] = [];
  let frameCount = 0;
  let period = (60 * frameRateHz) / DEFAULT_BPM;
  let confidence = 0;

  function appendOnset(strength: number, accent: number): void {
    const blockIndex = frameCount % BLOCK_FRAME_COUNT;
    strengths[lagCount + blockIndex] = strength;
    accents[ACCENT_FRAME_COUNT + blockIndex] = accent;
    frameCount += 1;
    if (blockIndex === BLOCK_FRAME_COUNT - 1) {
      processBlock();
      strengths.copyWithin(0, BLOCK_FRAME_COUNT);
      accents.copyWithin(0, BLOCK_FRAME_COUNT);
    }
  }

  function hasTempoChanged(): boolean {
    const [best] = findCandidates(shortMemory, frameRateHz);
    return (
      best !== undefined &&
      computeConfidence(shortMemory, best.period) > CONFIDENCE_THRESHOLD &&
      computeSalience(shortMemory, period) <
        CHANGE_SALIENCE_RATIO * best.salience
    );
  }

  /** 1 while the sound continues, and 0 soon after it stops. */
  function computePresence(): number {
    const recentEnergy = recentEnergies.reduce((sum, value) => sum + value);
    const usualEnergy =
      (longMemory.products[0] * recentEnergies.length * blockSec) /
      LONG_MEMORY_SEC;
    return Math.min(1, recentEnergy / (MIN_ENERGY_RATIO * usualEnergy + 1));
  }

  function processBlock(): void {
    const block = correlateBlock(strengths, BLOCK_FRAME_COUNT, frameCount);
    const longDecay = Math.exp(-blockSec / LONG_MEMORY_SEC);
    const shortDecay = Math.exp(-blockSec / SHORT_MEMORY_SEC);
    accumulateAutocorrelation(longMemory, block, longDecay);
    accumulateAutocorrelation(shortMemory, block, shortDecay);
    if (hasTempoChanged()) {
      accumulateAutocorrelation(longMemory, shortMemory, 0);
    }
    const lockedPeriod = confidence > CONFIDENCE_THRESHOLD ? period : undefined;
    period = selectBeatPeriod(longMemory, frameRateHz, lockedPeriod) ?? period;
    recentEnergies = [block.products[0], ...recentEnergies].slice(
      0,
      RECENT_BLOCK_COUNT,
    );
    confidence = computeConfidence(longMemory, period) * computePresence();
  }

  return {
    processSamples: onsetDetector.processSamples,
    getEstimate() {
      const pendingCount = frameCount % BLOCK_FRAME_COUNT;
      const ageFrames = findBeatAge(
        accents.subarray(pendingCount, pendingCount + ACCENT_FRAME_COUNT),
        period,
      );
      return {
        bpm: (60 * frameRateHz) / period,
        confidence,
        beatAgeSec:
          ageFrames / frameRateHz +
          onsetDetector.getPendingSec() +
          ONSET_DELAY_SEC,
      };
    },
  };
}
