import { useEffect, useState, type PropsWithChildren } from 'react';
import { useFonts } from 'react-native-skia';
import { CameraSession } from '@/src/components/playables/camera-session.component';
import { createCameraSources } from '@/src/engine/sources/playables/camera-sources';
import { createCountdownSourceFactory } from '@/src/engine/sources/playables/countdown-source';
import { FONT_ASSETS } from '@/src/engine/sources/playables/text-fonts';
import { createTextSourceFactory } from '@/src/engine/sources/playables/text-source';
import { useEngine } from '@/src/hooks/useEngine';
import { FontProviderContext } from '@/src/hooks/useFontProvider';
import { useServices } from '@/src/hooks/useServices';
import { requestCamera, useCameraStore } from '@/src/store/useCameraStore';
import { useChannelStore } from '@/src/store/useChannelStore';

function isPlayableCued(playableId: string): boolean {
  return Object.values(useChannelStore.getState().cues).some(
    ({ layer: { source } }) =>
      source.kind === 'playable' && source.playable.id === playableId,
  );
}

/** Registers the text, countdown and camera sources, and runs the camera while a channel uses it. */
export function PlayableProvider({ children }: PropsWithChildren) {
  const engine = useEngine();
  const { camera } = useServices();
  const fontProvider = useFonts(FONT_ASSETS);
  const cameraPosition = useCameraStore(({ request }) => request?.position);
  const [cameraSources] = useState(() =>
    createCameraSources(camera.takeCapture, requestCamera, isPlayableCued),
  );

  useEffect(
    () => engine.registerSourceFactory('camera', cameraSources.factory),
    [cameraSources, engine],
  );

  useEffect(
    () => useChannelStore.subscribe(cameraSources.updateActiveCamera),
    [cameraSources],
  );

  useEffect(() => {
    if (fontProvider === null) {
      return;
    }
    const registrations = [
      engine.registerSourceFactory(
        'text',
        createTextSourceFactory(fontProvider),
      ),
      engine.registerSourceFactory(
        'countdown',
        createCountdownSourceFactory(fontProvider),
      ),
    ];
    return () => registrations.forEach(unregister => unregister());
  }, [engine, fontProvider]);

  return (
    <FontProviderContext value={fontProvider}>
      {cameraPosition && (
        <CameraSession
          position={cameraPosition}
          onStatusChange={cameraSources.setCameraStatus}
        />
      )}
      {children}
    </FontProviderContext>
  );
}
