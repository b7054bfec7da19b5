import {
  hasAudioEffect,
  hasModulationSource,
  listActiveSliders,
} from '@/src/libs/sensor/sensor-usage';
import {
  useChannelStore,
  type ChannelState,
} from '@/src/store/useChannelStore';
import { selectFixtureSliders, useDmxStore } from '@/src/store/useDmxStore';
import { useMasterStore } from '@/src/store/useMasterStore';
import { useSensorStore } from '@/src/store/useSensorStore';
import { useTempoStore } from '@/src/store/useTempoStore';
import type { Layer } from '@/src/types/channel.type';
import { useDmxActivity } from './useDmxActivity';

function selectLayers({ channels, cues }: ChannelState): Layer[] {
  return [...channels, ...Object.values(cues)].map(({ layer }) => layer);
}

function useIsSourceAssigned(source: 'audio' | 'motion'): boolean {
  const isOnLayer = useChannelStore(state =>
    hasModulationSource(selectLayers(state).flatMap(listActiveSliders), source),
  );
  const isOnMaster = useMasterStore(state =>
    hasModulationSource([state.masterOpacity], source),
  );
  const isOnFixture = useDmxStore(state =>
    hasModulationSource(Object.values(selectFixtureSliders(state)), source),
  );
  const { isSampling } = useDmxActivity();
  return isOnLayer || isOnMaster || (isOnFixture && isSampling);
}

/** Which sensors something in the app reads at this moment. */
export function useSensorDemand() {
  const hasAudioSlider = useIsSourceAssigned('audio');
  const hasEffect = useChannelStore(state =>
    selectLayers(state).some(hasAudioEffect),
  );
  const hasView = useSensorStore(state => state.audioViewCount > 0);
  const isTempoSource = useTempoStore(state => state.bpmSource === 'mic');
  return {
    isAudioNeeded: hasAudioSlider || hasEffect || hasView || isTempoSource,
    isMotionNeeded: useIsSourceAssigned('motion'),
  };
}
