import fc from 'fast-check';
import { getBeatPosition } from '@/src/libs/tempo/beat-clock';
import {
  enterBpm,
  expireTempoEstimate,
  multiplyBpm,
  nudgeTempo,
  reportMidiClock,
  reportSwitchTime,
  reportTempoEstimate,
  resyncTempo,
  selectBpmSource,
  tapTempo,
} from './tempo.actions';
import type { SwitchTrigger } from './useChannelStore';
import { useTempoStore } from './useTempoStore';

const HOUR_MS = 3_600_000;

const getBpm = () => useTempoStore.getState().beatClock.bpm;
const getPosition = (timeMs: number) =>
  getBeatPosition(useTempoStore.getState().beatClock, timeMs);
const getPhaseError = (timeMs: number) =>
  getPosition(timeMs) - Math.round(getPosition(timeMs));

function createTimes(startMs: number, intervalMs: number, count: number) {
  return Array.from(
    { length: count },
    (_, index) => startMs + index * intervalMs,
  );
}

/** Reports a steady source on each of 8 beats and returns the last beat's time. */
function reportMicrophoneBeats(bpm: number, startMs: number): number {
  const timesMs = createTimes(startMs, 60_000 / bpm, 8);
  for (const timeMs of timesMs) {
    const estimate = { bpm, confidence: 0.9, beatTimeMs: timeMs };
    reportTempoEstimate('mic', estimate, timeMs);
  }
  return timesMs[7];
}

beforeEach(() => useTempoStore.setState(useTempoStore.getInitialState()));

describe('tap tempo', () => {
  it('takes the tempo from the taps', () => {
    createTimes(1000, 400, 4).forEach(tapTempo);

    expect(getBpm()).toBeCloseTo(150);
  });

  it('puts a beat on the last tap', () => {
    createTimes(1130, 400, 4).forEach(tapTempo);

    expect(getPhaseError(2330)).toBeCloseTo(0);
  });

  it('selects the manual source', () => {
    selectBpmSource('mic');

    tapTempo(1000);

    expect(useTempoStore.getState().bpmSource).toBe('manual');
  });

  it('keeps the tempo after a missed tap', () => {
    [0, 400, 800, 1200, 2000].forEach(tapTempo);

    expect(getBpm()).toBeCloseTo(150);
  });

  it('ignores contact bounce', () => {
    [0, 20, 400, 430, 800].forEach(tapTempo);

    expect(getBpm()).toBeCloseTo(150);
  });
});

describe('tempo tools', () => {
  it('keeps the beat position when the tempo changes after one hour', () => {
    const expectedPosition = getPosition(HOUR_MS);

    enterBpm(120.5, HOUR_MS);

    expect(getPosition(HOUR_MS)).toBe(expectedPosition);
  });

  it.each([
    [10, 40],
    [999, 240],
  ])('clamps %d BPM to %d', (bpm, expectedBpm) => {
    enterBpm(bpm, 0);

    expect(getBpm()).toBe(expectedBpm);
  });

  it('starts a bar at a resync', () => {
    resyncTempo(2900);

    expect(getPosition(2900)).toBe(8);
  });

  it('makes beats 20 ms earlier with a nudge', () => {
    nudgeTempo(20);

    expect(getPosition(480)).toBeCloseTo(1);
  });

  it.each([0.5, 2] as const)(
    'stays on the beats of the music at %d times the tempo',
    factor => {
      multiplyBpm(factor, 2130);

      expect(getBpm()).toBe(120 * factor);
      expect(getPhaseError(3000)).toBeCloseTo(0);
    },
  );

  it('refuses to double past 240 BPM', () => {
    enterBpm(130, 0);

    multiplyBpm(2, 0);

    expect(getBpm()).toBe(130);
  });

  it('never moves the beat position back by more than half a beat', () => {
    const action = fc.constantFrom(
      tapTempo,
      resyncTempo,
      (timeMs: number) => multiplyBpm(0.5, timeMs),
      (timeMs: number) => multiplyBpm(2, timeMs),
    );
    const steps = fc.array(fc.tuple(action, fc.nat(3000)));
    let timeMs = 0;

    fc.assert(
      fc.property(steps, stepList => {
        for (const [runAction, delayMs] of stepList) {
          timeMs += delayMs;
          const position = getPosition(timeMs);
          runAction(timeMs);
          expect(getPosition(timeMs)).toBeGreaterThan(position - 0.501);
        }
      }),
    );
  });
});

describe('automatic sources', () => {
  beforeEach(() => selectBpmSource('mic'));

  it('ignores an estimate with a confidence of 0.6', () => {
    reportTempoEstimate('mic', { bpm: 90, confidence: 0.6, beatTimeMs: 0 }, 0);

    expect(getBpm()).toBe(120);
  });

  it('ignores a source that is not selected', () => {
    const estimate = { bpm: 90, confidence: 1, beatTimeMs: 0 };

    reportTempoEstimate('switcher', estimate, 0);

    expect(getBpm()).toBe(120);
  });

  it('corrects the phase by at most an eighth of a beat at once', () => {
    const estimate = { bpm: 120, confidence: 1, beatTimeMs: 1200 };

    reportTempoEstimate('mic', estimate, 1200);

    expect(getPosition(1200)).toBeCloseTo(2.4 - 0.125);
  });

  it('converges on the phase of the source', () => {
    const beatTimeMs = reportMicrophoneBeats(128, 1240);

    expect(getPhaseError(beatTimeMs)).toBeCloseTo(0);
  });

  it('loses its confidence when the source stops reporting', () => {
    const beatTimeMs = reportMicrophoneBeats(128, 0);

    expireTempoEstimate(beatTimeMs + 4000);

    expect(useTempoStore.getState().confidence).toBe(0);
  });

  it('keeps a halved tempo', () => {
    multiplyBpm(0.5, reportMicrophoneBeats(174, 0));

    reportMicrophoneBeats(174, 4000);

    expect(getBpm()).toBe(87);
  });

  it('keeps a resync when the source hears the off-beat', () => {
    resyncTempo(1000);

    const offBeatTimeMs = reportMicrophoneBeats(120, 1250);

    expect(getPhaseError(offBeatTimeMs + 250)).toBeCloseTo(0);
  });

  it('forgets a resync when the music changes tempo', () => {
    resyncTempo(1000);

    const beatTimeMs = reportMicrophoneBeats(140, 1250);

    expect(getPhaseError(beatTimeMs)).toBeCloseTo(0);
  });

  it.each([174, 128])(
    'stops doubling 87 BPM when the source reports %d',
    bpm => {
      multiplyBpm(2, reportMicrophoneBeats(87, 0));

      reportMicrophoneBeats(bpm, 6000);

      expect(getBpm()).toBe(bpm);
    },
  );

  it('keeps a nudge', () => {
    nudgeTempo(40);

    const beatTimeMs = reportMicrophoneBeats(128, 1240);

    expect(getPhaseError(beatTimeMs - 40)).toBeCloseTo(0);
  });
});

describe('switcher', () => {
  const reportSwitches = (trigger: SwitchTrigger, timesMs: number[]) =>
    timesMs.forEach(timeMs => reportSwitchTime(trigger, timeMs));

  beforeEach(() => selectBpmSource('switcher'));

  it('follows cuts on every bar', () => {
    reportSwitches('manual', createTimes(0, 1875, 4));

    expect(getBpm()).toBeCloseTo(128);
  });

  it('follows a mix of one-bar and half-bar cuts', () => {
    reportSwitches('manual', [0, 2400, 3600, 4800, 7200]);

    expect(getBpm()).toBeCloseTo(100);
  });

  it('keeps the tempo when the cuts are irregular', () => {
    reportSwitches('manual', [0, 1300, 4400, 5300, 7500]);

    expect(getBpm()).toBe(120);
  });

  it('ignores slideshows timed in beats', () => {
    reportSwitches('beatSlideshow', createTimes(0, 1875, 8));

    expect(getBpm()).toBe(120);
  });
});

describe('MIDI clock', () => {
  const TICK_MS = 60_000 / 132 / 24;
  const reportTick = (timeMs: number) => reportMidiClock('tick', timeMs);

  beforeEach(() => {
    selectBpmSource('midiClock');
    reportMidiClock('start', 0);
  });

  it('takes the tempo from ticks with 4 ms of jitter', () => {
    createTimes(700, TICK_MS, 96).forEach((timeMs, index) =>
      reportMidiClock('tick', timeMs + 4 * Math.sin(index * 2.4)),
    );

    expect(getBpm()).toBeCloseTo(132, 1);
  });

  it('starts a bar on the first tick after Start', () => {
    reportMidiClock('tick', 700);

    expect(getPosition(700) % 4).toBe(0);
  });

  it('keeps the beat across Stop and Continue', () => {
    createTimes(0, TICK_MS, 30).forEach(reportTick);
    reportMidiClock('stop', 600);
    reportMidiClock('continue', 5000);

    createTimes(5000, TICK_MS, 192).forEach(reportTick);

    expect(getPhaseError(5000 + (240 - 30) * TICK_MS)).toBeCloseTo(0);
  });
});
