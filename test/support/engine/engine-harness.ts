// Import this module before any module that uses Skia or worklets.
import type { Rgb } from '@/test/support/pixels';
import './native-modules';
import { createEngine } from '@/src/engine/create-engine';
import { EFFECT_DEFINITIONS } from '@/src/engine/effects/catalog';
import { GENERATOR_DEFINITIONS } from '@/src/engine/generators/catalog';
import { createCatalog } from '@/src/engine/plan/catalog';
import { MASTER_OPACITY_SPEC } from '@/src/libs/channel/channel-sliders';
import { createChannel, createLayer } from '@/src/libs/channel/layer';
import { createSignal } from '@/src/libs/events/signal';
import { createSlider } from '@/src/libs/slider/slider-ref';
import type { AssetKind } from '@/src/types/asset.type';
import type { Layer } from '@/src/types/channel.type';
import type { Size } from '@/src/types/common.type';
import type {
  EffectDefinition,
  GeneratorDefinition,
} from '@/src/types/effect-definition.type';
import type { SceneSnapshot, ViewTarget } from '@/src/types/engine.type';
import type { MixFrame } from '@/src/types/frame.type';
import type { SourceStatus } from '@/src/types/source.type';
import {
  createFakeDecoder,
  type FakeClip,
  type FakeMedia,
} from './fake-decoder';
import { readPicture, type Picture, type Rgba } from './pictures';
import { countSkiaWork } from './skia-counters';
import { loadSkia, Skia, viewPictures } from './skia-runtime';
import { markHostObject } from './ui-runtime';

export interface HarnessOptions {
  /** The output size. */
  size?: Size;
  startTimeMs?: number;
  effects?: EffectDefinition[];
  generators?: GeneratorDefinition[];
}

export type EngineHarness = Awaited<ReturnType<typeof createEngineHarness>>;

const disposers = new Set<() => Promise<void>>();

afterEach(() => Promise.all([...disposers].map(dispose => dispose())));

/** Lets the messages between the two runtimes and the decoder's promises finish. */
function flushMessages(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

function readViewPicture(nativeId: number, size: Size): Picture | null {
  const viewPicture = viewPictures.get(nativeId);
  const surface = viewPicture && Skia.Surface.Make(size.width, size.height);
  if (!viewPicture || !surface) {
    return null;
  }
  surface.getCanvas().drawPicture(viewPicture);
  const image = surface.makeImageSnapshot();
  const picture = readPicture(image);
  image.dispose();
  surface.dispose();
  return picture;
}

/**
 * The real engine on CanvasKit, with its loop in an isolated UI runtime. The
 * clock advances only with `advanceFrames`, and the engine is disposed after
 * the test. A render error fails the test unless `takeErrors` has read it.
 */
export async function createEngineHarness({
  size = { width: 64, height: 36 },
  startTimeMs = 0,
  effects = EFFECT_DEFINITIONS,
  generators = GENERATOR_DEFINITIONS,
}: HarnessOptions = {}) {
  const canvasKit = await loadSkia();
  const decoder = createFakeDecoder();
  const refreshSignal = createSignal();
  const foregroundSignal = createSignal<[boolean]>();
  const statuses = new Map<string, SourceStatus>();
  const errors: string[] = [];
  const frames: (Omit<MixFrame, 'image'> & { picture: Picture })[] = [];
  let timeMs = startTimeMs;
  let scene: SceneSnapshot = {
    channels: [],
    cues: {},
    assets: {},
    masterOpacity: createSlider(MASTER_OPACITY_SPEC),
    isBlackout: false,
    isFrozen: false,
    beatClock: { bpm: 120, anchorBeat: 0, anchorTimeMs: 0 },
    outputSize: size,
    fps: 30,
  };

  const engine = createEngine(
    {
      appLifecycle: { onForegroundChange: foregroundSignal.addListener },
      clock: { getTimeMs: markHostObject(() => timeMs) },
      files: { getUri: path => `file:///${path}` },
      frameScheduler: {
        startFrames: markHostObject(refreshSignal.addListener),
      },
      mediaDecoder: decoder.mediaDecoder,
    },
    createCatalog(effects, generators),
  );
  engine.addListener('renderError', event => errors.push(event.description));
  engine.addListener('sourceStatus', event =>
    statuses.set(event.loadId, event.status),
  );
  const detachOutput = engine.attachSink({
    size,
    createSink: markHostObject(() => ({
      writeFrame: ({ image, ...frame }: MixFrame) => {
        frames.push({ ...frame, picture: readPicture(image) });
      },
      dispose: () => undefined,
    })),
  });

  async function dispose(): Promise<void> {
    disposers.delete(dispose);
    engine.dispose();
    await flushMessages();
    expect(errors).toEqual([]);
  }
  disposers.add(dispose);

  /** Changes part of the scene. Every asset of the decoder is in it by default. */
  function updateScene(patch: Partial<SceneSnapshot>): void {
    scene = { ...scene, assets: { ...decoder.assets }, ...patch };
    engine.setScene(scene);
  }

  /** Advances the clock by `intervalMs` before each display refresh. Returns the last output. */
  async function advanceFrames(
    refreshCount = 1,
    intervalMs = 1000 / scene.fps,
  ): Promise<Picture> {
    await flushMessages();
    for (let index = 0; index < refreshCount; index++) {
      timeMs += intervalMs;
      refreshSignal.emit();
      await flushMessages();
    }
    return frames[frames.length - 1]?.picture;
  }

  /** `kind` is the kind that the library gives the asset. */
  function createMediaLayer(media: FakeMedia, kind?: AssetKind): Layer {
    const asset = decoder.addAsset(media, kind);
    return createLayer({ kind: 'asset', assetId: asset.id });
  }

  function createClipLayer(clip: FakeClip): Layer {
    return createMediaLayer({ kind: 'video', clip });
  }

  return {
    engine,
    decoder,
    /** Every frame that the output sink has received. */
    frames,
    updateScene,
    advanceFrames,
    createMediaLayer,
    createClipLayer,
    detachOutput,
    dispose,
    createColorLayer: (color: Rgb | Rgba): Layer =>
      createClipLayer({ getColor: () => color, isOpaque: color.length === 3 }),
    /** Replaces the channels with new ones for `layers`, back to front, and renders one frame. */
    renderLayers(...layers: Layer[]): Promise<Picture> {
      updateScene({ channels: layers.map(layer => createChannel(layer)) });
      return advanceFrames();
    },
    /** Attaches a view of the output size. */
    attachView(nativeId: number, target: ViewTarget) {
      viewPictures.delete(nativeId);
      const detach = engine.attachView(nativeId, target, size);
      return { detach, readPicture: () => readViewPicture(nativeId, size) };
    },
    countWork: (task: () => Promise<unknown>) => countSkiaWork(canvasKit, task),
    getStatus: (loadId: string) => statuses.get(loadId),
    getTimeMs: () => timeMs,
    setForeground: foregroundSignal.emit,
    takeErrors: () => errors.splice(0),
  };
}
