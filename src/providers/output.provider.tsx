import type { PropsWithChildren } from 'react';

export function OutputProvider({ children }: PropsWithChildren) {
  return children;
}
