import { createLayer } from '@/src/libs/channel/layer';
import { createPresetRecord, createSlideshowOf } from '@/test/support/launcher';
import { getChannels, resetShowStores } from '@/test/support/stores';
import { addChannel } from './channel.actions';
import { commitCue } from './load.actions';
import { startSlideshow } from './slideshow-run.actions';
import { undoLastEdit } from './undo.actions';
import { useChannelStore } from './useChannelStore';
import { useLauncherStore } from './useLauncherStore';
import { useSlideshowStore } from './useSlideshowStore';

const preset = createPresetRecord('Preset', 0, createLayer());
const slideshow = createSlideshowOf([preset]);

beforeEach(() => {
  resetShowStores();
  useLauncherStore.setState({ records: { [preset.id]: preset } });
  useSlideshowStore.setState({ slideshows: [slideshow] });
  addChannel({ ...createLayer(), blendMode: 'screen' });
  startSlideshow(slideshow, 0);
});

it('restores the layer from before the slideshow on undo', () => {
  const { channelId, cuedLoadId } = useSlideshowStore.getState().run!;
  commitCue(channelId, cuedLoadId, false);

  undoLastEdit();

  expect(getChannels()[0].layer.blendMode).toBe('screen');
});

it('cancels the preloaded item on undo', () => {
  undoLastEdit();

  expect(useChannelStore.getState().cues).toEqual({});
});
