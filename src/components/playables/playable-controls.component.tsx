import type { FC } from 'react';

export const PlayableControls: FC<{ channelId: string }> = () => null;
