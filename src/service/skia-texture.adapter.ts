/** The only file that uses Skia's unstable texture calls, which Skia 3 removes. */
import { Platform } from 'react-native';
import { Skia, type SkImage, type SkSurface } from 'react-native-skia';
import type { DecodedFrame } from '@/modules/beamdeck-native/src/specs/DecodedFrame';
import type { Size } from '@/src/types/common.type';

const USES_METAL = Platform.OS === 'ios';
const GL_TEXTURE_2D = 0x0de1;
const GL_RGBA8 = 0x8058;

interface NativeTexture {
  mtlTexture: bigint;
  glID: number;
}

export function createGpuSurface({ width, height }: Size): SkSurface {
  'worklet';
  const surface = Skia.Surface.MakeOffscreen(width, height);
  if (!surface) {
    throw new Error(`Cannot create a ${width}x${height} GPU surface`);
  }
  return surface;
}

/** Makes Skia's EGL context current, so that Kotlin can share textures with it. */
export function activateGpuContext(): void {
  'worklet';
  createGpuSurface({ width: 1, height: 1 }).dispose();
}

/** Wraps `frame` without a copy. */
export function importFrame({ handle, width, height }: DecodedFrame): SkImage {
  'worklet';
  if (USES_METAL) {
    return Skia.Image.MakeImageFromNativeBuffer(handle);
  }
  const texture = {
    glID: Number(handle),
    glTarget: GL_TEXTURE_2D,
    glFormat: GL_RGBA8,
    glProtected: 0,
  };
  return Skia.Image.MakeImageFromNativeTextureUnstable(texture, width, height);
}

/** Waits for the GPU, because another queue or context reads the returned texture. */
export function exportTexture(surface: SkSurface): bigint {
  'worklet';
  // This call also makes Skia's EGL context current, which `flush` needs.
  const texture = surface.getNativeTextureUnstable() as NativeTexture;
  surface.flush(true);
  return USES_METAL ? texture.mtlTexture : BigInt(texture.glID);
}
