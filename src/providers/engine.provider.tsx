import { useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { shallow } from 'zustand/shallow';
import { buildSceneSnapshot } from '@/src/engine/build-scene-snapshot';
import { createEngine } from '@/src/engine/create-engine';
import { EFFECT_DEFINITIONS } from '@/src/engine/effects/catalog';
import { GENERATOR_DEFINITIONS } from '@/src/engine/generators/catalog';
import { createCatalog } from '@/src/engine/plan/catalog';
import { EngineContext } from '@/src/hooks/useEngine';
import { useServices } from '@/src/hooks/useServices';
import { useAssetStore } from '@/src/store/useAssetStore';
import { useChannelStore } from '@/src/store/useChannelStore';
import { useMasterStore } from '@/src/store/useMasterStore';
import {
  selectEffectiveFormat,
  useSettingsStore,
} from '@/src/store/useSettingsStore';
import {
  removeSourceStatus,
  setSourceStatus,
} from '@/src/store/useSourceStatusStore';
import { useTempoStore } from '@/src/store/useTempoStore';
import type { Unsubscribe } from '@/src/types/common.type';
import type { Engine, SceneSnapshot } from '@/src/types/engine.type';

function readScene(): SceneSnapshot {
  const { channels, cues } = useChannelStore.getState();
  const { masterOpacity, isBlackout, isFrozen } = useMasterStore.getState();
  return buildSceneSnapshot({
    channels,
    cues,
    assets: useAssetStore.getState().assets,
    masterOpacity,
    isBlackout,
    isFrozen,
    beatClock: useTempoStore.getState().beatClock,
    format: selectEffectiveFormat(useSettingsStore.getState()),
  });
}

function isSameScene(first: SceneSnapshot, second: SceneSnapshot): boolean {
  return (
    shallow(first.assets, second.assets) &&
    shallow({ ...first, assets: null }, { ...second, assets: null })
  );
}

/** Sends the scene to the engine after each change to it, and source statuses back to their store. */
function connectStores(engine: Engine): Unsubscribe[] {
  let scene = readScene();
  function sendChangedScene(): void {
    const nextScene = readScene();
    if (!isSameScene(scene, nextScene)) {
      scene = nextScene;
      engine.setScene(scene);
    }
  }
  const subscriptions = [
    engine.addListener('sourceStatus', ({ loadId, status }) =>
      setSourceStatus(loadId, status),
    ),
    engine.addListener('sourceClosed', ({ loadId }) =>
      removeSourceStatus(loadId),
    ),
    engine.addListener('renderError', ({ description }) =>
      console.error(`Render error: ${description}`),
    ),
    useAssetStore.subscribe(sendChangedScene),
    useChannelStore.subscribe(sendChangedScene),
    useMasterStore.subscribe(sendChangedScene),
    useSettingsStore.subscribe(sendChangedScene),
    useTempoStore.subscribe(sendChangedScene),
  ];
  engine.setScene(scene);
  return subscriptions;
}

export function EngineProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [engine, setEngine] = useState<Engine | null>(null);

  useLayoutEffect(() => {
    const catalog = createCatalog(EFFECT_DEFINITIONS, GENERATOR_DEFINITIONS);
    const newEngine = createEngine(services, catalog);
    const subscriptions = connectStores(newEngine);
    setEngine(newEngine);
    return () => {
      newEngine.dispose();
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [services]);

  return engine && <EngineContext value={engine}>{children}</EngineContext>;
}
