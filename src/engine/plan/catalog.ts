import type {
  EffectDefinition,
  GeneratorDefinition,
} from '@/src/types/effect-definition.type';
import type { Catalog } from './plan.type';

export function createCatalog(
  effects: EffectDefinition[],
  generators: GeneratorDefinition[],
): Catalog {
  return {
    effects: new Map(effects.map(effect => [effect.type, effect])),
    generators: new Map(
      generators.map(generator => [generator.type, generator]),
    ),
  };
}

export function hasFeedback({ stage }: EffectDefinition): boolean {
  'worklet';
  return stage.kind === 'shader' && !!stage.inputs?.includes('previousFrame');
}
