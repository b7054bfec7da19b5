import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
  type SkRuntimeEffect,
  type SkShader,
} from 'react-native-skia';
import type { Size } from '@/src/types/common.type';
import type { SourceFrame } from '@/src/types/frame.type';
import { buildFrameMatrix, FULL_FRAME } from '../plan/layer-geometry';
import { fuseStages, type StageSource } from './fuse-stages';
import { trackTemporary, type RenderContext } from './render-context';
import { ENGINE_STAGES } from './stage-sources';

/** The size of Skia's own cache of GPU programs. */
export const MAX_PROGRAM_COUNT = 256;

/** A frame, shown upright and centred at `fittedSize` in coordinates 0..1. */
export interface FittedFrame {
  frame: SourceFrame;
  fittedSize: Size;
}

export interface Stage {
  /** Stages with equal keys have equal sources. */
  key: string;
  getSource(): StageSource;
  values: number[];
  image?: FittedFrame;
}

export function createUprightFrame(image: SkImage): SourceFrame {
  'worklet';
  return { image, rotationDeg: 0, isMirrored: false, isOpaque: false };
}

export function createOpaqueFrame(image: SkImage): SourceFrame {
  'worklet';
  return { ...createUprightFrame(image), isOpaque: true };
}

export function stretchImage(image: SkImage): FittedFrame {
  'worklet';
  return { frame: createUprightFrame(image), fittedSize: FULL_FRAME };
}

export function createEngineStage(
  key: keyof typeof ENGINE_STAGES,
  values: number[],
  image?: FittedFrame,
): Stage {
  'worklet';
  return { key, getSource: () => ENGINE_STAGES[key], values, image };
}

/** Compiles a chain on its first use, and drops the least recently used one beyond the limit. */
function getProgram(context: RenderContext, stages: Stage[]): SkRuntimeEffect {
  'worklet';
  const { programs, aspect } = context;
  const key = [aspect, ...stages.map(stage => stage.key)].join();
  const program =
    programs.get(key) ??
    Skia.RuntimeEffect.Make(
      fuseStages(
        stages.map(stage => stage.getSource()),
        aspect,
      ),
    );
  if (!program) {
    throw new Error(`The SkSL of chain ${key} does not compile`);
  }
  programs.delete(key);
  programs.set(key, program);
  if (programs.size > MAX_PROGRAM_COUNT) {
    const [[oldestKey, oldestProgram]] = programs;
    programs.delete(oldestKey);
    oldestProgram.dispose();
  }
  return program;
}

function createImageShader(
  context: RenderContext,
  { frame, fittedSize }: FittedFrame,
): SkShader {
  'worklet';
  const matrix = Skia.Matrix(buildFrameMatrix(frame, fittedSize));
  return trackTemporary(
    context,
    frame.image.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Linear,
      MipmapMode.None,
      trackTemporary(context, matrix),
    ),
  );
}

/** One shader for all of `stages`, in coordinates 0..1. */
export function createChainShader(
  context: RenderContext,
  stages: Stage[],
): SkShader {
  'worklet';
  const values = stages.flatMap(stage => stage.values);
  while (values.length % 4 !== 0) {
    values.push(0);
  }
  const children = stages.flatMap(({ image }) =>
    image ? [createImageShader(context, image)] : [],
  );
  return trackTemporary(
    context,
    getProgram(context, stages).makeShaderWithChildren(values, children),
  );
}
