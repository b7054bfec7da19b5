import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
} from 'react-native-sortables';
import { Icon } from '@/src/components/ui/icon.component';
import { useChannelIds } from '@/src/hooks/useChannelValue';
import { useServices } from '@/src/hooks/useServices';
import { useStripSortStrategy } from '@/src/hooks/useStripSortStrategy';
import { ADD_TILE_WIDTH, TILE_GAP } from '@/src/libs/layout/performance-layout';
import { addChannel, moveChannel } from '@/src/store/channel.actions';
import {
  endChannelDrag,
  moveChannelDrag,
  startChannelDrag,
} from '@/src/store/useChannelDragStore';
import type { Size } from '@/src/types/common.type';
import { ChannelTile } from './channel-tile.component';

const LIFT_DELAY_MS = 300;

interface ChannelStripProps {
  tileSize: Size;
  isLive: boolean;
}

function SortableChannels({
  channelIds,
  tileSize,
  isLive,
}: ChannelStripProps & { channelIds: string[] }) {
  const { haptics } = useServices();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  const renderTile = useCallback(
    ({ item }: { item: string }) => (
      <ChannelTile channelId={item} width={tileSize.width} isLive={isLive} />
    ),
    [isLive, tileSize.width],
  );

  function handleDragEnd({ key, toIndex }: SortableGridDragEndParams<string>) {
    haptics.playFeedback('drop');
    const isLauncherDrop = endChannelDrag();
    if (!isLauncherDrop) {
      moveChannel(key, toIndex);
    }
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 1 }}
    >
      <Sortable.Grid
        data={channelIds}
        renderItem={renderTile}
        rows={1}
        rowHeight={tileSize.height}
        columnGap={TILE_GAP}
        strategy={useStripSortStrategy}
        scrollableRef={scrollRef}
        autoScrollDirection="horizontal"
        autoScrollActivationOffset={24}
        dragActivationDelay={LIFT_DELAY_MS}
        dragActivationFailOffset={10}
        inactiveItemOpacity={0.7}
        reorderTriggerOrigin="touch"
        onDragStart={({ key }) => {
          haptics.playFeedback('lift');
          startChannelDrag(key);
        }}
        onDragMove={({ touchData }) =>
          moveChannelDrag({ x: touchData.absoluteX, y: touchData.absoluteY })
        }
        onDragEnd={handleDragEnd}
      />
    </Animated.ScrollView>
  );
}

export function ChannelStrip({ tileSize, isLive }: ChannelStripProps) {
  const { t } = useTranslation('performance');
  const channelIds = useChannelIds();
  const isEmpty = channelIds.length === 0;
  return (
    <View
      className="flex-row"
      style={{ height: tileSize.height, gap: TILE_GAP }}
    >
      {!isEmpty && (
        <SortableChannels
          channelIds={channelIds}
          tileSize={tileSize}
          isLive={isLive}
        />
      )}
      <Pressable
        role="button"
        aria-label={t('addChannel')}
        onPress={() => addChannel()}
        className="items-center justify-center rounded-lg border border-dashed border-typography-muted/50 active:opacity-60"
        style={{ width: isEmpty ? tileSize.width : ADD_TILE_WIDTH }}
      >
        <Icon name="plus" color="secondary" />
      </Pressable>
    </View>
  );
}
