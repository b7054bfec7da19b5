import { useTranslation } from 'react-i18next';
import { NoteLearnRow } from '@/src/components/midi/note-learn-row.component';
import { AnimatableSlider } from '@/src/components/modulation/animatable-slider.component';
import { ShowHealth } from '@/src/components/output/show-health.component';
import { AudioMeter } from '@/src/components/tempo/audio-meter.component';
import { TempoTools } from '@/src/components/tempo/tempo-tools.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { MASTER_OPACITY_SPEC } from '@/src/libs/channel/channel-sliders';
import { buildSliderKey, MASTER_OWNER_ID } from '@/src/libs/slider/slider-ref';
import {
  toggleFreeze,
  updateMasterOpacity,
  useMasterStore,
} from '@/src/store/useMasterStore';

function MasterOpacitySlider() {
  const { t } = useTranslation('performance');
  const slider = useMasterStore(state => state.masterOpacity);
  return (
    <AnimatableSlider
      sliderKey={buildSliderKey(MASTER_OWNER_ID, 'opacity')}
      label={t('master.opacity')}
      spec={MASTER_OPACITY_SPEC}
      slider={slider}
      onChange={updateMasterOpacity}
    />
  );
}

function FreezeRow() {
  const { t } = useTranslation('performance');
  const isFrozen = useMasterStore(state => state.isFrozen);
  return (
    <ListRow
      isInset={false}
      icon="snowflake"
      title={t('master.freeze')}
      subtitle={t('master.freezeHint')}
      toggle={{ value: isFrozen, onChange: toggleFreeze }}
    />
  );
}

export function MasterControls() {
  const { t } = useTranslation('performance');
  return (
    <>
      <MasterOpacitySlider />
      <FreezeRow />
      <TempoTools />
      <AudioMeter />
      <ShowHealth />
      <SectionHeader isInset={false} title={t('master.midi')} />
      <NoteLearnRow
        action={{ kind: 'blackout' }}
        title={t('master.blackoutNote')}
      />
    </>
  );
}
