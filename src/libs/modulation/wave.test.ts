import fc from 'fast-check';
import { LFO_SHAPES } from '@/src/types/slider.type';
import { evaluateWave } from './wave';

describe('evaluateWave', () => {
  it.each([
    ['sine', [0, 1, 0, -1]],
    ['tri', [0, 1, 0, -1]],
    ['saw', [-1, -0.5, 0, 0.5]],
    ['square', [1, 1, -1, -1]],
  ] as const)('gives %s its value at each quarter cycle', (shape, expected) => {
    const values = [7, 7.25, 7.5, 7.75].map(phase =>
      evaluateWave(shape, phase),
    );

    expect(values).toEqual(expected.map(value => expect.closeTo(value)));
  });

  it('stays within -1..1', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...LFO_SHAPES),
        fc.double({ min: -1e7, max: 1e7, noNaN: true }),
        (shape, phase) => Math.abs(evaluateWave(shape, phase)) <= 1,
      ),
    );
  });

  it('holds one random value per cycle', () => {
    expect(evaluateWave('random', 3.1)).toBe(evaluateWave('random', 3.9));
    expect(evaluateWave('random', 3.9)).not.toBe(evaluateWave('random', 4));
  });

  it('gives each seed its own random sequence', () => {
    expect(evaluateWave('random', 0, 'a')).not.toBe(
      evaluateWave('random', 0, 'b'),
    );
  });
});
