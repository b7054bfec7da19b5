import type { Unsubscribe } from './common.type';

export interface Clock {
  /** Worklet. Monotonic, with one origin on the JavaScript and UI runtimes. */
  getTimeMs: () => number;
  /** Milliseconds since the Unix epoch. */
  getEpochMs(): number;
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
  setInterval(callback: () => void, intervalMs: number): Unsubscribe;
}

export interface FrameScheduler {
  /**
   * Worklet, called on the UI runtime. Calls `onFrame` there at each display
   * refresh until the returned function is called.
   */
  startFrames: (onFrame: () => void) => Unsubscribe;
}

export interface KeyValueStorage {
  readAll(): Promise<Record<string, string>>;
  writeValue(key: string, value: string): Promise<void>;
}

/** Each `path` is relative to the app's storage root. */
export interface FileStorage {
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  createDirectory(path: string): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Resolves if the file is already absent. */
  deleteFile(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export type PermissionName = 'photos' | 'camera' | 'microphone';

/** `limited` is partial access to photos. `unavailable` means that the device lacks the hardware. */
export type PermissionStatus =
  'undetermined' | 'granted' | 'limited' | 'denied' | 'unavailable';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

export interface AppLifecycle {
  /** A system dialog over the app is not the background. On Android, neither is any time while the external output shows. */
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** The user is back in the app, also when it never left the foreground. */
  onResume(listener: () => void): Unsubscribe;
}

export interface Haptics {
  playFeedback(kind: 'tap' | 'lift' | 'drop'): void;
}

export interface DeviceInfo {
  getTotalMemoryBytes(): number;
  getDeviceName(): string;
  getAppVersion(): string;
}
