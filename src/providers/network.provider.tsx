import type { PropsWithChildren } from 'react';

export function NetworkProvider({ children }: PropsWithChildren) {
  return children;
}
