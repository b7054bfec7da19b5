import type { ReactNode } from 'react';
import { Pressable, Text, View, type PressableProps } from 'react-native';
import { Badge } from './badge.component';
import { MAX_FONT_SCALE } from './text-styles';

interface TileFaceProps {
  caption: string;
  /** Top right. */
  badge?: string;
  /** Top left. */
  leadingBadge?: string;
  isSelected?: boolean;
  /** The picture, in a 16:9 frame. */
  children?: ReactNode;
}

/** The drawing alone, for a parent that handles the gestures. It takes its parent's width. */
export function TileFace({
  caption,
  badge,
  leadingBadge,
  isSelected = false,
  children,
}: TileFaceProps) {
  return (
    <View
      pointerEvents="none"
      className={`overflow-hidden rounded-lg ${isSelected ? 'bg-primary' : 'bg-surface-raised'}`}
    >
      <View className="aspect-video w-full overflow-hidden bg-black">
        <View className="absolute inset-0">{children}</View>
        <View className="absolute inset-x-1 top-1 flex-row justify-between gap-1">
          <View>{leadingBadge ? <Badge label={leadingBadge} /> : null}</View>
          {badge ? <Badge label={badge} /> : null}
        </View>
      </View>
      <View className="h-6 justify-center px-1.5">
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={`text-xs font-semibold ${isSelected ? 'text-background' : 'text-typography'}`}
        >
          {caption}
        </Text>
      </View>
      {isSelected && (
        <View className="absolute inset-0 rounded-lg border-2 border-primary" />
      )}
    </View>
  );
}

interface TileProps
  extends TileFaceProps, Omit<PressableProps, 'children' | 'disabled'> {
  /** Greys the tile. It still takes presses. */
  isDimmed?: boolean;
}

export function Tile({
  caption,
  badge,
  leadingBadge,
  isSelected,
  isDimmed = false,
  children,
  className = '',
  accessibilityLabel = caption,
  ...pressableProps
}: TileProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      className={`active:opacity-70 ${isDimmed ? 'opacity-40' : ''} ${className}`}
      {...pressableProps}
    >
      <TileFace
        caption={caption}
        badge={badge}
        leadingBadge={leadingBadge}
        isSelected={isSelected}
      >
        {children}
      </TileFace>
    </Pressable>
  );
}
