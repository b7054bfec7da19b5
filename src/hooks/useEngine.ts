import { createContext, useContext } from 'react';
import type { Engine } from '@/src/types/engine.type';

export const EngineContext = createContext<Engine | null>(null);

export function useEngine(): Engine {
  const engine = useContext(EngineContext);
  if (!engine) {
    throw new Error('useEngine was called outside EngineContext');
  }
  return engine;
}
