import type { Layer } from '@/src/types/channel.type';
import type { SceneSnapshot } from '@/src/types/engine.type';
import type { SourceInputs } from '@/src/types/source.type';

export type SourceType = keyof SourceInputs;
export type SourceInput = SourceInputs[SourceType];

export interface SourceRequest {
  type: SourceType;
  /** Undefined for an asset that the scene does not have. */
  input: SourceInput | undefined;
}

function getSourceRequest(
  { source }: Layer,
  scene: SceneSnapshot,
): SourceRequest | null {
  if (source.kind === 'asset') {
    return { type: 'asset', input: scene.assets[source.assetId] };
  }
  if (source.kind === 'playable' && source.playable.type !== 'generator') {
    return { type: source.playable.type, input: source.playable };
  }
  return null;
}

/** The layers of the channels and the cues, keyed by `loadId`. One that needs no factory maps to null. */
export function listSourceRequests(
  scene: SceneSnapshot,
): Map<string, SourceRequest | null> {
  const owners = [...scene.channels, ...Object.values(scene.cues)];
  return new Map(
    owners.map(({ layer }) => [layer.loadId, getSourceRequest(layer, scene)]),
  );
}
