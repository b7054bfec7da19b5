import { create } from 'zustand';
import { definePersistence } from '@/src/libs/storage/persistence';

export const useSlideshowStore = create(() => ({}));

export const slideshowPersistence = definePersistence(useSlideshowStore, {
  key: 'slideshow',
  serialize: () => ({}),
  restore: () => ({}),
});
export const selectIsSlideshowRunning: (state: object) => boolean = () => false;
