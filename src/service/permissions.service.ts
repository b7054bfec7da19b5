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

type SystemResults = Awaited<ReturnType<typeof checkMultiple>>;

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
  /** Excludes a permission whose first prompt is still open, which is not a refusal yet. */
  const answeredNames = new Set<PermissionName>();
  let lastRequest: Promise<unknown> = Promise.resolve();

  function listPermissions(name: PermissionName): Permission[] {
    const { required, partial } = groups[name];
    return partial ? [...required, partial] : required;
  }

  function resolveStatus(name: PermissionName, results: SystemResults) {
    const { required, partial } = groups[name];
    return resolvePermissionStatus(
      required.map(permission => results[permission]),
      partial && results[partial],
      answeredNames.has(name),
    );
  }

  async function showPrompt(name: PermissionName) {
    const results = await requestMultiple(listPermissions(name));
    answeredNames.add(name);
    return resolveStatus(name, results);
  }

  return {
    checkPermission: async name =>
      resolveStatus(name, await checkMultiple(listPermissions(name))),
    // Android refuses a request while another prompt is open, so each waits for the previous one.
    requestPermission: name => {
      const request = lastRequest.then(() => showPrompt(name));
      lastRequest = request.catch(() => undefined);
      return request;
    },
    openSystemSettings: () => openSettings(),
  };
}
