import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

const MIN_COLUMN_COUNT = 3;

interface PreviewGridProps<Item> {
  items: readonly Item[];
  minTileWidth: number;
  /** The space at the left and right of the tiles. `header` ignores it. */
  horizontalPadding?: number;
  header?: ReactElement;
  renderTile: (item: Item) => ReactElement;
}

/** A scrolling grid of live tiles. Each costs GPU time, so only rows near the viewport are mounted. */
export function PreviewGrid<Item extends { type: string }>({
  items,
  minTileWidth,
  horizontalPadding = 0,
  header,
  renderTile,
}: PreviewGridProps<Item>) {
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(width / minTileWidth),
  );
  const rows = Array.from(
    { length: Math.ceil(items.length / columnCount) },
    (_, rowIndex) =>
      items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <FlatList
      data={rows}
      keyExtractor={row => row[0].type}
      initialNumToRender={3}
      windowSize={2}
      ListHeaderComponent={header}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      renderItem={({ item: row }) => (
        <View
          className="-mx-1 flex-row"
          style={{ paddingHorizontal: horizontalPadding }}
        >
          {row.map(item => (
            <View
              key={item.type}
              className="px-1 pb-2"
              style={{ width: `${100 / columnCount}%` }}
            >
              {renderTile(item)}
            </View>
          ))}
        </View>
      )}
    />
  );
}
