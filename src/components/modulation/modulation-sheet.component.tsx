import type { FC } from 'react';
import type { SliderRef, SliderSpec } from '@/src/types/slider.type';

export const ModulationSheet: FC<{
  sliderKey: string;
  label: string;
  spec: SliderSpec;
  slider: SliderRef;
  onChange: (patch: Partial<SliderRef>) => void;
  onClose: () => void;
}> = () => null;
