import { z } from 'zod';
import { create } from 'zustand';
import { createLetterboxMapping } from '@/src/libs/mapping/letterbox';
import { identifyDisplays } from '@/src/libs/mapping/output-id';
import { definePersistence } from '@/src/libs/storage/persistence';
import { mappingSchema } from '@/src/schema/mapping.schema';
import type {
  CornerIndex,
  MappingQuad,
  WarpView,
} from '@/src/types/mapping.type';
import type { Display, IdentifiedDisplay } from '@/src/types/output.type';

interface OutputState {
  displays: IdentifiedDisplay[];
  /** The display that shows the mix. Null only when none is connected. */
  activeDisplay: IdentifiedDisplay | null;
  /** The output that the performer last chose. It takes the mix whenever it is connected. */
  preferredOutputId: string | null;
  /** Keyed by `outputId`. Every connected display has one. */
  mappings: Record<string, MappingQuad>;
  /** Published by the external output root. */
  externalView: WarpView | null;
  isGridShown: boolean;
  activeCornerIndex: CornerIndex;
}

export const useOutputStore = create<OutputState>(() => ({
  displays: [],
  activeDisplay: null,
  preferredOutputId: null,
  mappings: {},
  externalView: null,
  isGridShown: false,
  activeCornerIndex: 0,
}));

export function selectActiveMapping(state: OutputState): MappingQuad | null {
  return state.activeDisplay && state.mappings[state.activeDisplay.outputId];
}

export function selectSupports4k(state: OutputState): boolean {
  return state.activeDisplay?.supports4k ?? false;
}

export function setDisplays(connectedDisplays: Display[]): void {
  useOutputStore.setState(state => {
    const displays = identifyDisplays(connectedDisplays, state.displays);
    const mappings = { ...state.mappings };
    for (const { outputId, nativeSize } of displays) {
      mappings[outputId] ??= createLetterboxMapping(outputId, nativeSize);
    }
    const activeDisplay =
      displays.find(({ outputId }) => outputId === state.preferredOutputId) ??
      displays.find(
        ({ outputId }) => outputId === state.activeDisplay?.outputId,
      ) ??
      displays[0] ??
      null;
    return { displays, mappings, activeDisplay };
  });
}

export function chooseDisplay(display: IdentifiedDisplay): void {
  useOutputStore.setState({ preferredOutputId: display.outputId });
  setDisplays(useOutputStore.getState().displays);
}

/** Returns a function that withdraws `view`, unless a newer one has replaced it. */
export function publishExternalView(view: WarpView): () => void {
  useOutputStore.setState({ externalView: view });
  return () => {
    if (useOutputStore.getState().externalView === view) {
      useOutputStore.setState({ externalView: null });
    }
  };
}

export function setGridShown(isGridShown: boolean): void {
  useOutputStore.setState({ isGridShown });
}

export function setActiveCorner(activeCornerIndex: CornerIndex): void {
  useOutputStore.setState({ activeCornerIndex });
}

export const outputPersistence = definePersistence(useOutputStore, {
  key: 'output',
  serialize: ({ preferredOutputId, mappings }) => ({
    preferredOutputId,
    mappings: Object.values(mappings),
  }),
  restore: reader => ({
    preferredOutputId:
      reader.readValue('preferredOutputId', z.string().nullable()) ?? null,
    mappings: Object.fromEntries(
      reader
        .readList('mappings', mappingSchema)
        .map(mapping => [mapping.outputId, mapping]),
    ),
  }),
});
