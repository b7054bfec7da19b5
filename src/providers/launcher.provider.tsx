import type { PropsWithChildren } from 'react';

export function LauncherProvider({ children }: PropsWithChildren) {
  return children;
}
