import type { PropsWithChildren } from 'react';

export function PlayableProvider({ children }: PropsWithChildren) {
  return children;
}
