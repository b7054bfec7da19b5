import type { Layer } from '@/src/types/channel.type';
import { evaluateHiddenLayer } from '../plan/evaluate-frame';
import { selectNeutralEffectIds } from '../plan/neutral-effects';
import { drawLayer } from '../render/draw-layer';
import { createUprightFrame } from '../render/frame-shader';
import { beginTarget, trackTemporary } from '../render/render-context';
import type { Loop } from './loop.type';

const WARM_UP_SIZE = { width: 16, height: 9 };

/** Layers with equal keys use the same GPU programs. */
function buildChainKey({ source, blendMode, effects }: Layer): string {
  'worklet';
  const generatorType =
    source.kind === 'playable' && source.playable.type === 'generator'
      ? source.playable.config.generatorType
      : '';
  const effectTypes = effects
    .filter(effect => !effect.bypass)
    .map(effect => effect.type);
  return [blendMode, generatorType, ...effectTypes].join();
}

/** Queues the chains of `layers` that have not been compiled, with and without their neutral effects. */
export function queueWarmUp(loop: Loop, layers: Layer[]): void {
  'worklet';
  layers.forEach(layer => {
    const { catalog } = loop.options;
    const neutralIds = selectNeutralEffectIds(catalog, layer, undefined);
    const effects = layer.effects.filter(({ id }) => !neutralIds.includes(id));
    [{ ...layer, effects }, layer].forEach(variant => {
      const key = buildChainKey(variant);
      if (!loop.warmedChainKeys.has(key)) {
        loop.warmedChainKeys.add(key);
        loop.warmUpQueue.push(variant);
      }
    });
  });
}

/** Draws the next queued chain into a tiny surface, which makes the GPU driver compile it. */
export function warmUpNextChain(loop: Loop): void {
  'worklet';
  const layer = loop.warmUpQueue.shift();
  if (!layer) {
    return;
  }
  const { render, time, inputs } = loop;
  const { catalog } = loop.options;
  const plan = evaluateHiddenLayer(catalog, time, inputs, layer, []);
  if (!plan.input) {
    return;
  }
  const { surface } = beginTarget(render, 'pass', WARM_UP_SIZE, 'black');
  const image = trackTemporary(render, surface.makeImageSnapshot());
  const target = beginTarget(render, 'mix', WARM_UP_SIZE, 'black');
  // Other ids keep this draw from touching the state of a layer that is playing.
  drawLayer(render, target, {
    ...plan,
    loadId: 'warm-up',
    effects: plan.effects.map((effect, index) => ({
      ...effect,
      id: `warm-up ${index}`,
    })),
    input: plan.input,
    frame: createUprightFrame(image),
    transform: { tx: 0, ty: 0, scale: 1, rotationDeg: 0 },
    signature: '',
  });
  target.surface.flush();
}
