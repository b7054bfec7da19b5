import {
  getModel,
  getTotalMemorySync,
  getVersion,
} from 'react-native-device-info';
import type { DeviceInfo } from '@/src/types/platform.type';

export function createDeviceInfo(): DeviceInfo {
  return {
    getTotalMemoryBytes: getTotalMemorySync,
    // The model, because peers see this name and the device's own often holds its owner's.
    getDeviceName: getModel,
    getAppVersion: getVersion,
  };
}
