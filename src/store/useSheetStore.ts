import { create } from 'zustand';
import type { SheetDock } from '@/src/libs/layout/sheet-layout';
import type { Unsubscribe } from '@/src/types/common.type';

interface SheetState {
  /** Bottom to top. */
  openSheetIds: string[];
  /** Set while the Performance page is in front, so that sheets leave the master preview visible. */
  dock: SheetDock | null;
}

export const useSheetStore = create<SheetState>(() => ({
  openSheetIds: [],
  dock: null,
}));

export function registerSheet(sheetId: string): Unsubscribe {
  useSheetStore.setState(({ openSheetIds }) => ({
    openSheetIds: [...openSheetIds, sheetId],
  }));
  return () =>
    useSheetStore.setState(({ openSheetIds }) => ({
      openSheetIds: openSheetIds.filter(id => id !== sheetId),
    }));
}

export function setSheetDock(dock: SheetDock | null): void {
  useSheetStore.setState({ dock });
}
