import { create } from 'zustand';

export interface Notice {
  tone: 'info' | 'success' | 'warning' | 'error';
  /** Translated text. */
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Holds the latest notice. The notice provider shows each new one as a toast. */
export const useNoticeStore = create<{ notice: Notice | null }>(() => ({
  notice: null,
}));

export function showNotice(notice: Notice): void {
  useNoticeStore.setState({ notice });
}
