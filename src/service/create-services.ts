import type { CoreServices, Services } from '@/src/types/services.type';
import { createAppLifecycle } from './app-lifecycle.service';
import { createClock } from './clock.service';
import { createDeviceInfo } from './device-info.service';
import { createDmxServices } from './dmx-services';
import { createFileStorage } from './file-storage.service';
import { createFrameScheduler } from './frame-scheduler.service';
import { createHaptics } from './haptics.service';
import { createKeyValueStorage } from './key-value-storage.service';
import { createLauncherSync } from './launcher-sync.service';
import { createLibraryServices } from './library-services';
import { createMediaDecoder } from './media-decoder.service';
import { createMidiServices } from './midi-services';
import { createNetworkServices } from './network-services';
import { createOutputServices } from './output-services';
import { createPermissions } from './permissions.service';
import { createPlayableServices } from './playable-services';
import { createSensorServices } from './sensor-services';

export function createServices(): Services {
  const core: CoreServices = {
    appLifecycle: createAppLifecycle(),
    clock: createClock(),
    deviceInfo: createDeviceInfo(),
    files: createFileStorage(),
    frameScheduler: createFrameScheduler(),
    haptics: createHaptics(),
    keyValueStorage: createKeyValueStorage(),
    launcherSync: createLauncherSync(),
    mediaDecoder: createMediaDecoder(),
    permissions: createPermissions(),
  };
  return {
    ...core,
    ...createDmxServices(),
    ...createLibraryServices(core),
    ...createMidiServices(core),
    ...createNetworkServices(),
    ...createOutputServices(),
    ...createPlayableServices(core),
    ...createSensorServices(),
  };
}
