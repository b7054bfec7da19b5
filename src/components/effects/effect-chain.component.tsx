import type { FC } from 'react';

export const EffectChain: FC<{ channelId: string }> = () => null;
