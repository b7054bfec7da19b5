import type { Unsubscribe } from '@/src/types/common.type';
import type { SceneSnapshot } from '@/src/types/engine.type';
import type {
  SourceFactory,
  SourceHandle,
  SourceHost,
  SourceInputs,
  SourceStatus,
} from '@/src/types/source.type';
import type { SendCommand } from '../loop/loop-connection';
import type { SourceAvailability } from '../loop/loop.type';
import {
  closeSourceSlot,
  openSourceSlot,
  retireFrameSource,
  setFrameSource,
  setSourceAvailability,
} from '../loop/source-slots';
import {
  listSourceRequests,
  type SourceInput,
  type SourceRequest,
  type SourceType,
} from './source-requests';

const AVAILABILITIES: Record<SourceStatus['state'], SourceAvailability> = {
  loading: 'active',
  downloading: 'active',
  ready: 'active',
  reconnecting: 'stalled',
  accessCodeRejected: 'stalled',
  missing: 'unavailable',
  permissionDenied: 'unavailable',
  deviceUnavailable: 'unavailable',
  failed: 'unavailable',
};

export function isUnavailable(status: SourceStatus): boolean {
  return AVAILABILITIES[status.state] === 'unavailable';
}

export interface OpenSource {
  loadId: string;
  /** Null for a layer that needs no factory. It is tracked for its render errors. */
  request: SourceRequest | null;
  status: SourceStatus;
  host: SourceHost | null;
  handle: SourceHandle<SourceInput> | null;
}

export interface SourceListener {
  onStatus(loadId: string, status: SourceStatus): void;
  onClose(loadId: string): void;
  onError(error: unknown): void;
}

/** Keeps one open source for each `loadId` that the scene has or the loop still shows. */
export function createSourceManager(
  sendCommand: SendCommand,
  listener: SourceListener,
) {
  const factories = new Map<SourceType, SourceFactory<SourceInput>>();
  const sources = new Map<string, OpenSource>();
  let sceneRequests = new Map<string, SourceRequest | null>();

  function setStatus(source: OpenSource, status: SourceStatus): void {
    source.status = status;
    const availability = AVAILABILITIES[status.state];
    sendCommand(setSourceAvailability, source.loadId, availability);
    listener.onStatus(source.loadId, status);
  }

  /** A factory that throws fails its own layer and no other. */
  function callFactory(source: OpenSource, call: () => void): void {
    try {
      call();
    } catch (error) {
      setStatus(source, { state: 'failed', cause: 'renderError' });
      listener.onError(error);
    }
  }

  function stopSource(source: OpenSource): void {
    const { handle } = source;
    source.host = null;
    source.handle = null;
    callFactory(source, () => handle?.close());
  }

  function startSource(source: OpenSource): void {
    const { loadId, request } = source;
    sendCommand(openSourceSlot, loadId);
    if (!request?.input) {
      setStatus(source, { state: request ? 'missing' : 'ready' });
      return;
    }
    // A host outlives its source when an asynchronous load finishes after `close`.
    const host: SourceHost = {
      setFrameSource: createFrameSource => {
        if (source.host === host) {
          sendCommand(setFrameSource, loadId, createFrameSource);
        }
      },
      setStatus: status => {
        if (source.host === host) {
          setStatus(source, status);
        }
      },
    };
    source.host = host;
    setStatus(source, { state: 'loading' });
    const { type, input } = request;
    callFactory(source, () => {
      source.handle = factories.get(type)?.(input, host) ?? null;
    });
  }

  function reopenSources(isSelected: (source: OpenSource) => boolean): void {
    [...sources.values()].filter(isSelected).forEach(source => {
      sendCommand(retireFrameSource, source.loadId);
      stopSource(source);
      startSource(source);
    });
  }

  function closeSource(source: OpenSource): void {
    sources.delete(source.loadId);
    sendCommand(closeSourceSlot, source.loadId);
    stopSource(source);
    listener.onClose(source.loadId);
  }

  function applyRequest(loadId: string, request: SourceRequest | null): void {
    const source = sources.get(loadId);
    if (!source) {
      const newSource: OpenSource = {
        loadId,
        request,
        status: { state: 'loading' },
        host: null,
        handle: null,
      };
      sources.set(loadId, newSource);
      startSource(newSource);
      return;
    }
    const { handle, request: previousRequest } = source;
    source.request = request;
    const input = request?.input;
    if (input === previousRequest?.input) {
      return;
    }
    if (handle && input && request.type === previousRequest?.type) {
      callFactory(source, () => handle.update(input));
    } else {
      reopenSources(candidate => candidate === source);
    }
  }

  return {
    reopenSources,

    /** Opens and updates sources. `releaseSource` closes them, once the loop has stopped showing them. */
    setScene(scene: SceneSnapshot): void {
      sceneRequests = listSourceRequests(scene);
      sceneRequests.forEach((request, loadId) => applyRequest(loadId, request));
    },

    registerFactory<Type extends SourceType>(
      type: Type,
      factory: SourceFactory<SourceInputs[Type]>,
    ): Unsubscribe {
      // Each request pairs a type with an input of that type.
      const registered = factory as unknown as SourceFactory<SourceInput>;
      const hasType = (source: OpenSource) => source.request?.type === type;
      factories.set(type, registered);
      reopenSources(hasType);
      return () => {
        if (factories.get(type) === registered) {
          factories.delete(type);
          reopenSources(hasType);
        }
      };
    },

    /** Ignores a source that has returned to the scene, for example by an undo. */
    releaseSource(loadId: string): void {
      const source = sources.get(loadId);
      if (source && !sceneRequests.has(loadId)) {
        closeSource(source);
      }
    },

    reportFirstFrame(loadId: string): void {
      const source = sources.get(loadId);
      const state = source?.status.state;
      if (source && (state === 'loading' || state === 'downloading')) {
        setStatus(source, { state: 'ready' });
      }
    },

    reportRenderError(loadId: string): void {
      const source = sources.get(loadId);
      if (source) {
        setStatus(source, { state: 'failed', cause: 'renderError' });
      }
    },

    dispose(): void {
      sources.forEach(closeSource);
    },
  };
}
