import { useState } from 'react';
import { View } from 'react-native';
import { useLoadMedia } from '@/src/hooks/useLoadSource';
import type { MediaDescription } from '@/src/libs/library/media-description';
import { ClipPreviewSheet } from './clip-preview-sheet.component';
import { PhotoBrowser } from './photo-browser.component';

export function PhotosTab() {
  const loadMedia = useLoadMedia();
  const [previewedMedia, setPreviewedMedia] = useState<MediaDescription>();
  return (
    <View className="flex-1 px-2.5">
      <PhotoBrowser onSelect={loadMedia} onPreview={setPreviewedMedia} />
      {previewedMedia && (
        <ClipPreviewSheet
          media={previewedMedia}
          onClose={() => setPreviewedMedia(undefined)}
        />
      )}
    </View>
  );
}
