import { makeMutable } from 'react-native-reanimated';
import { createSignal, type Signal } from '@/src/libs/events/signal';
import { RESOLUTION_SIZES } from '@/src/libs/output-format/output-format';
import type { Engine, EngineEvents } from '@/src/types/engine.type';
import type { MediaDecoder } from '@/src/types/media.type';
import type {
  AppLifecycle,
  Clock,
  FileStorage,
  FrameScheduler,
} from '@/src/types/platform.type';
import * as commands from './loop/loop-commands';
import { connectLoop } from './loop/loop-connection';
import { resumeLoop, suspendLoop } from './loop/loop-lifecycle';
import type { LoopMessage } from './loop/loop.type';
import { queueWarmUp } from './loop/warm-up';
import type { Catalog } from './plan/plan.type';
import { createAssetSourceFactory } from './sources/asset-source';
import {
  createSourceManager,
  isUnavailable,
  type OpenSource,
} from './sources/source-manager';

export interface EngineServices {
  appLifecycle: Pick<AppLifecycle, 'onForegroundChange'>;
  clock: Pick<Clock, 'getTimeMs'>;
  files: Pick<FileStorage, 'getUri'>;
  frameScheduler: FrameScheduler;
  mediaDecoder: MediaDecoder;
}

type EngineSignals = {
  [Name in keyof EngineEvents]: Signal<[EngineEvents[Name]]>;
};

/** The system may take decoders from a background app, and the user may restore access or a file meanwhile. */
function isUnavailableAsset({ request, status }: OpenSource): boolean {
  return request?.type === 'asset' && isUnavailable(status);
}

/** A still is decoded no larger than the output, so a larger output needs it again. */
function isStill({ request }: OpenSource): boolean {
  const input = request?.input;
  return input !== undefined && 'kind' in input && input.kind === 'image';
}

export function createEngine(
  services: EngineServices,
  catalog: Catalog,
): Engine {
  const signals: EngineSignals = {
    sourceStatus: createSignal(),
    sourceClosed: createSignal(),
    cueStarted: createSignal(),
    frameRate: createSignal(),
    renderError: createSignal(),
  };
  const modulatedValues = makeMutable<Record<string, number>>({});
  const phases = makeMutable<Record<string, number>>({});
  const beatPosition = makeMutable(0);
  const thumbnailResolvers = new Map<number, (base64: string | null) => void>();
  let outputSize = RESOLUTION_SIZES['4k'];
  let nextId = 0;

  const { sendCommand, close } = connectLoop({
    catalog,
    getTimeMs: services.clock.getTimeMs,
    startFrames: services.frameScheduler.startFrames,
    onMessage: handleMessage,
    modulatedValues,
    phases,
    beatPosition,
  });
  const sources = createSourceManager(sendCommand, {
    onStatus: (loadId, status) => signals.sourceStatus.emit({ loadId, status }),
    onClose: loadId => signals.sourceClosed.emit({ loadId }),
    onError: error => signals.renderError.emit({ description: String(error) }),
  });
  sources.registerFactory(
    'asset',
    createAssetSourceFactory({ ...services, getOutputSize: () => outputSize }),
  );
  const stopObservingLifecycle = services.appLifecycle.onForegroundChange(
    isForeground => {
      sendCommand(isForeground ? resumeLoop : suspendLoop);
      if (isForeground) {
        sources.reopenSources(isUnavailableAsset);
      }
    },
  );

  function handleMessage(message: LoopMessage): void {
    switch (message.kind) {
      case 'firstFrame':
        sources.reportFirstFrame(message.loadId);
        break;
      case 'sourceUnused':
        sources.releaseSource(message.loadId);
        break;
      case 'layerError':
        sources.reportRenderError(message.loadId);
        signals.renderError.emit({ description: message.description });
        break;
      case 'loopError':
        signals.renderError.emit({ description: message.description });
        break;
      case 'cueStarted':
        signals.cueStarted.emit({
          channelId: message.channelId,
          loadId: message.loadId,
        });
        break;
      case 'frameRate':
        signals.frameRate.emit({ measuredFps: message.measuredFps });
        break;
      case 'thumbnail':
        thumbnailResolvers.get(message.requestId)?.(message.base64);
        thumbnailResolvers.delete(message.requestId);
        break;
    }
  }

  return {
    modulatedValues,
    phases,
    beatPosition,
    setScene(scene) {
      const hasOutputGrown = scene.outputSize.width > outputSize.width;
      outputSize = scene.outputSize;
      sendCommand(commands.setScene, scene);
      if (hasOutputGrown) {
        sources.reopenSources(isStill);
      }
      sources.setScene(scene);
    },
    setInputs: inputs => sendCommand(commands.setInputs, inputs),
    setAuxiliarySliders: sliders =>
      sendCommand(commands.setAuxiliarySliders, sliders),
    setThrottleLevel: level => sendCommand(commands.setThrottleLevel, level),
    prepareLayers: layers => sendCommand(queueWarmUp, 'prepared', layers),
    registerSourceFactory: sources.registerFactory,
    retrySource: loadId =>
      sources.reopenSources(source => source.loadId === loadId),
    attachView(nativeId, target, size, pixelRatio = 1) {
      sendCommand(commands.attachView, nativeId, target, size, pixelRatio);
      return () => sendCommand(commands.detachView, nativeId);
    },
    attachSink(options) {
      const sinkId = nextId++;
      sendCommand(commands.attachSink, sinkId, options);
      return () => sendCommand(commands.detachSink, sinkId);
    },
    captureThumbnail: channelId =>
      new Promise(resolve => {
        const requestId = nextId++;
        thumbnailResolvers.set(requestId, resolve);
        sendCommand(commands.requestThumbnail, requestId, channelId);
      }),
    addListener: (name, listener) => signals[name].addListener(listener),
    dispose() {
      stopObservingLifecycle();
      sources.dispose();
      close();
      thumbnailResolvers.forEach(resolve => resolve(null));
      thumbnailResolvers.clear();
    },
  };
}
