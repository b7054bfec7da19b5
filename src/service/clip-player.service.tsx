import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { ClipPlayerProps } from '@/src/types/library.type';

export function ClipPlayer({
  uri,
  hasControls = false,
  onError,
}: ClipPlayerProps) {
  return (
    <Video
      source={{ uri }}
      controls={hasControls}
      repeat={!hasControls}
      resizeMode="contain"
      onError={onError}
      muted
      // The microphone owns the audio session and the audio focus.
      disableAudioSessionManagement
      disableFocus
      // AirPlay and a wired display belong to the mix.
      allowsExternalPlayback={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
