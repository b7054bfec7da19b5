import { create } from 'zustand';
import type { Point, Size } from '@/src/types/common.type';

interface ChannelDragState {
  /** The lifted channel preview. */
  draggedChannelId: string | null;
  /** In window coordinates, measured at each lift. */
  launcherTabFrame: (Point & Size) | null;
  isOverLauncherTab: boolean;
  /** A new object for each drop on the Launcher tab. */
  lastLauncherDrop: { channelId: string } | null;
}

export const useChannelDragStore = create<ChannelDragState>(() => ({
  draggedChannelId: null,
  launcherTabFrame: null,
  isOverLauncherTab: false,
  lastLauncherDrop: null,
}));

export function setLauncherTabFrame(launcherTabFrame: Point & Size): void {
  useChannelDragStore.setState({ launcherTabFrame });
}

export function startChannelDrag(channelId: string): void {
  useChannelDragStore.setState({
    draggedChannelId: channelId,
    isOverLauncherTab: false,
  });
}

/** `point` is the finger's position in window coordinates. */
export function moveChannelDrag(point: Point): void {
  const state = useChannelDragStore.getState();
  const frame = state.launcherTabFrame;
  const isOverLauncherTab =
    state.draggedChannelId !== null &&
    frame !== null &&
    point.x >= frame.x &&
    point.x <= frame.x + frame.width &&
    point.y >= frame.y;
  if (isOverLauncherTab !== state.isOverLauncherTab) {
    useChannelDragStore.setState({ isOverLauncherTab });
  }
}

/** Returns whether the preview was dropped on the Launcher tab. */
export function endChannelDrag(): boolean {
  const { draggedChannelId, isOverLauncherTab, lastLauncherDrop } =
    useChannelDragStore.getState();
  const isLauncherDrop = draggedChannelId !== null && isOverLauncherTab;
  useChannelDragStore.setState({
    draggedChannelId: null,
    isOverLauncherTab: false,
    lastLauncherDrop: isLauncherDrop
      ? { channelId: draggedChannelId }
      : lastLauncherDrop,
  });
  return isLauncherDrop;
}
