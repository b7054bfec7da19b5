import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { Button } from '@/src/components/ui/button.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { useChannelEffects } from '@/src/hooks/useChannelEffects';
import { useReorderPanGesture } from '@/src/hooks/useReorderPanGesture';
import { useServices } from '@/src/hooks/useServices';
import { moveEffect } from '@/src/store/effect.actions';
import { EffectEditorSheet } from './effect-editor-sheet.component';
import { EffectRow } from './effect-row.component';
import { EffectSheet } from './effect-sheet.component';

export function EffectChain({ channelId }: { channelId: string }) {
  const { t } = useTranslation('effects');
  const { haptics } = useServices();
  const effects = useChannelEffects(channelId);
  const panGesture = useReorderPanGesture();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const [openEffectId, setOpenEffectId] = useState<string | null>(null);
  const openEffectIndex = effects.findIndex(({ id }) => id === openEffectId);

  return (
    <View>
      <SectionHeader title={t('chain.title')} isInset={false} />
      {effects.length === 0 ? (
        <Text className="text-[13px] text-typography-muted">
          {t('chain.empty')}
        </Text>
      ) : (
        <ReorderableList
          data={effects}
          keyExtractor={effect => effect.id}
          scrollEnabled={false}
          // A lifted row is wider than the list.
          style={{ overflow: 'visible' }}
          initialNumToRender={effects.length}
          panGesture={panGesture}
          onReorder={({ from, to }) => {
            haptics.playFeedback('drop');
            moveEffect(effects[from].id, to);
          }}
          renderItem={({ item, index }) => (
            <EffectRow
              effect={item}
              effectIndex={index}
              onOpen={() => setOpenEffectId(item.id)}
            />
          )}
        />
      )}
      <Button
        variant="text"
        icon="plus"
        label={t('addEffect')}
        onPress={() => setIsEditorOpen(true)}
        className="-ml-2 self-start"
      />
      {isEditorOpen && (
        <EffectEditorSheet
          channelId={channelId}
          onClose={() => setIsEditorOpen(false)}
        />
      )}
      {openEffectIndex >= 0 && (
        <EffectSheet
          effect={effects[openEffectIndex]}
          effectIndex={openEffectIndex}
          effectCount={effects.length}
          onClose={() => setOpenEffectId(null)}
        />
      )}
    </View>
  );
}
