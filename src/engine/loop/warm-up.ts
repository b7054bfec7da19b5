import type { Layer } from '@/src/types/channel.type';
import { createLayerDraw } from '../plan/channel-draws';
import { evaluateHiddenLayer } from '../plan/evaluate-frame';
import { selectNeutralStageIds } from '../plan/neutral-stages';
import { createOpaqueFrame } from '../render/chain-shader';
import { drawLayer } from '../render/draw-layer';
import { beginTarget, trackTemporary } from '../render/render-context';
import type { Loop, WarmUpChain } from './loop.type';

const WARM_UP_ID = 'warm-up';
const WARM_UP_SIZE = { width: 16, height: 9 };

/** Chains with equal keys use the same GPU programs. */
function buildChainKey({ layer, neutralStageIds }: WarmUpChain): string {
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

/** Queues the chains of `layers` that have not been compiled, without and with their neutral stages. */
export function queueWarmUp(loop: Loop, layers: Layer[]): void {
  'worklet';
  const { catalog } = loop.options;
  const playheads = Array.from(loop.evaluation.playheads.values());
  const chains = layers.flatMap(layer => {
    const shown = playheads.find(
      playhead => playhead.shown.layer.loadId === layer.loadId,
    )?.shown;
    return [
      { layer, neutralStageIds: selectNeutralStageIds(catalog, layer, shown) },
      { layer, neutralStageIds: [] },
    ];
  });
  chains.forEach(chain => {
    const key = buildChainKey(chain);
    if (!loop.warmedChainKeys.has(key)) {
      loop.warmedChainKeys.add(key);
      loop.warmUpQueue.push(chain);
    }
  });
}

/** Draws the next queued chain into a tiny surface, which makes the GPU driver compile it. */
export function warmUpNextChain(loop: Loop): void {
  'worklet';
  const chain = loop.warmUpQueue.shift();
  if (!chain) {
    return;
  }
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
  const transform = { tx: 0, ty: 0, scale: 1, rotationDeg: 0 };
  const target = beginTarget(render, 'mix', WARM_UP_SIZE, 'black');
  drawLayer(render, target, { ...layer, transform });
}
