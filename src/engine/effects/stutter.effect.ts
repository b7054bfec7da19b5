import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { defineBeatRate, definePercent } from './parameter-specs';

/** Holds the picture and takes a new one on each step. */
export const stutterEffect: EffectDefinition = {
  type: 'stutter',
  category: 'bpm',
  cost: 5,
  sampleCount: 1,
  keepsOpacity: true,
  keepsBounds: false,
  parameters: { perBeat: defineBeatRate(2), amount: definePercent(1) },
  stage: {
    kind: 'shader',
    inputs: ['beat', 'previousFrame'],
    sksl: `
      half4 main(float2 uv) {
        float stepsPerBeat = snapToPowerOfTwo(perBeat);
        float elapsedSteps = deltaSec * bpm / 60.0 * stepsPerBeat;
        // deltaSec is 0 while there is no previous frame. The margin covers rounding of beat.
        bool isNewStep = deltaSec == 0.0 || fract(beat * stepsPerBeat) < elapsedSteps + 0.001;
        return mix(source.eval(uv), previous.eval(uv), isNewStep ? 0.0 : amount);
      }
    `,
  },
};
