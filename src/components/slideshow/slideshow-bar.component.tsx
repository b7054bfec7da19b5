import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { IconButton } from '@/src/components/ui/icon-button.component';
import { Icon } from '@/src/components/ui/icon.component';
import { useServices } from '@/src/hooks/useServices';
import { findItem } from '@/src/libs/launcher/launcher-records';
import {
  skipToNextItem,
  stopSlideshow,
} from '@/src/store/slideshow-run.actions';
import { useLauncherStore } from '@/src/store/useLauncherStore';
import {
  findSlideshow,
  useSlideshowStore,
} from '@/src/store/useSlideshowStore';

export function SlideshowBar() {
  const { t } = useTranslation('slideshow');
  const { clock } = useServices();
  const run = useSlideshowStore(state => state.run);
  const slideshow = useSlideshowStore(state =>
    findSlideshow(state, state.run?.slideshowId),
  );
  const nextName = useLauncherStore(
    ({ records }) =>
      run &&
      slideshow &&
      findItem(records, slideshow.itemIds[run.cuedIndex])?.name,
  );
  if (!run || !slideshow) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-2.5 bg-primary/15 pl-4 pr-1">
      <Icon name="play-box-multiple" size={20} color="secondary" />
      <View accessible className="flex-1 py-1">
        <Text
          numberOfLines={1}
          className="text-sm font-semibold text-typography"
        >
          {slideshow.name}
        </Text>
        <Text numberOfLines={1} className="text-xs text-typography-muted">
          {run.currentIndex === null
            ? t('starting')
            : t('position', {
                number: run.currentIndex + 1,
                total: slideshow.itemIds.length,
                name: nextName ?? '',
              })}
        </Text>
      </View>
      <View className="flex-row">
        <IconButton
          icon="skip-next"
          color="typography"
          label={t('next')}
          onPress={() => skipToNextItem(clock.getTimeMs())}
        />
        <IconButton
          icon="stop"
          color="typography"
          label={t('stop')}
          onPress={stopSlideshow}
        />
      </View>
    </View>
  );
}
