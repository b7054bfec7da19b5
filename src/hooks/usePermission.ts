import { useCallback, useEffect } from 'react';
import {
  setPermissionStatus,
  usePermissionStore,
} from '@/src/store/usePermissionStore';
import type {
  PermissionName,
  PermissionStatus,
} from '@/src/types/platform.type';
import { useServices } from './useServices';

interface Permission {
  /** Undefined until the first check has finished. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Checks again on each return to the app, since the system settings may have changed. */
export function usePermission(name: PermissionName): Permission {
  const { permissions, appLifecycle } = useServices();
  const status = usePermissionStore(statuses => statuses[name]);

  useEffect(() => {
    async function refreshStatus() {
      setPermissionStatus(name, await permissions.checkPermission(name));
    }
    refreshStatus();
    return appLifecycle.onResume(refreshStatus);
  }, [appLifecycle, name, permissions]);

  const requestPermission = useCallback(async () => {
    const result = await permissions.requestPermission(name);
    setPermissionStatus(name, result);
    return result;
  }, [name, permissions]);

  return { status, requestPermission };
}
