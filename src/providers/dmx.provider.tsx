import type { PropsWithChildren } from 'react';

export function DmxProvider({ children }: PropsWithChildren) {
  return children;
}
