import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { EngineView } from '@/src/components/engine/engine-view.component';
import { MicrophoneNotice } from '@/src/components/tempo/microphone-notice.component';
import { ComputeMeter } from '@/src/components/ui/compute-meter.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { SubTabs } from '@/src/components/ui/sub-tabs.component';
import { Tile } from '@/src/components/ui/tile.component';
import { EFFECT_DEFINITIONS } from '@/src/engine/effects/catalog';
import { useAudioDemand } from '@/src/hooks/useAudioDemand';
import { useChannelEffects } from '@/src/hooks/useChannelEffects';
import { useComputeBudget } from '@/src/hooks/useComputeBudget';
import { useServices } from '@/src/hooks/useServices';
import { getEffectName } from '@/src/libs/effect/effect-names';
import { addEffect } from '@/src/store/effect.actions';
import type { EffectDefinition } from '@/src/types/effect-definition.type';
import {
  EFFECT_CATEGORIES,
  type EffectCategory,
} from '@/src/types/effect.type';
import { PreviewGrid } from './preview-grid.component';

interface EffectTileProps {
  channelId: string;
  definition: EffectDefinition;
}

function EffectTile({ channelId, definition }: EffectTileProps) {
  const { t } = useTranslation('effects');
  const { haptics } = useServices();
  const { cost, limit } = useComputeBudget();
  const addedCount = useChannelEffects(channelId).filter(
    effect => effect.type === definition.type,
  ).length;
  const name = getEffectName(definition.type);

  return (
    <Tile
      caption={name}
      badge={String(definition.cost)}
      leadingBadge={
        addedCount > 0 ? t('editor.added', { count: addedCount }) : undefined
      }
      isSelected={addedCount > 0}
      isDimmed={addedCount === 0 && cost + definition.cost > limit}
      accessibilityLabel={t('editor.addTile', { name, count: definition.cost })}
      onPress={() => {
        if (addEffect(channelId, definition) !== null) {
          haptics.playFeedback('tap');
        }
      }}
    >
      <EngineView
        target={{ kind: 'effect', channelId, effectType: definition.type }}
        className="flex-1"
      />
    </Tile>
  );
}

interface EffectEditorSheetProps {
  channelId: string;
  onClose: () => void;
}

/** Stays open after an add, so the tiles then preview the next effect of the chain. */
export function EffectEditorSheet({
  channelId,
  onClose,
}: EffectEditorSheetProps) {
  const { t } = useTranslation('effects');
  const [category, setCategory] = useState<EffectCategory>('parametric');
  useAudioDemand(category === 'audio');
  const hint =
    category === 'audio' || category === 'bpm' ? (
      <Text className="pb-3 text-[13px] text-typography-muted">
        {t(`editor.hints.${category}`)}
      </Text>
    ) : undefined;

  return (
    <Sheet
      title={t('addEffect')}
      isScrollable={false}
      footer={<ComputeMeter />}
      onClose={onClose}
    >
      <SubTabs
        options={EFFECT_CATEGORIES.map(value => ({
          value,
          label: t(`categories.${value}`),
        }))}
        value={category}
        onChange={setCategory}
      />
      <PreviewGrid
        key={category}
        items={EFFECT_DEFINITIONS.filter(
          definition => definition.category === category,
        )}
        minTileWidth={120}
        header={
          <View className="pt-3">
            {category === 'audio' && <MicrophoneNotice className="mb-3" />}
            {hint}
          </View>
        }
        renderTile={definition => (
          <EffectTile channelId={channelId} definition={definition} />
        )}
      />
    </Sheet>
  );
}
