import type { FC } from 'react';
import type { PlayableConfigs } from '@/src/types/playable.type';

export const NetworkInputForm: FC<{
  config?: PlayableConfigs['network'];
  onSubmit: (config: PlayableConfigs['network']) => void;
}> = () => null;
