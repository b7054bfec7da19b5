import { create } from 'zustand';
import { definePersistence } from '@/src/libs/storage/persistence';
import { slideshowSchema } from '@/src/schema/slideshow.schema';
import type { Slideshow, SlideshowRun } from '@/src/types/slideshow.type';

interface SlideshowState {
  slideshows: Slideshow[];
  run: SlideshowRun | null;
}

export const useSlideshowStore = create<SlideshowState>(() => ({
  slideshows: [],
  run: null,
}));

export function selectIsSlideshowRunning(state: SlideshowState): boolean {
  return state.run !== null;
}

export function findSlideshow(
  state: SlideshowState,
  slideshowId: string | undefined,
): Slideshow | undefined {
  return state.slideshows.find(({ id }) => id === slideshowId);
}

export const slideshowPersistence = definePersistence(useSlideshowStore, {
  key: 'slideshows',
  serialize: ({ slideshows }) => ({ slideshows }),
  restore: reader => ({
    slideshows: reader.readList('slideshows', slideshowSchema),
  }),
});
