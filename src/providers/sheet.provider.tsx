import type { PropsWithChildren } from 'react';

export function SheetProvider({ children }: PropsWithChildren) {
  return children;
}
