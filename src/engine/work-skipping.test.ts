import {
  createEngineHarness,
  type EngineHarness,
} from '@/test/support/engine/engine-harness';
import {
  createCatalogEffect,
  createSineLfo,
  withEffects,
  withSliders,
} from '@/test/support/engine/layers';
import { Skia } from '@/test/support/engine/skia-runtime';
import { createChannel } from '@/src/libs/channel/layer';
import type { Cue, Layer } from '@/src/types/channel.type';
import { BLUE, getPixel, RED } from '@/test/support/pixels';

const FRAME_PIXEL_COUNT = 64 * 36;

function createMovingLayer(harness: EngineHarness): Layer {
  return harness.createClipLayer({
    fps: 30,
    getColor: () => RED,
    isOpaque: true,
  });
}

/** The work of one frame, after the warm-up draws have finished. */
async function countSteadyWork(harness: EngineHarness, ...layers: Layer[]) {
  await harness.renderLayers(...layers);
  await harness.advanceFrames(8);
  return harness.countWork(() => harness.advanceFrames());
}

/** The SkSL of each program that is compiled during `task`. */
async function listCompiledPrograms(
  task: () => Promise<unknown>,
): Promise<string[]> {
  const compile = jest.spyOn(Skia.RuntimeEffect, 'Make');
  await task();
  const sources = compile.mock.calls.map(([sksl]) => sksl);
  compile.mockRestore();
  return sources;
}

describe('a frame', () => {
  it('draws nothing when no input has changed', async () => {
    const harness = await createEngineHarness();

    const work = await countSteadyWork(
      harness,
      withEffects(harness.createColorLayer(RED), createCatalogEffect('twirl')),
    );

    expect(work).toMatchObject({ drawCount: 0, passCount: 0 });
    expect(harness.frames.at(-1)?.hasChanged).toBe(false);
  });

  it('draws no channel below an opaque full-frame one', async () => {
    const harness = await createEngineHarness();

    const work = await countSteadyWork(
      harness,
      createMovingLayer(harness),
      createMovingLayer(harness),
    );

    expect(work.drawCount).toBe(1);
  });

  it('draws no channel at opacity 0', async () => {
    const harness = await createEngineHarness();

    const work = await countSteadyWork(
      harness,
      withSliders(createMovingLayer(harness), { opacity: 0 }),
    );

    expect(work.drawCount).toBe(0);
  });

  it('shades only the bounds of a small channel', async () => {
    const harness = await createEngineHarness();

    const work = await countSteadyWork(
      harness,
      withSliders(createMovingLayer(harness), { scale: 0.25 }),
    );

    expect(work.shadedPixelCount).toBeLessThan(FRAME_PIXEL_COUNT / 10);
  });

  it('restores unchanged lower channels with one draw', async () => {
    const harness = await createEngineHarness();
    const stills = [0, 1, 2].map(() =>
      withSliders(harness.createColorLayer(BLUE), { opacity: 0.5 }),
    );

    const work = await countSteadyWork(
      harness,
      ...stills,
      withSliders(createMovingLayer(harness), { opacity: 0.5 }),
    );

    expect(work).toMatchObject({ drawCount: 2, snapshotCount: 1 });
  });

  it('draws no pass for a neutral effect', async () => {
    const harness = await createEngineHarness();

    const work = await countSteadyWork(
      harness,
      withEffects(
        createMovingLayer(harness),
        createCatalogEffect('blur', { radius: 0 }),
      ),
    );

    expect(work.drawCount).toBe(1);
  });
});

describe('compiling', () => {
  it('does not follow a value that moves, even from neutral', async () => {
    const harness = await createEngineHarness();
    const invert = createCatalogEffect('invert', { amount: 0 });
    const channel = createChannel(
      withEffects(harness.createColorLayer(RED), invert),
    );
    harness.updateScene({ channels: [channel] });
    await harness.advanceFrames(3);
    const movedInvert = {
      ...createCatalogEffect('invert', { amount: 1 }),
      id: invert.id,
    };
    const layer = withSliders(withEffects(channel.layer, movedInvert), {
      scale: 2,
      tx: createSineLfo(0.1),
    });

    const programs = await listCompiledPrograms(() => {
      harness.updateScene({ channels: [{ ...channel, layer }] });
      return harness.advanceFrames(3);
    });

    expect(programs).toEqual([]);
    expect(getPixel(await harness.advanceFrames())).toEqual([0, 255, 255]);
  });

  it("takes a cue's chain before those of prepared layers", async () => {
    const harness = await createEngineHarness();
    const createChain = (type: string) =>
      withEffects(harness.createColorLayer(RED), createCatalogEffect(type));
    const channel = createChannel();
    const cue: Cue = {
      layer: createChain('kaleidoscope'),
      start: { unit: 'beat', beat: 64 },
      transition: { type: 'cut', durationSec: 0 },
    };
    harness.engine.prepareLayers(['twirl', 'mirror', 'tile'].map(createChain));
    harness.updateScene({ channels: [channel], cues: { [channel.id]: cue } });

    const programs = await listCompiledPrograms(() => harness.advanceFrames());

    expect(programs).toEqual([expect.stringContaining('segments')]);
  });

  it('does not follow the load of a prepared layer', async () => {
    const harness = await createEngineHarness();
    const layer = withEffects(
      harness.createColorLayer(RED),
      createCatalogEffect('twirl'),
      createCatalogEffect('trails'),
    );
    harness.updateScene({});
    harness.engine.prepareLayers([layer]);

    const preparedPrograms = await listCompiledPrograms(() =>
      harness.advanceFrames(3),
    );
    const loadPrograms = await listCompiledPrograms(() =>
      harness.renderLayers(layer),
    );

    expect(preparedPrograms).not.toEqual([]);
    expect(loadPrograms).toEqual([]);
  });
});
