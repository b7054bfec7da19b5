import { t } from 'i18next';
import { produce } from 'immer';
import { moveElement } from '@/src/libs/array/move-element';
import { createId } from '@/src/libs/identifier/create-id';
import type { Slideshow } from '@/src/types/slideshow.type';
import { followItemOrder, stopSlideshow } from './slideshow-run.actions';
import { showNotice } from './useNoticeStore';
import { findSlideshow, useSlideshowStore } from './useSlideshowStore';

function editSlideshows(recipe: (draft: Slideshow[]) => unknown): void {
  useSlideshowStore.setState(({ slideshows }) => ({
    slideshows: produce(slideshows, draft => {
      recipe(draft);
    }),
  }));
}

export function createSlideshow(): string {
  const id = createId();
  editSlideshows(draft =>
    draft.push({
      id,
      name: t('slideshow:defaultName', { number: draft.length + 1 }),
      itemIds: [],
      dwell: 8,
      dwellUnit: 'sec',
      transition: 'fade',
      transitionSec: 1,
    }),
  );
  return id;
}

/** A running slideshow follows the change from its next item on. */
export function updateSlideshow(
  slideshowId: string,
  patch: Partial<Slideshow>,
): void {
  const state = useSlideshowStore.getState();
  const previous = findSlideshow(state, slideshowId);
  useSlideshowStore.setState({
    slideshows: state.slideshows.map(slideshow =>
      slideshow === previous ? { ...slideshow, ...patch } : slideshow,
    ),
  });
  if (previous && patch.itemIds && state.run?.slideshowId === slideshowId) {
    followItemOrder(state.run, previous.itemIds, patch.itemIds);
  }
}

export function moveSlideshow(fromIndex: number, toIndex: number): void {
  editSlideshows(draft => moveElement(draft, fromIndex, toIndex));
}

function restoreSlideshow(slideshow: Slideshow, slideshowIndex: number): void {
  if (!findSlideshow(useSlideshowStore.getState(), slideshow.id)) {
    editSlideshows(draft => draft.splice(slideshowIndex, 0, slideshow));
  }
}

/** Shows a notice that offers to undo the deletion. */
export function deleteSlideshow(slideshow: Slideshow): void {
  const { slideshows, run } = useSlideshowStore.getState();
  const slideshowIndex = slideshows.findIndex(({ id }) => id === slideshow.id);
  if (slideshowIndex < 0) {
    return;
  }
  if (run?.slideshowId === slideshow.id) {
    stopSlideshow();
  }
  editSlideshows(draft => draft.splice(slideshowIndex, 1));
  showNotice({
    tone: 'info',
    message: t('launcher:deleted', { name: slideshow.name }),
    action: {
      label: t('common:undo'),
      onPress: () => restoreSlideshow(slideshow, slideshowIndex),
    },
  });
}
