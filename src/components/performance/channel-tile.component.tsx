import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { EngineView } from '@/src/components/engine/engine-view.component';
import { Badge } from '@/src/components/ui/badge.component';
import { Icon } from '@/src/components/ui/icon.component';
import { TileFace } from '@/src/components/ui/tile.component';
import { useChannelMoves } from '@/src/hooks/useChannelMoves';
import { useChannelSource } from '@/src/hooks/useChannelSource';
import { useChannelIndex, useChannelValue } from '@/src/hooks/useChannelValue';
import { useChannelName } from '@/src/hooks/useChannelName';
import { selectChannel } from '@/src/store/channel.actions';
import { useChannelDragStore } from '@/src/store/useChannelDragStore';
import { useChannelStore } from '@/src/store/useChannelStore';
import { SourceStatusOverlay } from './source-status-overlay.component';

const DROP_SCALE = 0.45;

/** Shrinks a lifted preview over the Launcher tab, so that it does not hide its target. */
function DropScale({
  channelId,
  children,
}: PropsWithChildren<{ channelId: string }>) {
  const isOverTarget = useChannelDragStore(
    state => state.isOverLauncher && state.draggedChannelId === channelId,
  );
  const style = useAnimatedStyle(() => ({
    transform: [
      { scale: withTiming(isOverTarget ? DROP_SCALE : 1, { duration: 120 }) },
    ],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

interface ChannelTileProps {
  channelId: string;
  width: number;
  /** False while the page is hidden, so the engine draws no thumbnail. */
  isLive: boolean;
}

export const ChannelTile = memo(function ChannelTile({
  channelId,
  width,
  isLive,
}: ChannelTileProps) {
  const { t } = useTranslation('performance');
  const number = useChannelIndex(channelId) + 1;
  const name = useChannelName(channelId);
  const moves = useChannelMoves(channelId);
  const { sourceType, status } = useChannelSource(channelId);
  const blendMode = useChannelValue(channelId, ({ layer }) => layer.blendMode);
  const isMuted = useChannelValue(channelId, channel => channel.muted);
  const isPaused = useChannelValue(channelId, channel => channel.isPaused);
  const hasEffects = useChannelValue(
    channelId,
    ({ layer }) => layer.effects.length > 0,
  );
  const isSelected = useChannelStore(
    state => state.selectedChannelId === channelId,
  );
  const hasSource = sourceType !== 'none';
  const isEmpty = !hasSource && !hasEffects;
  const hasPicture =
    !hasSource || status.state === 'ready' || status.state === 'loading';
  const blendName =
    blendMode && blendMode !== 'normal' ? t(`blend.${blendMode}`) : undefined;
  const accessibilityLabel = [
    t('channelLabel', { number, name }),
    blendName,
    isMuted && t('channel.muted'),
    isPaused && t('channel.paused'),
    hasSource && status.state !== 'ready' && t(`status.${status.state}`),
  ]
    .filter(Boolean)
    .join(', ');

  function handleAccessibilityAction(event: AccessibilityActionEvent) {
    const { actionName } = event.nativeEvent;
    if (actionName === 'activate') {
      selectChannel(channelId);
    }
    moves.find(move => move.name === actionName)?.applyMove();
  }

  return (
    <Sortable.Touchable
      testID={`channel-tile-${number}`}
      accessible
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      accessibilityActions={[
        { name: 'activate' },
        ...moves.map(move => ({ name: move.name, label: move.label })),
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      onTap={() => selectChannel(channelId)}
      style={{ width }}
    >
      <DropScale channelId={channelId}>
        <TileFace
          caption={name}
          leadingBadge={String(number)}
          badge={hasPicture ? blendName : undefined}
          isSelected={isSelected}
        >
          {isLive && !isEmpty && (
            <EngineView
              target={{ kind: 'channel', channelId }}
              className="flex-1"
            />
          )}
          {isEmpty && (
            <View className="absolute inset-0 items-center justify-center bg-surface">
              <Icon name="image-plus-outline" color="typography-muted" />
            </View>
          )}
          {isMuted && <View className="absolute inset-0 bg-black/40" />}
          {hasSource && <SourceStatusOverlay status={status} />}
          {hasPicture && (
            <View className="absolute bottom-1 left-1 flex-row gap-1">
              {isMuted && (
                <Badge
                  icon="eye-off"
                  iconColor="warning"
                  label={t('channel.muted')}
                />
              )}
              {isPaused && <Badge icon="pause" />}
            </View>
          )}
        </TileFace>
      </DropScale>
    </Sortable.Touchable>
  );
});
