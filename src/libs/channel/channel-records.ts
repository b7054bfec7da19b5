import { createId } from '@/src/libs/identifier/create-id';
import type { RecordReader } from '@/src/libs/storage/record-reader';
import {
  channelRecordSchema,
  channelSlidersSchema,
  type ChannelRecord,
} from '@/src/schema/channel.schema';
import { effectSchema } from '@/src/schema/effect.schema';
import { playableSchema } from '@/src/schema/playable.schema';
import type { Channel, ChannelSource } from '@/src/types/channel.type';
import type { Playable } from '@/src/types/playable.type';

function getSourceId(source: ChannelSource): string | null {
  switch (source.kind) {
    case 'asset':
      return source.assetId;
    case 'playable':
      return source.playable.id;
    case 'none':
      return null;
  }
}

function resolveSource(
  record: ChannelRecord,
  playables: Playable[],
): ChannelSource {
  if (record.sourceKind === 'asset' && record.sourceId !== null) {
    return { kind: 'asset', assetId: record.sourceId };
  }
  const playable = playables.find(({ id }) => id === record.sourceId);
  return playable ? { kind: 'playable', playable } : { kind: 'none' };
}

/** Stores channels, effects and playables as separate records, so one invalid record loses no other. */
export function serializeChannels(channels: Channel[]) {
  return {
    channels: channels.map(
      ({ id, layer, muted, isPaused }, order): ChannelRecord => ({
        id,
        order,
        sourceId: getSourceId(layer.source),
        sourceKind: layer.source.kind,
        blendMode: layer.blendMode,
        fitMode: layer.fitMode,
        ...layer.sliders,
        effectIds: layer.effects.map(effect => effect.id),
        muted,
        isPaused,
      }),
    ),
    effects: channels.flatMap(({ layer }) => layer.effects),
    playables: channels.flatMap(({ layer: { source } }) =>
      source.kind === 'playable' ? [source.playable] : [],
    ),
  };
}

export function restoreChannels(reader: RecordReader): Channel[] {
  const effects = reader.readList('effects', effectSchema);
  const playables = reader.readList('playables', playableSchema);
  return reader
    .readList('channels', channelRecordSchema)
    .sort((first, second) => first.order - second.order)
    .map(record => ({
      id: record.id,
      muted: record.muted,
      isPaused: record.isPaused,
      restartCount: 0,
      layer: {
        loadId: createId(),
        source: resolveSource(record, playables),
        blendMode: record.blendMode,
        fitMode: record.fitMode,
        sliders: channelSlidersSchema.parse(record),
        effects: record.effectIds.flatMap(effectId =>
          effects.filter(effect => effect.id === effectId),
        ),
      },
    }));
}
