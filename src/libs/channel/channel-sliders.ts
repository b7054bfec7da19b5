import type { ChannelSliderName } from '@/src/types/channel.type';
import type { SliderSpec } from '@/src/types/slider.type';

export const CHANNEL_SLIDER_SPECS: Record<ChannelSliderName, SliderSpec> = {
  opacity: { min: 0, max: 1, defaultValue: 1, unit: 'percent' },
  hue: { min: 0, max: 360, defaultValue: 180, unit: 'degrees' },
  colorizeAmount: { min: 0, max: 1, defaultValue: 0, unit: 'percent' },
  tx: { min: -1, max: 1, defaultValue: 0, unit: 'decimal' },
  ty: { min: -1, max: 1, defaultValue: 0, unit: 'decimal' },
  scale: {
    min: 0.1,
    max: 10,
    defaultValue: 1,
    unit: 'factor',
    isLogarithmic: true,
  },
  rotationDeg: { min: -180, max: 180, defaultValue: 0, unit: 'degrees' },
  speed: {
    min: 0.25,
    max: 4,
    defaultValue: 1,
    unit: 'factor',
    isLogarithmic: true,
  },
  inPoint: { min: 0, max: 1, defaultValue: 0, unit: 'percent' },
  outPoint: { min: 0, max: 1, defaultValue: 1, unit: 'percent' },
};

export const MASTER_OPACITY_SPEC = CHANNEL_SLIDER_SPECS.opacity;
