import type { IconName } from '@/src/components/ui/icon.component';
import type { BpmSource } from '@/src/types/tempo.type';

export const BPM_SOURCE_ICONS: Record<BpmSource, IconName> = {
  manual: 'gesture-tap',
  mic: 'microphone',
  switcher: 'swap-horizontal',
  midiClock: 'midi-port',
};
