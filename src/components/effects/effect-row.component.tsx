import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { DragHandle } from '@/src/components/ui/drag-handle.component';
import { Icon } from '@/src/components/ui/icon.component';
import { Switch } from '@/src/components/ui/switch.component';
import { findEffectDefinition } from '@/src/engine/effects/catalog';
import { getEffectName } from '@/src/libs/effect/effect-names';
import { moveEffect, toggleEffectBypass } from '@/src/store/effect.actions';
import type { Effect } from '@/src/types/effect.type';

interface EffectRowProps {
  effect: Effect;
  effectIndex: number;
  onOpen: () => void;
}

export function EffectRow({ effect, effectIndex, onOpen }: EffectRowProps) {
  const { t } = useTranslation('effects');
  const isKnown = findEffectDefinition(effect.type) !== undefined;
  const isActive = isKnown && !effect.bypass;
  const isModulated = Object.values(effect.params).some(
    slider => slider.modulation !== null,
  );
  const name = getEffectName(effect.type);
  const subtitle = isKnown
    ? t(effect.bypass ? 'chain.bypassedSummary' : 'chain.summary', {
        category: t(`categories.${effect.category}`),
        count: effect.cost,
      })
    : t('unknown.title');

  return (
    <View className="pb-1.5">
      <View
        className={`flex-row items-center rounded-xl pr-3 ${isActive ? 'bg-surface-raised' : 'bg-surface-raised/50'}`}
      >
        <DragHandle
          name={name}
          onMove={offset => moveEffect(effect.id, effectIndex + offset)}
        />
        <Pressable
          role="button"
          aria-label={`${name}, ${subtitle}`}
          onPress={onOpen}
          className="min-h-[52px] flex-1 flex-row items-center gap-2 py-1.5 pr-3 active:opacity-60"
        >
          <View className="flex-1">
            <Text
              numberOfLines={1}
              className={`text-[15px] font-semibold ${isActive ? 'text-typography' : 'text-typography-muted'}`}
            >
              {name}
            </Text>
            <Text className="text-xs text-typography-muted">{subtitle}</Text>
          </View>
          {isModulated && <Icon name="sine-wave" size={17} color="tertiary" />}
          <Icon
            name={isKnown ? 'tune-variant' : 'help-circle-outline'}
            size={18}
            color={isKnown ? 'typography-muted' : 'warning'}
          />
        </Pressable>
        {isKnown && (
          <Switch
            label={t('chain.enable', { name })}
            value={!effect.bypass}
            onChange={() => toggleEffectBypass(effect.id)}
          />
        )}
      </View>
    </View>
  );
}
