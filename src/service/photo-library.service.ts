import {
  CameraRoll,
  cameraRollEventEmitter,
  type PhotoIdentifier,
} from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import {
  openPhotoPicker,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import { getPhotoKind } from '@/src/libs/library/photo-asset';
import type { PhotoItem, PhotoLibrary } from '@/src/types/library.type';
import type { AppLifecycle } from '@/src/types/platform.type';

function convertPhoto({ node: { type, image } }: PhotoIdentifier): PhotoItem {
  const kind = getPhotoKind(type, image.filename);
  return {
    uri: image.uri,
    kind,
    fileName: image.filename,
    durationSec: kind === 'video' ? image.playableDuration : null,
    // Android reports null for an item whose header it cannot read.
    width: image.width ?? 0,
    height: image.height ?? 0,
  };
}

/**
 * iOS: the library reads the saved video back, which add-only access forbids.
 * A save that really failed has the error domain of Photos.
 */
function isReadBackError(error: unknown): boolean {
  const { code, domain } = error as { code?: string; domain?: string };
  return code === 'E_UNABLE_TO_SAVE' && domain === 'RCTErrorDomain';
}

export function createPhotoLibrary(appLifecycle: AppLifecycle): PhotoLibrary {
  return {
    async listPhotos(cursor, pageSize) {
      const { edges, page_info: pageInfo } = await CameraRoll.getPhotos({
        first: pageSize,
        after: cursor ?? undefined,
        assetType: 'All',
        include: ['filename', 'imageSize', 'playableDuration'],
      });
      return {
        items: edges.map(convertPhoto),
        nextCursor: (pageInfo.has_next_page && pageInfo.end_cursor) || null,
      };
    },

    onLibraryChange(listener) {
      if (Platform.OS === 'ios') {
        const subscription = cameraRollEventEmitter.addListener(
          'onLibrarySelectionChange',
          listener,
        );
        return () => subscription.remove();
      }
      // Android has no change event, and other apps change the library while this one is in the background.
      return appLifecycle.onResume(listener);
    },

    async selectAccessiblePhotos() {
      if (Platform.OS === 'ios') {
        await openPhotoPicker();
        return;
      }
      // Android 14 shows its selection dialog again for a repeated request.
      await requestMultiple([
        PERMISSIONS.ANDROID.READ_MEDIA_IMAGES,
        PERMISSIONS.ANDROID.READ_MEDIA_VIDEO,
        PERMISSIONS.ANDROID.READ_MEDIA_VISUAL_USER_SELECTED,
      ]);
    },

    async saveVideo(fileUri) {
      // Android 9 has no scoped storage, so a write to the gallery needs a permission.
      if (Platform.OS === 'android' && Platform.Version < 29) {
        await requestMultiple([PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE]);
      }
      try {
        await CameraRoll.saveAsset(fileUri, { type: 'video' });
      } catch (error) {
        if (!isReadBackError(error)) {
          throw error;
        }
      }
    },
  };
}
