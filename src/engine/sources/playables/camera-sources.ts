import { makeMutable } from 'react-native-reanimated';
import type { Camera, CameraPosition } from '@/src/types/playable.type';
import type {
  SourceFactory,
  SourceHost,
  SourceInputs,
  SourceStatus,
} from '@/src/types/source.type';
import { createCameraFeed, type CameraFeed } from './camera-feed';

interface OpenSource {
  host: SourceHost;
  playableId: string;
  position: CameraPosition;
}

export interface CameraSources {
  factory: SourceFactory<SourceInputs['camera']>;
  /** Reports the status of the running camera to the channels that use it. */
  setCameraStatus(status: SourceStatus): void;
  /** Hands the camera to a cue that has started. */
  updateActiveCamera(): void;
}

/**
 * Most phones cannot run two cameras, so the position that was chosen last
 * runs, but a waiting cue never takes the camera from a live channel. `onRequest`
 * receives the position after each change, or null when no source is open.
 */
export function createCameraSources(
  takeCapture: Camera['takeCapture'],
  onRequest: (position: CameraPosition | null) => void,
  isCued: (playableId: string) => boolean,
): CameraSources {
  // Created and read on the UI runtime only.
  const sharedFeed = makeMutable<CameraFeed | null>(null);
  /** Oldest first. */
  let sources: OpenSource[] = [];
  let cameraStatus: SourceStatus = { state: 'loading' };
  let activePosition: CameraPosition | null = null;

  function selectPosition(): CameraPosition | null {
    const liveSources = sources.filter(({ playableId }) => !isCued(playableId));
    return (liveSources.at(-1) ?? sources.at(-1))?.position ?? null;
  }

  function publishStatuses() {
    for (const { host, position } of sources) {
      const isDisplaced =
        position !== activePosition &&
        cameraStatus.state !== 'permissionDenied';
      host.setStatus(
        isDisplaced ? { state: 'deviceUnavailable' } : cameraStatus,
      );
    }
  }

  function setSources(nextSources: OpenSource[]) {
    sources = nextSources;
    activePosition = selectPosition();
    onRequest(activePosition);
    publishStatuses();
  }

  const factory: CameraSources['factory'] = (playable, host) => {
    const listOtherSources = () =>
      sources.filter(source => source.host !== host);

    function openPosition({
      id,
      config: { position },
    }: SourceInputs['camera']) {
      host.setFrameSource(() => {
        'worklet';
        const feed = sharedFeed.value ?? createCameraFeed(takeCapture);
        sharedFeed.value = feed;
        return feed.openSource(position);
      });
      setSources([...listOtherSources(), { host, playableId: id, position }]);
    }

    openPosition(playable);
    return {
      update: openPosition,
      close: () => setSources(listOtherSources()),
    };
  };

  return {
    factory,
    updateActiveCamera: () => {
      if (selectPosition() !== activePosition) {
        setSources(sources);
      }
    },
    setCameraStatus: status => {
      cameraStatus = status;
      publishStatuses();
    },
  };
}
