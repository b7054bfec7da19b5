import type { PropsWithChildren } from 'react';

export function TempoProvider({ children }: PropsWithChildren) {
  return children;
}
