import { MASTER_OPACITY_SPEC } from '@/src/libs/channel/channel-sliders';
import { createChannel, createLayer } from '@/src/libs/channel/layer';
import { createSlider } from '@/src/libs/slider/slider-ref';
import { createColorAsset } from '@/test/support/show';
import { buildSceneSnapshot, type SceneState } from './build-scene-snapshot';

function createState(): SceneState {
  const assets = ['shown', 'cued', 'unused'].map(id => ({
    ...createColorAsset(id, [0, 0, 0]),
    id,
  }));
  const [shown, missing, cued] = ['shown', 'missing', 'cued'].map(assetId =>
    createChannel(createLayer({ kind: 'asset', assetId })),
  );
  return {
    channels: [shown, missing],
    cues: {
      [shown.id]: {
        layer: cued.layer,
        start: { unit: 'beat', beat: 4 },
        transition: { type: 'cut', durationSec: 0 },
      },
    },
    assets: Object.fromEntries(assets.map(asset => [asset.id, asset])),
    masterOpacity: createSlider(MASTER_OPACITY_SPEC),
    isBlackout: false,
    isFrozen: false,
    beatClock: { bpm: 120, anchorBeat: 0, anchorTimeMs: 0 },
    format: { resolution: '720p', fps: 24 },
  };
}

describe('buildSceneSnapshot', () => {
  it('takes only the assets of the channels and the cues', () => {
    expect(Object.keys(buildSceneSnapshot(createState()).assets)).toEqual([
      'shown',
      'cued',
    ]);
  });

  it('keeps the identity of the channels, so they are serialized once', () => {
    const state = createState();

    expect(buildSceneSnapshot(state).channels).toBe(state.channels);
  });
});
