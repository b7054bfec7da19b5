import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { RoundButton } from '@/src/components/ui/round-button.component';
import { TABULAR_DIGITS } from '@/src/components/ui/text-styles';
import { scaleQuad } from '@/src/libs/mapping/quad';
import { nudgeCorner } from '@/src/store/mapping.actions';
import { useOutputStore } from '@/src/store/useOutputStore';
import { CORNER_NAMES, type MappingQuad } from '@/src/types/mapping.type';
import type { IdentifiedDisplay } from '@/src/types/output.type';
import { DIRECTIONS } from './directions';

interface NudgeControlsProps {
  display: IdentifiedDisplay;
  mapping: MappingQuad;
}

export function NudgeControls({ display, mapping }: NudgeControlsProps) {
  const { t } = useTranslation('output');
  const cornerIndex = useOutputStore(state => state.activeCornerIndex);
  const { x, y } = scaleQuad(mapping.corners, display.nativeSize)[cornerIndex];
  return (
    <View className="w-full flex-row items-center justify-center gap-2 px-4">
      <View accessible className="w-24 shrink">
        <Text className="text-[13px] text-typography-muted">
          {t(`corner.${CORNER_NAMES[cornerIndex]}`)}
        </Text>
        <Text
          className="text-sm font-semibold text-typography"
          style={TABULAR_DIGITS}
        >
          {t('mapping.position', { x: Math.round(x), y: Math.round(y) })}
        </Text>
      </View>
      {DIRECTIONS.map(direction => (
        <RoundButton
          key={direction.name}
          icon={`chevron-${direction.name}`}
          label={t(`nudge.${direction.name}`)}
          isDisabled={mapping.isLocked}
          onPress={() => nudgeCorner(display, cornerIndex, direction)}
        />
      ))}
    </View>
  );
}
