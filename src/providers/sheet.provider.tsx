import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';

/** `SheetHost` draws the sheets. It is inside the navigation container, so that a sheet can navigate. */
export function SheetProvider({ children }: PropsWithChildren) {
  return <PortalProvider shouldAddRootHost={false}>{children}</PortalProvider>;
}
