import { assetPersistence } from './useAssetStore';
import { billingPersistence } from './useBillingStore';
import { channelPersistence } from './useChannelStore';
import { dmxPersistence } from './useDmxStore';
import { launcherPersistence } from './useLauncherStore';
import { masterPersistence } from './useMasterStore';
import { midiPersistence } from './useMidiStore';
import { networkPersistence } from './useNetworkStore';
import { outputPersistence } from './useOutputStore';
import { recordingPersistence } from './useRecordingStore';
import { settingsPersistence } from './useSettingsStore';
import { slideshowPersistence } from './useSlideshowStore';
import { tempoPersistence } from './useTempoStore';

export const PERSISTED_STORES = [
  assetPersistence,
  billingPersistence,
  channelPersistence,
  dmxPersistence,
  launcherPersistence,
  masterPersistence,
  midiPersistence,
  networkPersistence,
  outputPersistence,
  recordingPersistence,
  settingsPersistence,
  slideshowPersistence,
  tempoPersistence,
];
