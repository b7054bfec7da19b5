import type { FC } from 'react';
import type { Asset } from '@/src/types/asset.type';

export const SaveToLauncherRow: FC<{
  item:
    | { kind: 'channel'; channelId: string }
    | { kind: 'asset'; getAsset: () => Asset };
  onSaved: () => void;
}> = () => null;
