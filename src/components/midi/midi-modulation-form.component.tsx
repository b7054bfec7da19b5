import type { FC } from 'react';
import type { MidiModulation } from '@/src/types/slider.type';

export const MidiModulationForm: FC<{
  modulation: MidiModulation;
  onChange: (modulation: MidiModulation) => void;
}> = () => null;
