import type { FC } from 'react';
import type { ViewTarget } from '@/src/types/engine.type';

export const EngineView: FC<{ target: ViewTarget; className?: string }> = () =>
  null;
