import type { Size } from '@/src/types/common.type';
import type {
  CreateFrameSource,
  PlaybackState,
  SourceFrame,
} from '@/src/types/frame.type';
import type { DrawContext } from '../plan/channel-draws';
import { disableLayer, runGuarded, sendMessage } from './loop-messages';
import type { Loop, SourceAvailability, SourceSlot } from './loop.type';

/** Creates the slot of `loadId` if there is none, and enables its layer. */
export function openSourceSlot(loop: Loop, loadId: string): void {
  'worklet';
  loop.disabledLoadIds.delete(loadId);
  if (!loop.sources.has(loadId)) {
    loop.sources.set(loadId, {
      source: null,
      retiredSource: null,
      frame: null,
      frameVersion: 0,
      hasSourceDelivered: false,
      availability: 'active',
    });
  }
}

/** Stops reading the slot's source. Its last frame stays until another source delivers one. */
export function retireFrameSource(loop: Loop, loadId: string): void {
  'worklet';
  const slot = loop.sources.get(loadId);
  if (!slot) {
    return;
  }
  const { source, hasSourceDelivered } = slot;
  slot.source = null;
  slot.hasSourceDelivered = false;
  if (hasSourceDelivered) {
    slot.retiredSource = source;
  } else {
    runGuarded(loop, () => source?.dispose());
  }
}

export function setFrameSource(
  loop: Loop,
  loadId: string,
  createFrameSource: CreateFrameSource,
): void {
  'worklet';
  retireFrameSource(loop, loadId);
  const slot = loop.sources.get(loadId);
  try {
    if (slot) {
      slot.source = createFrameSource();
    }
  } catch (error) {
    disableLayer(loop, loadId, error);
  }
}

export function setSourceAvailability(
  loop: Loop,
  loadId: string,
  availability: SourceAvailability,
): void {
  'worklet';
  const slot = loop.sources.get(loadId);
  if (slot) {
    slot.availability = availability;
  }
}

export function closeSourceSlot(loop: Loop, loadId: string): void {
  'worklet';
  const slot = loop.sources.get(loadId);
  loop.sources.delete(loadId);
  loop.disabledLoadIds.delete(loadId);
  runGuarded(loop, () => slot?.source?.dispose());
  runGuarded(loop, () => slot?.retiredSource?.dispose());
}

/** Asks the JavaScript runtime to close the sources that are neither in the scene nor still shown. */
export function reportUnusedSources(loop: Loop): void {
  'worklet';
  const usedLoadIds = new Set<string | undefined>();
  loop.scene?.channels.forEach(({ id, layer }) => {
    const playhead = loop.evaluation.playheads.get(id);
    usedLoadIds
      .add(layer.loadId)
      .add(loop.scene?.cues[id]?.layer.loadId)
      .add(playhead?.shown.layer.loadId)
      .add(playhead?.transition?.outgoing.layer.loadId);
  });
  loop.sources.forEach((_slot, loadId) => {
    if (!usedLoadIds.has(loadId)) {
      sendMessage(loop, { kind: 'sourceUnused', loadId });
    }
  });
}

export function listLoadedSourceIds(loop: Loop): Set<string> {
  'worklet';
  const loadIds = new Set(loop.disabledLoadIds);
  loop.sources.forEach((slot, loadId) => {
    if (slot.frame || slot.availability !== 'active') {
      loadIds.add(loadId);
    }
  });
  return loadIds;
}

function acquireSlotFrame(
  loop: Loop,
  loadId: string,
  slot: SourceSlot,
  playback: PlaybackState,
  compositeSize: Size,
): void {
  'worklet';
  const { timeMs } = loop.time;
  const frame = slot.source?.acquireFrame({ timeMs, compositeSize, playback });
  if (!frame) {
    return;
  }
  slot.frame = frame;
  slot.frameVersion = ++loop.frameVersion;
  if (!slot.hasSourceDelivered) {
    const { retiredSource } = slot;
    slot.hasSourceDelivered = true;
    slot.retiredSource = null;
    retiredSource?.dispose();
    sendMessage(loop, { kind: 'firstFrame', loadId });
  }
}

/** Advances every source in `playbacks` and returns the frames that may be drawn. */
export function acquireFrames(
  loop: Loop,
  playbacks: Map<string, PlaybackState>,
  compositeSize: Size,
): DrawContext['frames'] {
  'worklet';
  const frames = new Map<string, { frame: SourceFrame; version: number }>();
  playbacks.forEach((playback, loadId) => {
    const slot = loop.sources.get(loadId);
    if (!slot || loop.disabledLoadIds.has(loadId)) {
      return;
    }
    try {
      acquireSlotFrame(loop, loadId, slot, playback, compositeSize);
    } catch (error) {
      slot.frame = null;
      disableLayer(loop, loadId, error);
    }
    if (slot.frame && slot.availability !== 'unavailable') {
      frames.set(loadId, { frame: slot.frame, version: slot.frameVersion });
    }
  });
  return frames;
}
