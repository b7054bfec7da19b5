import type { Layer } from '@/src/types/channel.type';
import type { Effect } from '@/src/types/effect.type';
import type { Catalog, ShownLayer } from './plan.type';

function isNeutral(catalog: Catalog, { type, params }: Effect): boolean {
  'worklet';
  const neutralValues = catalog.effects.get(type)?.neutralValues;
  return (
    neutralValues !== undefined &&
    Object.keys(neutralValues).every(
      name =>
        params[name]?.modulation === null &&
        params[name].value === neutralValues[name],
    )
  );
}

/**
 * The effects to leave out of the chain: those that were neutral when the layer
 * was loaded. The first one that moves restores the whole chain for the rest of
 * the load, so a layer has two GPU programs and both can be compiled ahead.
 */
export function selectNeutralEffectIds(
  catalog: Catalog,
  layer: Layer,
  previous: ShownLayer | undefined,
): string[] {
  'worklet';
  if (previous?.layer.loadId !== layer.loadId) {
    return layer.effects
      .filter(effect => isNeutral(catalog, effect))
      .map(effect => effect.id);
  }
  const { neutralEffectIds } = previous;
  const hasMoved = layer.effects.some(
    effect =>
      neutralEffectIds.includes(effect.id) && !isNeutral(catalog, effect),
  );
  return hasMoved ? [] : neutralEffectIds;
}
