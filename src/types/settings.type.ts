export const RESOLUTIONS = ['720p', '1080p', '4k'] as const;
export const FRAME_RATES = [24, 30, 60] as const;

export type Resolution = (typeof RESOLUTIONS)[number];
export type FrameRate = (typeof FRAME_RATES)[number];

export interface OutputFormat {
  resolution: Resolution;
  fps: FrameRate;
}
