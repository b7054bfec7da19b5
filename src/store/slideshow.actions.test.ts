import '@/src/locales/i18n';
import { createSlideshowOf } from '@/test/support/launcher';
import { getNotice } from '@/test/support/stores';
import { deleteSlideshow } from './slideshow.actions';
import { useSlideshowStore } from './useSlideshowStore';

const slideshows = ['first', 'second'].map(id => createSlideshowOf([], { id }));

beforeEach(() => useSlideshowStore.setState({ slideshows }));

it('keeps the other slideshows when one is deleted twice', () => {
  deleteSlideshow(slideshows[0]);
  deleteSlideshow(slideshows[0]);

  expect(useSlideshowStore.getState().slideshows).toEqual([slideshows[1]]);
});

it('restores a slideshow once when Undo is pressed twice', () => {
  deleteSlideshow(slideshows[0]);

  getNotice()?.action?.onPress();
  getNotice()?.action?.onPress();

  expect(useSlideshowStore.getState().slideshows).toEqual(slideshows);
});
