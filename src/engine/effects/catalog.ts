import type { EffectDefinition } from '@/src/types/effect-definition.type';
import { bandBarsEffect } from './band-bars.effect';
import { bandSplitEffect } from './band-split.effect';
import { bandWarpEffect } from './band-warp.effect';
import { bassZoomEffect } from './bass-zoom.effect';
import { beatGridEffect } from './beat-grid.effect';
import { beatSliceEffect } from './beat-slice.effect';
import { beatZoomEffect } from './beat-zoom.effect';
import { blurEffect } from './blur.effect';
import { brightnessContrastEffect } from './brightness-contrast.effect';
import { chromaKeyEffect } from './chroma-key.effect';
import { colorCycleEffect } from './color-cycle.effect';
import { cropEffect } from './crop.effect';
import { dilateEffect } from './dilate.effect';
import { duotoneEffect } from './duotone.effect';
import { edgeGlowEffect } from './edge-glow.effect';
import { glitchEffect } from './glitch.effect';
import { halftoneEffect } from './halftone.effect';
import { hueRotateEffect } from './hue-rotate.effect';
import { hueStepEffect } from './hue-step.effect';
import { invertEffect } from './invert.effect';
import { kaleidoscopeEffect } from './kaleidoscope.effect';
import { ledWallEffect } from './led-wall.effect';
import { lensEffect } from './lens.effect';
import { levelGlowEffect } from './level-glow.effect';
import { liquidEffect } from './liquid.effect';
import { lumaKeyEffect } from './luma-key.effect';
import { mirrorEffect } from './mirror.effect';
import { monoEffect } from './mono.effect';
import { noirEffect } from './noir.effect';
import { pixelateEffect } from './pixelate.effect';
import { polarEffect } from './polar.effect';
import { posterizeEffect } from './posterize.effect';
import { rgbSplitEffect } from './rgb-split.effect';
import { rippleEffect } from './ripple.effect';
import { saturationEffect } from './saturation.effect';
import { scanlinesEffect } from './scanlines.effect';
import { sepiaEffect } from './sepia.effect';
import { shakeEffect } from './shake.effect';
import { sharpenEffect } from './sharpen.effect';
import { shockwaveEffect } from './shockwave.effect';
import { spiralEffect } from './spiral.effect';
import { strobeEffect } from './strobe.effect';
import { stutterEffect } from './stutter.effect';
import { tileEffect } from './tile.effect';
import { trailsEffect } from './trails.effect';
import { tunnelEffect } from './tunnel.effect';
import { twirlEffect } from './twirl.effect';
import { vignetteEffect } from './vignette.effect';
import { zoomBlurEffect } from './zoom-blur.effect';
import { zoomFeedbackEffect } from './zoom-feedback.effect';

/** In display order. */
export const EFFECT_DEFINITIONS: EffectDefinition[] = [
  kaleidoscopeEffect,
  mirrorEffect,
  tileEffect,
  pixelateEffect,
  rgbSplitEffect,
  twirlEffect,
  rippleEffect,
  liquidEffect,
  lensEffect,
  tunnelEffect,
  polarEffect,
  spiralEffect,
  trailsEffect,
  zoomFeedbackEffect,
  zoomBlurEffect,
  lumaKeyEffect,
  chromaKeyEffect,
  halftoneEffect,
  ledWallEffect,
  glitchEffect,
  scanlinesEffect,
  edgeGlowEffect,
  colorCycleEffect,
  duotoneEffect,
  cropEffect,
  bassZoomEffect,
  shakeEffect,
  levelGlowEffect,
  bandSplitEffect,
  bandWarpEffect,
  bandBarsEffect,
  strobeEffect,
  beatZoomEffect,
  hueStepEffect,
  beatSliceEffect,
  stutterEffect,
  beatGridEffect,
  shockwaveEffect,
  blurEffect,
  dilateEffect,
  sharpenEffect,
  invertEffect,
  monoEffect,
  sepiaEffect,
  noirEffect,
  brightnessContrastEffect,
  saturationEffect,
  hueRotateEffect,
  posterizeEffect,
  vignetteEffect,
];

/** Undefined for a stored type that this version does not have. */
export function findEffectDefinition(
  type: string,
): EffectDefinition | undefined {
  return EFFECT_DEFINITIONS.find(definition => definition.type === type);
}
