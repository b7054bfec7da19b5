import type { PropsWithChildren } from 'react';

export function NoticeProvider({ children }: PropsWithChildren) {
  return children;
}
