import { RESOLUTION_SIZES } from '@/src/libs/output-format/output-format';
import type { Asset } from '@/src/types/asset.type';
import type { SceneSnapshot } from '@/src/types/engine.type';
import type { OutputFormat } from '@/src/types/settings.type';

export type SceneState = Omit<SceneSnapshot, 'outputSize' | 'fps'> & {
  format: OutputFormat;
};

/**
 * Keeps the identity of every part of `state`, so the transfer to the UI
 * runtime serializes only what an edit replaced. `state.assets` may hold the
 * whole library; the snapshot takes the assets that are in use.
 */
export function buildSceneSnapshot(state: SceneState): SceneSnapshot {
  const { format, assets: library, ...scene } = state;
  const assets: Record<string, Asset> = {};
  for (const { layer } of [...scene.channels, ...Object.values(scene.cues)]) {
    const asset =
      layer.source.kind === 'asset' && library[layer.source.assetId];
    if (asset) {
      assets[asset.id] = asset;
    }
  }
  return {
    ...scene,
    assets,
    outputSize: RESOLUTION_SIZES[format.resolution],
    fps: format.fps,
  };
}
