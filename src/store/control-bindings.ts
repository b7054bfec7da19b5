import { t } from 'i18next';
import {
  getEffectName,
  getParameterName,
} from '@/src/libs/effect/effect-names';
import { getPlayableName } from '@/src/libs/playable/playable-name';
import { buildSliderKey, MASTER_OWNER_ID } from '@/src/libs/slider/slider-ref';
import type { Channel, ChannelSliderName } from '@/src/types/channel.type';
import { FIXTURE_SLIDER_NAMES, type Fixture } from '@/src/types/fixture.type';
import type { MidiModulation, SliderRef } from '@/src/types/slider.type';
import { updateFixtureSlider } from './dmx.actions';
import { editChannel } from './useChannelStore';
import { updateMasterOpacity } from './useMasterStore';

interface NamedSlider {
  key: string;
  title: string;
  slider: SliderRef;
}

/** A slider that follows a MIDI control. */
export interface ControlBinding {
  key: string;
  title: string;
  modulation: MidiModulation;
  clearBinding(): void;
}

function listChannelSliders({ id, layer }: Channel): NamedSlider[] {
  const listParameters = (
    ownerId: string,
    ownerName: string,
    params: Record<string, SliderRef>,
  ) =>
    Object.entries(params).map(([name, slider]) => ({
      key: buildSliderKey(ownerId, name),
      title: `${ownerName} · ${getParameterName(name)}`,
      slider,
    }));
  const playable = layer.source.kind === 'playable' && layer.source.playable;

  return [
    ...Object.entries(layer.sliders).map(([name, slider]) => ({
      key: buildSliderKey(id, name),
      title: t(`performance:sliders.${name as ChannelSliderName}`),
      slider,
    })),
    ...(playable && playable.type === 'generator'
      ? listParameters(
          playable.id,
          getPlayableName(playable),
          playable.config.params,
        )
      : []),
    ...layer.effects.flatMap(effect =>
      listParameters(effect.id, getEffectName(effect.type), effect.params),
    ),
  ];
}

function clearChannelBinding(channelId: string, sliderKey: string): void {
  editChannel(channelId, channel => {
    const entry = listChannelSliders(channel).find(
      ({ key }) => key === sliderKey,
    );
    if (entry) {
      entry.slider.modulation = null;
    }
  });
}

export function listControlBindings(
  masterOpacity: SliderRef,
  channels: Channel[],
  fixtures: Fixture[],
): ControlBinding[] {
  const sliders = [
    {
      key: buildSliderKey(MASTER_OWNER_ID, 'opacity'),
      title: t('midi:bindings.masterOpacity'),
      slider: masterOpacity,
      clearBinding: () => updateMasterOpacity({ modulation: null }),
    },
    ...channels.flatMap((channel, channelIndex) =>
      listChannelSliders(channel).map(({ key, title, slider }) => ({
        key,
        title: t('midi:bindings.channelSlider', {
          number: channelIndex + 1,
          title,
        }),
        slider,
        clearBinding: () => clearChannelBinding(channel.id, key),
      })),
    ),
    ...fixtures.flatMap(fixture =>
      FIXTURE_SLIDER_NAMES.map(name => ({
        key: buildSliderKey(fixture.id, name),
        title: `${fixture.name} · ${t(`dmx:sliders.${name}`)}`,
        slider: fixture.sliders[name],
        clearBinding: () =>
          updateFixtureSlider(fixture.id, name, { modulation: null }),
      })),
    ),
  ];
  return sliders.flatMap(({ slider: { modulation }, ...binding }) =>
    modulation?.source === 'midi' ? [{ ...binding, modulation }] : [],
  );
}
