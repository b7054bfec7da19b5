import type { PropsWithChildren } from 'react';

export function MidiProvider({ children }: PropsWithChildren) {
  return children;
}
