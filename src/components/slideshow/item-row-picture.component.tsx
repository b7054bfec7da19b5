import { View } from 'react-native';
import { ItemPicture } from '@/src/components/launcher/item-picture.component';
import type { LauncherItem } from '@/src/types/launcher.type';

export function ItemRowPicture({ item }: { item: LauncherItem }) {
  return (
    <View className="h-9 w-16 overflow-hidden rounded-lg bg-black">
      <ItemPicture item={item} />
    </View>
  );
}
