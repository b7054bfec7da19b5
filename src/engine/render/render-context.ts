import {
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkRuntimeEffect,
  type SkShader,
  type SkSurface,
} from 'react-native-skia';
import type { Size } from '@/src/types/common.type';

/** A surface or a feedback image that no frame has used for this long is released. */
const IDLE_TIMEOUT_MS = 2000;

export interface RenderTarget {
  surface: SkSurface;
  canvas: SkCanvas;
  size: Size;
  lastUsedMs: number;
}

/** Targets of different roles can be drawn at the same time. */
export type TargetRole = 'mix' | 'transition' | 'pass' | 'submit';

/** The Skia objects of the render loop. It is created and disposed on the UI runtime. */
export interface RenderContext {
  timeMs: number;
  /** Width over height of the output. Every target shows the whole output. */
  aspect: number;
  /** Compiled chains, least recently used first. */
  programs: Map<string, SkRuntimeEffect>;
  targets: Map<string, RenderTarget>;
  /** The last output of each feedback effect, keyed by effect id. */
  feedback: Map<string, { image: SkImage; timeMs: number }>;
  temporaries: { dispose(): void }[];
  hasUnsubmittedDraws: boolean;
  onLayerError(loadId: string, error: unknown): void;
}

export function createRenderContext(
  onLayerError: RenderContext['onLayerError'],
): RenderContext {
  'worklet';
  return {
    timeMs: 0,
    aspect: 1,
    programs: new Map(),
    targets: new Map(),
    feedback: new Map(),
    temporaries: [],
    hasUnsubmittedDraws: false,
    onLayerError,
  };
}

/** Returns `resource`, which is disposed by the next `releaseTemporaries`. */
export function trackTemporary<Resource extends { dispose(): void }>(
  context: RenderContext,
  resource: Resource,
): Resource {
  'worklet';
  context.temporaries.push(resource);
  return resource;
}

export function releaseTemporaries(context: RenderContext): void {
  'worklet';
  context.temporaries.splice(0).forEach(resource => resource.dispose());
}

export function createPaint(
  context: RenderContext,
  shader: SkShader | null,
): SkPaint {
  'worklet';
  const paint = trackTemporary(context, Skia.Paint());
  // The shaders antialias their own edges, so a transform never selects another GPU program.
  paint.setAntiAlias(false);
  paint.setShader(shader);
  return paint;
}

/** A target filled with `color`. Snapshots are immutable, so one surface serves every pass of its size. */
export function beginTarget(
  context: RenderContext,
  role: TargetRole,
  size: Size,
  color: 'black' | 'transparent',
): RenderTarget {
  'worklet';
  const key = `${role} ${size.width}x${size.height}`;
  let target = context.targets.get(key);
  if (!target) {
    const surface = Skia.Surface.MakeOffscreen(size.width, size.height);
    if (!surface) {
      throw new Error(`MakeOffscreen returned null for target ${key}`);
    }
    target = { surface, canvas: surface.getCanvas(), size, lastUsedMs: 0 };
    context.targets.set(key, target);
  }
  target.lastUsedMs = context.timeMs;
  context.hasUnsubmittedDraws = true;
  target.canvas.clear(Skia.Color(color));
  return target;
}

/**
 * Sends the recorded draws to the GPU, before a source reuses a texture that they
 * read. A flush covers the whole GPU context, and also rebuilds the mipmaps of
 * the flushed surface where it has any, so it goes through a one-pixel surface.
 */
export function submitDraws(context: RenderContext): void {
  'worklet';
  if (context.hasUnsubmittedDraws) {
    const size = { width: 1, height: 1 };
    beginTarget(context, 'submit', size, 'black').surface.flush();
    context.hasUnsubmittedDraws = false;
  }
}

/** Releases the surfaces and feedback images that were last used before `timeMs`. */
export function releaseResourcesBefore(
  context: RenderContext,
  timeMs: number,
): void {
  'worklet';
  context.targets.forEach((target, key) => {
    if (target.lastUsedMs < timeMs) {
      target.surface.dispose();
      context.targets.delete(key);
    }
  });
  context.feedback.forEach((entry, effectId) => {
    if (entry.timeMs < timeMs) {
      entry.image.dispose();
      context.feedback.delete(effectId);
    }
  });
}

export function releaseIdleResources(context: RenderContext): void {
  'worklet';
  releaseResourcesBefore(context, context.timeMs - IDLE_TIMEOUT_MS);
}

export function disposeRenderContext(context: RenderContext): void {
  'worklet';
  releaseTemporaries(context);
  releaseResourcesBefore(context, Infinity);
  context.programs.forEach(program => program.dispose());
  context.programs.clear();
}
