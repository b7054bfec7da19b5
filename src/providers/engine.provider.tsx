import type { PropsWithChildren } from 'react';

export function EngineProvider({ children }: PropsWithChildren) {
  return children;
}
