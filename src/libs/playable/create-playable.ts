import { createId } from '@/src/libs/identifier/create-id';
import { createSliders } from '@/src/libs/slider/slider-ref';
import type { GeneratorDefinition } from '@/src/types/effect-definition.type';
import type { Playable } from '@/src/types/playable.type';

export function createGeneratorPlayable({
  type,
  parameters,
}: GeneratorDefinition): Playable {
  return {
    id: createId(),
    type: 'generator',
    config: { generatorType: type, params: createSliders(parameters) },
  };
}
