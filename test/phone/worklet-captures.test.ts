/** The browser has one runtime, so there a worklet can call anything. A phone has two. */
import { listSourcePaths, parseSource, readProgram } from './source-files';
import { listCaptureFaults } from './worklet-captures';

function checkSource(source: string): string[] {
  return listCaptureFaults('sample.ts', parseSource('sample.ts', source));
}

it('finds no fault in any worklet of the app', () => {
  const faults = listSourcePaths().flatMap(path =>
    listCaptureFaults(path, readProgram(path)),
  );

  expect(faults).toEqual([]);
});

it('reports an imported function that is not a worklet', () => {
  const faults = checkSource(`
    import { createId } from '@/src/libs/identifier/create-id';
    useDerivedValue(() => createId());`);

  expect(faults).toEqual(['sample.ts:3 createId is not a worklet']);
});

it('reports a worklet that is declared after its caller', () => {
  const faults = checkSource(`
    function drawFrame() { 'worklet'; drawLayer(); }
    function drawLayer() { 'worklet'; }`);

  expect(faults).toEqual([
    'sample.ts:2 drawLayer is declared after the worklet',
  ]);
});

it('reports a captured store', () => {
  const faults = checkSource(`
    const useSampleStore = create();
    useAnimatedStyle(() => useSampleStore.getState());`);

  expect(faults).toEqual(['sample.ts:3 useSampleStore is a store']);
});

it('accepts a function that is only passed to scheduleOnRN', () => {
  const faults = checkSource(`
    function handleTap() {}
    function reportTap() { 'worklet'; scheduleOnRN(handleTap); }`);

  expect(faults).toEqual([]);
});
