import type { AttachedDisplay } from '@/modules/beamdeck-native/src/specs/ExternalDisplay.nitro';
import { RESOLUTION_SIZES } from '@/src/libs/output-format/output-format';
import type { Size } from '@/src/types/common.type';
import type { Display } from '@/src/types/output.type';

const UHD_SIZE = RESOLUTION_SIZES['4k'];

function countPixels(size: Size): number {
  return size.width * size.height;
}

/** Televisions list 4096×2160 above their panel's 3840×2160 and would rescale it, so UHD wins. */
function selectMode(modes: Size[]): Size {
  return (
    modes.find(
      mode => mode.width === UHD_SIZE.width && mode.height === UHD_SIZE.height,
    ) ??
    modes.reduce((largest, mode) =>
      countPixels(mode) > countPixels(largest) ? mode : largest,
    )
  );
}

export function describeDisplay(display: AttachedDisplay): Display {
  const nativeSize = selectMode(display.modes);
  return {
    systemId: display.systemId,
    productId: display.productId ?? null,
    name: display.name ?? null,
    connection: display.connection,
    nativeSize,
    supports4k:
      nativeSize.width >= UHD_SIZE.width &&
      nativeSize.height >= UHD_SIZE.height,
  };
}
