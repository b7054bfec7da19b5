import { useMemo } from 'react';
import { usePictureView } from '@/src/hooks/usePictureView';
import { useWarpSink } from '@/src/hooks/useWarpSink';
import type { MappingQuad } from '@/src/types/mapping.type';

/** Fills its parent with the live mix, warped as on the display. */
export function WarpPreview({ mapping }: { mapping: MappingQuad }) {
  const { nativeId, size, pictureView } = usePictureView({ isOpaque: false });
  const view = useMemo(() => size && { nativeId, size }, [nativeId, size]);
  const warp = useMemo(() => ({ mapping, grid: null }), [mapping]);
  useWarpSink(view, warp);
  return pictureView;
}
