import type { Layer } from '@/src/types/channel.type';
import { createLayerDraw } from '../plan/channel-draws';
import { evaluateHiddenLayer } from '../plan/evaluate-frame';
import { selectNeutralStageIds } from '../plan/neutral-stages';
import { IDENTITY_TRANSFORM } from '../plan/preview-draws';
import { createOpaqueFrame, MAX_PROGRAM_COUNT } from '../render/chain-shader';
import { drawLayer } from '../render/draw-layer';
import { beginTarget, trackTemporary } from '../render/render-context';
import type { Loop, WarmUpChain } from './loop.type';

const WARM_UP_ID = 'warm-up';
/** Half of the program cache, so prepared chains evict neither each other nor the scene's. */
const MAX_QUEUE_LENGTH = MAX_PROGRAM_COUNT / 2;
const WARM_UP_SIZE = { width: 16, height: 9 };

/** Chains with equal keys use the same GPU programs. */
function buildChainKey(layer: Layer, neutralStageIds: string[]): string {
  'worklet';
  const { source, blendMode, effects } = layer;
  const generatorType =
    source.kind === 'playable' && source.playable.type === 'generator'
      ? source.playable.config.generatorType
      : '';
  const effectTypes = effects
    .filter(({ id, bypass }) => !bypass && !neutralStageIds.includes(id))
    .map(effect => effect.type);
  const omittedLookStageIds = neutralStageIds.filter(
    stageId => !effects.some(effect => effect.id === stageId),
  );
  return [blendMode, generatorType, effectTypes, omittedLookStageIds].join('/');
}

/** The distinct chains of `layers`, each without and with its neutral stages, that are not compiled yet. */
function listColdChains(loop: Loop, layers: Layer[]): WarmUpChain[] {
  'worklet';
  const { catalog } = loop.options;
  const playheads = Array.from(loop.evaluation.playheads.values());
  const chains = new Map<string, WarmUpChain>();
  layers.forEach(layer => {
    const shown = playheads.find(
      playhead => playhead.shown.layer.loadId === layer.loadId,
    )?.shown;
    [selectNeutralStageIds(catalog, layer, shown), []].forEach(
      neutralStageIds => {
        const key = buildChainKey(layer, neutralStageIds);
        chains.set(key, { key, layer, neutralStageIds });
      },
    );
  });
  return Array.from(chains.values())
    .slice(0, MAX_QUEUE_LENGTH)
    .filter(chain => !loop.warmedChainKeys.has(chain.key));
}

/** Replaces one queue. The scene's chains are compiled before the prepared ones. */
export function queueWarmUp(
  loop: Loop,
  queueName: keyof Loop['warmUpQueues'],
  layers: Layer[],
): void {
  'worklet';
  loop.warmUpQueues[queueName] = listColdChains(loop, layers);
}

/** Draws the next queued chain into a tiny surface, which makes the GPU driver compile it. */
export function warmUpNextChain(loop: Loop): void {
  'worklet';
  const { scene, prepared } = loop.warmUpQueues;
  const chain = scene.shift() ?? prepared.shift();
  if (!chain) {
    return;
  }
  loop.warmedChainKeys.add(chain.key);
  const { render, time, inputs } = loop;
  const plan = evaluateHiddenLayer(
    loop.options.catalog,
    time,
    inputs,
    chain.layer,
    chain.neutralStageIds,
  );
  const { surface } = beginTarget(render, 'pass', WARM_UP_SIZE, 'black');
  const frame = createOpaqueFrame(
    trackTemporary(render, surface.makeImageSnapshot()),
  );
  const layer = createLayerDraw(
    {
      frames: new Map([[WARM_UP_ID, { frame, version: 0 }]]),
      disabledLoadIds: new Set(),
      timeMs: time.timeMs,
      aspect: render.aspect,
    },
    { ...plan, loadId: WARM_UP_ID },
    WARM_UP_ID,
  );
  if (!layer) {
    return;
  }
  const target = beginTarget(render, 'mix', WARM_UP_SIZE, 'black');
  drawLayer(render, target, { ...layer, transform: IDENTITY_TRANSFORM });
}
