import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import { resolvePermissionStatus } from '@/src/libs/permission/permission-status';
import type { PermissionName, Permissions } from '@/src/types/platform.type';

interface PermissionGroup {
  required: Permission[];
  /** Granted alone when the performer selects some photos. */
  partial?: Permission;
}

function getPermissionGroups(): Record<PermissionName, PermissionGroup> {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return {
      photos: { required: [IOS.PHOTO_LIBRARY] },
      camera: { required: [IOS.CAMERA] },
      microphone: { required: [IOS.MICROPHONE] },
    };
  }
  const apiLevel = Platform.Version;
  return {
    photos: {
      required:
        apiLevel >= 33
          ? [ANDROID.READ_MEDIA_IMAGES, ANDROID.READ_MEDIA_VIDEO]
          : [ANDROID.READ_EXTERNAL_STORAGE],
      partial:
        apiLevel >= 34 ? ANDROID.READ_MEDIA_VISUAL_USER_SELECTED : undefined,
    },
    camera: { required: [ANDROID.CAMERA] },
    microphone: { required: [ANDROID.RECORD_AUDIO] },
  };
}

export function createPermissions(): Permissions {
  const groups = getPermissionGroups();
  const requestedNames = new Set<PermissionName>();

  async function queryStatus(
    name: PermissionName,
    query: typeof checkMultiple,
  ) {
    const { required, partial } = groups[name];
    const results = await query(partial ? [...required, partial] : required);
    return resolvePermissionStatus(
      required.map(permission => results[permission]),
      partial && results[partial],
      requestedNames.has(name),
    );
  }

  return {
    checkPermission: name => queryStatus(name, checkMultiple),
    requestPermission: name => {
      requestedNames.add(name);
      return queryStatus(name, requestMultiple);
    },
    openSystemSettings: () => openSettings(),
  };
}
