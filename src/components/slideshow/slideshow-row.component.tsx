import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/src/components/ui/list-row.component';
import { RoundButton } from '@/src/components/ui/round-button.component';
import { useServices } from '@/src/hooks/useServices';
import { useSlideshowItems } from '@/src/hooks/useLauncherItems';
import {
  startSlideshow,
  stopSlideshow,
} from '@/src/store/slideshow-run.actions';
import { useSlideshowStore } from '@/src/store/useSlideshowStore';
import type { Slideshow } from '@/src/types/slideshow.type';
import { DragHandle } from '@/src/components/ui/drag-handle.component';

interface SlideshowRowProps {
  slideshow: Slideshow;
  onEdit: () => void;
  onMove: (offset: 1 | -1) => void;
}

export function SlideshowRow({ slideshow, onEdit, onMove }: SlideshowRowProps) {
  const { t } = useTranslation(['slideshow', 'launcher']);
  const navigation = useNavigation();
  const { clock } = useServices();
  const items = useSlideshowItems(slideshow);
  const isRunning = useSlideshowStore(
    state => state.run?.slideshowId === slideshow.id,
  );

  function playSlideshow() {
    if (startSlideshow(slideshow, clock.getTimeMs())) {
      navigation.navigate('Performance');
    }
  }

  return (
    <View className="flex-row items-center border-t border-surface-raised bg-surface py-1 pr-4">
      <DragHandle name={slideshow.name} onMove={onMove} />
      <View className="flex-1">
        <ListRow
          isInset={false}
          title={slideshow.name}
          subtitle={t('summary', {
            items: t('launcher:itemCount', { count: items.length }),
            dwell: t(`dwellValue.${slideshow.dwellUnit}`, {
              count: slideshow.dwell,
            }),
            transition: t(`transition.${slideshow.transition}`),
          })}
          onPress={onEdit}
          right={
            isRunning ? (
              <RoundButton
                icon="stop"
                tone="error"
                label={t('stop')}
                onPress={stopSlideshow}
              />
            ) : (
              <RoundButton
                icon="play"
                tone="primary"
                label={t('play', { name: slideshow.name })}
                onPress={playSlideshow}
              />
            )
          }
        />
      </View>
    </View>
  );
}
