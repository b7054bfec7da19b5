import { Platform } from 'react-native';
import {
  DocumentDirectoryPath,
  exists,
  moveFile,
  readFile,
  writeFile,
} from 'react-native-fs';
import { NitroModules } from 'react-native-nitro-modules';
import type { CloudKeyValueStore } from '@/modules/beamdeck-native/src/specs/CloudKeyValueStore.nitro';
import { createBackupSync } from '@/src/libs/native/backup-sync';
import { createCloudSync } from '@/src/libs/native/cloud-sync';
import type { LauncherSync } from '@/src/types/launcher-sync.type';

/** The backup rules in android/app/src/main/res/xml name this file. */
const BACKUP_FILE_NAME = 'launcher-backup.json';

export function createLauncherSync(): LauncherSync {
  if (Platform.OS === 'ios') {
    return createCloudSync(
      NitroModules.createHybridObject<CloudKeyValueStore>('CloudKeyValueStore'),
    );
  }

  const path = `${DocumentDirectoryPath}/${BACKUP_FILE_NAME}`;
  return createBackupSync({
    readText: async () => ((await exists(path)) ? readFile(path) : null),
    writeText: async text => {
      await writeFile(`${path}.tmp`, text);
      await moveFile(`${path}.tmp`, path);
    },
  });
}
