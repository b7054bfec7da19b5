import type { Display } from '@/src/types/output.type';

/** A wired 1080p projector, unless `fields` says otherwise. */
export function createDisplay(fields: Partial<Display> = {}): Display {
  return {
    systemId: '1',
    productId: 'ACM-1',
    name: 'Projector',
    connection: 'wired',
    nativeSize: { width: 1920, height: 1080 },
    supports4k: false,
    ...fields,
  };
}
