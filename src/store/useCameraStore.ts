import { create } from 'zustand';
import type { CameraPosition } from '@/src/types/playable.type';

export interface CameraRequest {
  position: CameraPosition;
}

/** `request` is null while no channel uses a camera, and a new object after each load or retry. */
export const useCameraStore = create<{ request: CameraRequest | null }>(() => ({
  request: null,
}));

export function requestCamera(position: CameraPosition | null): void {
  useCameraStore.setState({ request: position && { position } });
}
