import type { GeneratorDefinition } from '@/src/types/effect-definition.type';
import { cellsGenerator } from './cells.generator';
import { gradientGenerator } from './gradient.generator';
import { gridGenerator } from './grid.generator';
import { inkGenerator } from './ink.generator';
import { neonTunnelGenerator } from './neon-tunnel.generator';
import { noiseGenerator } from './noise.generator';
import { plasmaGenerator } from './plasma.generator';
import { raysGenerator } from './rays.generator';
import { ringsGenerator } from './rings.generator';
import { solidGenerator } from './solid.generator';
import { starfieldGenerator } from './starfield.generator';
import { stripesGenerator } from './stripes.generator';
import { testCardGenerator } from './test-card.generator';
import { wavesGenerator } from './waves.generator';

/** In display order. */
export const GENERATOR_DEFINITIONS: GeneratorDefinition[] = [
  plasmaGenerator,
  inkGenerator,
  neonTunnelGenerator,
  ringsGenerator,
  gridGenerator,
  noiseGenerator,
  cellsGenerator,
  wavesGenerator,
  starfieldGenerator,
  raysGenerator,
  stripesGenerator,
  gradientGenerator,
  solidGenerator,
  testCardGenerator,
];

/** Undefined for a stored type that this version does not have. */
export function findGeneratorDefinition(
  type: string,
): GeneratorDefinition | undefined {
  return GENERATOR_DEFINITIONS.find(definition => definition.type === type);
}
