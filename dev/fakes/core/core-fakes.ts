import { version } from '@/package.json';
import type {
  PermissionName,
  PermissionStatus,
} from '@/src/types/platform.type';
import {
  createFakeLauncherSync,
  SYNC_MODES,
  type SyncMode,
} from '@/test/fakes/fake-launcher-sync';
import type { PanelControl } from '../fake-group.type';
import { createDeviceSetting } from './device-setting';
import { createFakeAppLifecycle } from './fake-app-lifecycle';
import { createFakeFiles } from './fake-files';
import { createFakeKeyValueStorage } from './fake-key-value-storage';
import { createFakeMediaDecoder } from './fake-media-decoder';
import { createFakePermissions } from './fake-permissions';
import { createPreviewClock } from './preview-clock';

const PERMISSION_NAMES: PermissionName[] = ['photos', 'camera', 'microphone'];
const PERMISSION_STATUSES: PermissionStatus[] = [
  'undetermined',
  'granted',
  'limited',
  'denied',
  'unavailable',
];

export function createCoreFakes() {
  const {
    clock,
    frameScheduler,
    controls: clockControls,
  } = createPreviewClock();
  const { keyValueStorage, controls: storageControls } =
    createFakeKeyValueStorage();
  const files = createFakeFiles();
  const permissions = createFakePermissions();
  const mediaDecoder = createFakeMediaDecoder(files, clock);
  const launcherSync = createFakeLauncherSync();
  const { appLifecycle, setIsForeground, resumeApp } = createFakeAppLifecycle();
  const totalMemoryBytes = createDeviceSetting('totalMemoryBytes', 6e9);

  /** The performer leaves for the system settings, changes a permission and returns. */
  function changePermission(name: PermissionName, status: PermissionStatus) {
    setIsForeground(false);
    permissions.setStatus(name, status);
    setIsForeground(true);
  }

  const services = {
    appLifecycle,
    clock,
    deviceInfo: {
      getTotalMemoryBytes: totalMemoryBytes.getValue,
      getDeviceName: () => 'Preview',
      getAppVersion: () => version,
    },
    files,
    frameScheduler,
    haptics: { playFeedback: () => {} },
    keyValueStorage,
    launcherSync,
    mediaDecoder,
    permissions,
  };
  const controls = {
    clock: clockControls,
    storage: storageControls,
    files,
    permissions: { ...permissions, changePermission },
    media: mediaDecoder,
    launcherSync,
    device: {
      setIsForeground,
      resumeApp,
      setTotalMemoryBytes: totalMemoryBytes.setValue,
    },
  };
  const panelControls: PanelControl[] = [
    ...PERMISSION_NAMES.map((name): PanelControl => ({
      kind: 'choice',
      label: `Permission: ${name}`,
      options: PERMISSION_STATUSES,
      initialValue: permissions.getStatus(name),
      onChange: status => changePermission(name, status as PermissionStatus),
    })),
    {
      kind: 'choice',
      label: 'Free storage (MB)',
      options: ['32000', '400'],
      initialValue: '32000',
      onChange: megabytes => files.setFreeBytes(Number(megabytes) * 1e6),
    },
    {
      kind: 'choice',
      label: 'Cloud',
      options: SYNC_MODES,
      initialValue: 'ok',
      onChange: mode => launcherSync.setMode(mode as SyncMode),
    },
    { kind: 'button', label: 'Relaunch', onPress: () => location.reload() },
    {
      kind: 'button',
      label: 'Fresh install',
      onPress: async () => {
        localStorage.clear();
        await caches.delete('files');
        location.reload();
      },
    },
  ];
  return { services, controls, panelControls };
}

export type CoreFakes = ReturnType<typeof createCoreFakes>;
