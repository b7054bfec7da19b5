import type { Display } from '@/src/types/output.type';

export const DISPLAY_MODELS = {
  projector: {
    productId: 'projector',
    name: 'Projector',
    connection: 'wired',
    nativeSize: { width: 1920, height: 1080 },
    supports4k: false,
  },
  television4k: {
    productId: null,
    name: 'Stage left TV',
    connection: 'wireless',
    nativeSize: { width: 3840, height: 2160 },
    supports4k: true,
  },
  /** As iOS reports a display: no name and no connection type. */
  unnamedXga: {
    productId: null,
    name: null,
    connection: 'unknown',
    nativeSize: { width: 1024, height: 768 },
    supports4k: false,
  },
} satisfies Record<string, Omit<Display, 'systemId'>>;

export type DisplayModelName = keyof typeof DISPLAY_MODELS;
