import { t } from 'i18next';
import { moveElement } from '@/src/libs/array/move-element';
import { createEffect } from '@/src/libs/channel/layer';
import { applyUndoEntry } from '@/src/libs/channel/undo';
import { getEffectName } from '@/src/libs/effect/effect-names';
import { clamp } from '@/src/libs/math/clamp';
import { createSlider } from '@/src/libs/slider/slider-ref';
import type { Channel } from '@/src/types/channel.type';
import type { EffectDefinition } from '@/src/types/effect-definition.type';
import type { Effect } from '@/src/types/effect.type';
import type { SliderRef, SliderSpec } from '@/src/types/slider.type';
import { pushUndoEntry } from './undo.actions';
import {
  editChannel,
  editShow,
  useChannelStore,
  type ChannelState,
} from './useChannelStore';
import { showNotice } from './useNoticeStore';

/** A record stored by an older version may lack a parameter. It then starts from `spec`. */
function patchSlider(
  slider: SliderRef | undefined,
  spec: SliderSpec,
  patch: Partial<SliderRef>,
): SliderRef {
  return { ...(slider ?? createSlider(spec)), ...patch };
}

/** Runs `recipe` on the channel that holds the effect. Does nothing if the effect is gone. */
function editEffectChannel(
  effectId: string,
  recipe: (channel: Channel, effectIndex: number, draft: ChannelState) => void,
): void {
  for (const { id, layer } of useChannelStore.getState().channels) {
    const effectIndex = layer.effects.findIndex(
      effect => effect.id === effectId,
    );
    if (effectIndex >= 0) {
      editChannel(id, (channel, draft) => recipe(channel, effectIndex, draft));
      return;
    }
  }
}

/** Appends the effect to the chain. Returns its id, or null if the budget refuses it. */
export function addEffect(
  channelId: string,
  definition: EffectDefinition,
): string | null {
  const effect = createEffect(definition);
  const isAdded = editChannel(channelId, ({ layer }) => {
    layer.effects.push(effect);
  });
  return isAdded ? effect.id : null;
}

/** A `toIndex` outside the chain moves the effect to the nearest end. */
export function moveEffect(effectId: string, toIndex: number): void {
  editEffectChannel(effectId, ({ layer: { effects } }, effectIndex) => {
    moveElement(effects, effectIndex, clamp(toIndex, 0, effects.length - 1));
  });
}

export function toggleEffectBypass(effectId: string): void {
  editEffectChannel(effectId, ({ layer }, effectIndex) => {
    const effect = layer.effects[effectIndex];
    effect.bypass = !effect.bypass;
  });
}

/** Undoes this deletion, also when other edits followed it. */
function restoreEffect(effectId: string): void {
  editShow(({ channels, undoEntries }) => {
    const entryIndex = undoEntries.findIndex(
      entry => entry.kind === 'deleteEffect' && entry.effect.id === effectId,
    );
    if (entryIndex >= 0) {
      const [entry] = undoEntries.splice(entryIndex, 1);
      applyUndoEntry(channels, entry);
    }
  });
}

/** Shows a notice that offers to undo it. */
export function deleteEffect({ id: effectId, type }: Effect): void {
  editEffectChannel(effectId, (channel, effectIndex, draft) => {
    const [effect] = channel.layer.effects.splice(effectIndex, 1);
    pushUndoEntry(draft, {
      kind: 'deleteEffect',
      channelId: channel.id,
      effect,
      effectIndex,
    });
  });
  showNotice({
    tone: 'info',
    message: t('effects:deleted', { name: getEffectName(type) }),
    action: { label: t('undo'), onPress: () => restoreEffect(effectId) },
  });
}

export function updateEffectSlider(
  effectId: string,
  parameterName: string,
  spec: SliderSpec,
  patch: Partial<SliderRef>,
): void {
  editEffectChannel(effectId, ({ layer }, effectIndex) => {
    const { params } = layer.effects[effectIndex];
    params[parameterName] = patchSlider(params[parameterName], spec, patch);
  });
}

export function updateGeneratorSlider(
  channelId: string,
  parameterName: string,
  spec: SliderSpec,
  patch: Partial<SliderRef>,
): void {
  editChannel(channelId, ({ layer: { source } }) => {
    if (source.kind === 'playable' && source.playable.type === 'generator') {
      const { params } = source.playable.config;
      params[parameterName] = patchSlider(params[parameterName], spec, patch);
    }
  });
}
