import type { Display, IdentifiedDisplay } from '@/src/types/output.type';

function buildOutputId({ productId, name, nativeSize }: Display): string {
  return productId === null
    ? `display:${name ?? ''}:${nativeSize.width}x${nativeSize.height}`
    : `product:${productId}`;
}

/**
 * Gives each display an `outputId` that survives reconnection. Identical
 * displays are numbered, and one that stays connected keeps its number.
 */
export function identifyDisplays(
  displays: Display[],
  previousDisplays: IdentifiedDisplay[],
): IdentifiedDisplay[] {
  const retainedIds = displays.map(
    display =>
      previousDisplays.find(
        previous =>
          previous.systemId === display.systemId &&
          buildOutputId(previous) === buildOutputId(display),
      )?.outputId,
  );
  const usedIds = new Set(retainedIds);

  function allocateOutputId(display: Display): string {
    const baseId = buildOutputId(display);
    let outputId = baseId;
    for (let ordinal = 2; usedIds.has(outputId); ordinal++) {
      outputId = `${baseId}#${ordinal}`;
    }
    usedIds.add(outputId);
    return outputId;
  }

  return displays.map((display, displayIndex) => ({
    ...display,
    outputId: retainedIds[displayIndex] ?? allocateOutputId(display),
  }));
}
