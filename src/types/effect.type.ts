import type { SliderRef } from './slider.type';

export const EFFECT_CATEGORIES = [
  'parametric',
  'audio',
  'bpm',
  'filter',
] as const;

export type EffectCategory = (typeof EFFECT_CATEGORIES)[number];

export interface Effect {
  id: string;
  /** A catalog type. An unknown type is stored unchanged and is not rendered. */
  type: string;
  category: EffectCategory;
  params: Record<string, SliderRef>;
  bypass: boolean;
  /** Compute units. */
  cost: number;
}
