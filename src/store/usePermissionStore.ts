import { create } from 'zustand';
import type {
  PermissionName,
  PermissionStatus,
} from '@/src/types/platform.type';

/** A status is absent until its first check has finished. */
export const usePermissionStore = create<
  Partial<Record<PermissionName, PermissionStatus>>
>(() => ({}));

export function setPermissionStatus(
  name: PermissionName,
  status: PermissionStatus,
): void {
  usePermissionStore.setState({ [name]: status });
}
