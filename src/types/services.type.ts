import type { DmxServices } from './dmx.type';
import type { LauncherSync } from './launcher-sync.type';
import type { LibraryServices } from './library.type';
import type { MediaDecoder } from './media.type';
import type { MidiServices } from './midi.type';
import type { NetworkServices } from './network.type';
import type { OutputServices } from './output.type';
import type {
  AppLifecycle,
  Clock,
  DeviceInfo,
  FileStorage,
  FrameScheduler,
  Haptics,
  KeyValueStorage,
  Permissions,
} from './platform.type';
import type { PlayableServices } from './playable.type';
import type { SensorServices } from './sensor.type';

export interface CoreServices {
  appLifecycle: AppLifecycle;
  clock: Clock;
  deviceInfo: DeviceInfo;
  files: FileStorage;
  frameScheduler: FrameScheduler;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  launcherSync: LauncherSync;
  mediaDecoder: MediaDecoder;
  permissions: Permissions;
}

/** Everything that touches a device. The entry point hands it to `App`. */
export type Services = CoreServices &
  DmxServices &
  LibraryServices &
  MidiServices &
  NetworkServices &
  OutputServices &
  PlayableServices &
  SensorServices;
