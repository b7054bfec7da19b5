import type { GeneratorDefinition } from '@/src/types/effect-definition.type';

export const GENERATOR_DEFINITIONS: GeneratorDefinition[] = [];
