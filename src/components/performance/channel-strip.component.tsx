import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Animated from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
} from 'react-native-sortables';
import { Icon } from '@/src/components/ui/icon.component';
import { useChannelIds } from '@/src/hooks/useChannelValue';
import { useServices } from '@/src/hooks/useServices';
import { useStripScroll } from '@/src/hooks/useStripScroll';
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

function AddTile({ width }: { width: number }) {
  const { t } = useTranslation('performance');
  return (
    <Pressable
      role="button"
      aria-label={t('addChannel')}
      onPress={() => addChannel()}
      className="items-center justify-center rounded-lg border border-dashed border-typography-muted/50 active:opacity-60"
      style={{ width }}
    >
      <Icon name="plus" color="secondary" />
    </Pressable>
  );
}

interface ChannelStripProps {
  width: number;
  tileSize: Size;
  isLive: boolean;
}

export function ChannelStrip({ width, tileSize, isLive }: ChannelStripProps) {
  const { haptics } = useServices();
  const channelIds = useChannelIds();
  const { scrollRef, revealSelection } = useStripScroll(width, tileSize.width);
  const hasChannels = channelIds.length > 0;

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
      onContentSizeChange={revealSelection}
      style={{ flexGrow: 0, height: tileSize.height }}
      contentContainerStyle={{ gap: TILE_GAP }}
    >
      {hasChannels && (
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
          activeItemShadowOpacity={0}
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
      )}
      <AddTile width={hasChannels ? ADD_TILE_WIDTH : tileSize.width} />
    </Animated.ScrollView>
  );
}
