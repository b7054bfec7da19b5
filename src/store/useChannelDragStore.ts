import { create } from 'zustand';

interface ChannelDragState {
  /** The lifted channel preview. */
  draggedChannelId: string | null;
  isOverLauncherTab: boolean;
  /** A new object for each drop on the Launcher tab. */
  lastLauncherDrop: { channelId: string } | null;
}

export const useChannelDragStore = create<ChannelDragState>(() => ({
  draggedChannelId: null,
  isOverLauncherTab: false,
  lastLauncherDrop: null,
}));
