import type { EffectDefinition } from '@/src/types/effect-definition.type';

export const EFFECT_DEFINITIONS: EffectDefinition[] = [];
