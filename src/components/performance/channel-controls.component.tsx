import { useTranslation } from 'react-i18next';
import { EffectChain } from '@/src/components/effects/effect-chain.component';
import { AnimatableSlider } from '@/src/components/modulation/animatable-slider.component';
import { PlayableControls } from '@/src/components/playables/playable-controls.component';
import { Button } from '@/src/components/ui/button.component';
import { Chips } from '@/src/components/ui/chips.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { useChannelSource } from '@/src/hooks/useChannelSource';
import { useChannelValue } from '@/src/hooks/useChannelValue';
import { CHANNEL_SLIDER_SPECS } from '@/src/libs/channel/channel-sliders';
import { buildSliderKey } from '@/src/libs/slider/slider-ref';
import {
  restartChannel,
  setBlendMode,
  setFitMode,
  updateChannelSlider,
} from '@/src/store/channel.actions';
import {
  BLEND_MODES,
  FIT_MODES,
  type ChannelSliderName,
} from '@/src/types/channel.type';
import { SourceCard } from './source-card.component';

interface ChannelProps {
  channelId: string;
}

/** Subscribes to one slider, so a drag renders only its own row. */
function ChannelSlider({
  channelId,
  name,
}: ChannelProps & { name: ChannelSliderName }) {
  const { t } = useTranslation('performance');
  const slider = useChannelValue(channelId, ({ layer }) => layer.sliders[name]);
  return (
    slider && (
      <AnimatableSlider
        sliderKey={buildSliderKey(channelId, name)}
        label={t(`sliders.${name}`)}
        spec={CHANNEL_SLIDER_SPECS[name]}
        slider={slider}
        onChange={patch => updateChannelSlider(channelId, name, patch)}
      />
    )
  );
}

function BlendChips({ channelId }: ChannelProps) {
  const { t } = useTranslation('performance');
  const blendMode = useChannelValue(channelId, ({ layer }) => layer.blendMode);
  return (
    blendMode && (
      <Chips
        label={t('blend.label')}
        options={BLEND_MODES.map(value => ({
          value,
          label: t(`blend.${value}`),
        }))}
        value={blendMode}
        onChange={value => setBlendMode(channelId, value)}
      />
    )
  );
}

function FitChips({ channelId }: ChannelProps) {
  const { t } = useTranslation('performance');
  const fitMode = useChannelValue(channelId, ({ layer }) => layer.fitMode);
  return (
    fitMode && (
      <Chips
        label={t('fit.label')}
        options={FIT_MODES.map(value => ({ value, label: t(`fit.${value}`) }))}
        value={fitMode}
        onChange={value => setFitMode(channelId, value)}
      />
    )
  );
}

function PlaybackSection({ channelId }: ChannelProps) {
  const { t } = useTranslation('performance');
  const { isClip } = useChannelSource(channelId);
  return (
    isClip && (
      <>
        <SectionHeader
          isInset={false}
          title={t('sections.playback')}
          right={
            <Button
              variant="text"
              icon="skip-previous"
              label={t('channel.restart')}
              onPress={() => restartChannel(channelId)}
              className="-my-2 -mr-2"
            />
          }
        />
        <ChannelSlider channelId={channelId} name="speed" />
        <ChannelSlider channelId={channelId} name="inPoint" />
        <ChannelSlider channelId={channelId} name="outPoint" />
      </>
    )
  );
}

export function ChannelControls({ channelId }: ChannelProps) {
  const { t } = useTranslation('performance');
  const isPlayable = useChannelValue(
    channelId,
    ({ layer }) => layer.source.kind === 'playable',
  );
  return (
    <>
      <SourceCard channelId={channelId} />
      {isPlayable && <PlayableControls channelId={channelId} />}
      <BlendChips channelId={channelId} />
      <ChannelSlider channelId={channelId} name="opacity" />
      <ChannelSlider channelId={channelId} name="hue" />
      <ChannelSlider channelId={channelId} name="colorizeAmount" />
      <SectionHeader isInset={false} title={t('sections.transform')} />
      <FitChips channelId={channelId} />
      <ChannelSlider channelId={channelId} name="tx" />
      <ChannelSlider channelId={channelId} name="ty" />
      <ChannelSlider channelId={channelId} name="scale" />
      <ChannelSlider channelId={channelId} name="rotationDeg" />
      <PlaybackSection channelId={channelId} />
      <EffectChain channelId={channelId} />
    </>
  );
}
