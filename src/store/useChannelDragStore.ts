import { create } from 'zustand';
import type { Point, Size } from '@/src/types/common.type';

type Frame = Point & Size;

interface ChannelDragState {
  /** The lifted channel preview. */
  draggedChannelId: string | null;
  /** In window coordinates, measured at each lift. */
  launcherTabFrame: Frame | null;
  /** Like `launcherTabFrame`. Null on a phone, which has no Launcher strip. */
  launcherStripFrame: Frame | null;
  isOverLauncher: boolean;
  /** A new object for each drop on the Launcher tab or strip. */
  lastLauncherDrop: { channelId: string } | null;
}

export const useChannelDragStore = create<ChannelDragState>(() => ({
  draggedChannelId: null,
  launcherTabFrame: null,
  launcherStripFrame: null,
  isOverLauncher: false,
  lastLauncherDrop: null,
}));

export function setLauncherTabFrame(launcherTabFrame: Frame): void {
  useChannelDragStore.setState({ launcherTabFrame });
}

export function setLauncherStripFrame(launcherStripFrame: Frame | null): void {
  useChannelDragStore.setState({ launcherStripFrame });
}

function containsPoint(frame: Frame | null, { x, y }: Point): boolean {
  return (
    frame !== null &&
    x >= frame.x &&
    x <= frame.x + frame.width &&
    y >= frame.y &&
    y <= frame.y + frame.height
  );
}

export function startChannelDrag(channelId: string): void {
  useChannelDragStore.setState({
    draggedChannelId: channelId,
    isOverLauncher: false,
  });
}

/** `point` is the finger's position in window coordinates. */
export function moveChannelDrag(point: Point): void {
  const state = useChannelDragStore.getState();
  // The tab also takes a drop in the safe area below it.
  const tabFrame = state.launcherTabFrame && {
    ...state.launcherTabFrame,
    height: Infinity,
  };
  const isOverLauncher =
    state.draggedChannelId !== null &&
    (containsPoint(tabFrame, point) ||
      containsPoint(state.launcherStripFrame, point));
  if (isOverLauncher !== state.isOverLauncher) {
    useChannelDragStore.setState({ isOverLauncher });
  }
}

/** Returns whether the preview was dropped on the Launcher tab or strip. */
export function endChannelDrag(): boolean {
  const { draggedChannelId, isOverLauncher, lastLauncherDrop } =
    useChannelDragStore.getState();
  const isLauncherDrop = draggedChannelId !== null && isOverLauncher;
  useChannelDragStore.setState({
    draggedChannelId: null,
    isOverLauncher: false,
    lastLauncherDrop: isLauncherDrop
      ? { channelId: draggedChannelId }
      : lastLauncherDrop,
  });
  return isLauncherDrop;
}
