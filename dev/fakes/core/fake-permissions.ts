import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '@/src/types/platform.type';
import { createDeviceSetting } from './device-setting';

export interface FakePermissions extends Permissions {
  getStatus(name: PermissionName): PermissionStatus;
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** What the performer will answer to the system prompt. */
  setAnswer(name: PermissionName, answer: PermissionStatus): void;
  getSettingsOpenCount(): number;
}

export function createFakePermissions(): FakePermissions {
  const openStatus = (name: PermissionName) =>
    createDeviceSetting<PermissionStatus>(`permission/${name}`, 'undetermined');
  const answers: Partial<Record<PermissionName, PermissionStatus>> = {};
  let settingsOpenCount = 0;

  return {
    checkPermission: async name => openStatus(name).getValue(),
    requestPermission: async name => {
      const status = openStatus(name);
      if (status.getValue() === 'undetermined') {
        status.setValue(answers[name] ?? 'granted');
      }
      return status.getValue();
    },
    openSystemSettings: async () => {
      settingsOpenCount += 1;
    },
    getStatus: name => openStatus(name).getValue(),
    setStatus: (name, status) => openStatus(name).setValue(status),
    setAnswer: (name, answer) => {
      answers[name] = answer;
    },
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
