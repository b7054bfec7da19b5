import { CHANNEL_SLIDER_SPECS } from '@/src/libs/channel/channel-sliders';
import type { ChannelSliderName, Layer } from '@/src/types/channel.type';
import type { Effect } from '@/src/types/effect.type';
import type { SliderRef } from '@/src/types/slider.type';
import type { Catalog, ShownLayer } from './plan.type';

export const MARGINS_STAGE_ID = 'margins';
export const COLORIZE_STAGE_ID = 'colorize';
export const TRANSFORM_STAGE_ID = 'transform';

function hasFixedValue(slider: SliderRef | undefined, value: number): boolean {
  'worklet';
  return slider?.modulation === null && slider.value === value;
}

function isNeutralEffect(catalog: Catalog, { type, params }: Effect): boolean {
  'worklet';
  const neutralValues = catalog.effects.get(type)?.neutralValues;
  return (
    neutralValues !== undefined &&
    Object.keys(neutralValues).every(name =>
      hasFixedValue(params[name], neutralValues[name]),
    )
  );
}

function hasDefaults({ sliders }: Layer, names: ChannelSliderName[]): boolean {
  'worklet';
  return names.every(name =>
    hasFixedValue(sliders[name], CHANNEL_SLIDER_SPECS[name].defaultValue),
  );
}

/** The margins count as neutral here. `createLayerDraw` knows the frame and corrects that. */
function listNeutralStageIds(catalog: Catalog, layer: Layer): string[] {
  'worklet';
  const stageIds = layer.effects
    .filter(effect => isNeutralEffect(catalog, effect))
    .map(effect => effect.id);
  if (hasDefaults(layer, ['colorizeAmount'])) {
    stageIds.push(COLORIZE_STAGE_ID);
  }
  if (hasDefaults(layer, ['tx', 'ty', 'scale', 'rotationDeg'])) {
    stageIds.push(TRANSFORM_STAGE_ID);
  }
  return [...stageIds, MARGINS_STAGE_ID];
}

/**
 * The stages to leave out of a layer's chain: those that were neutral when it
 * was loaded. The first one that moves restores all of them for the rest of the
 * load, so a chain has two GPU programs and both can be compiled ahead.
 */
export function selectNeutralStageIds(
  catalog: Catalog,
  layer: Layer,
  previous: ShownLayer | undefined,
): string[] {
  'worklet';
  if (previous?.layer === layer) {
    return previous.neutralStageIds;
  }
  const stageIds = listNeutralStageIds(catalog, layer);
  if (previous?.layer.loadId !== layer.loadId) {
    return stageIds;
  }
  const { neutralStageIds } = previous;
  return neutralStageIds.every(id => stageIds.includes(id))
    ? neutralStageIds
    : [];
}
