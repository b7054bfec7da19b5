import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import {
  Icon,
  type ColorToken,
  type IconName,
} from '@/src/components/ui/icon.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { TABULAR_DIGITS } from '@/src/components/ui/text-styles';
import { useSettingsStore } from '@/src/store/useSettingsStore';
import {
  selectThrottleLevel,
  useShowHealthStore,
} from '@/src/store/useShowHealthStore';
import type { ThermalState } from '@/src/types/output.type';

const THERMAL_COLORS: Record<ThermalState, ColorToken> = {
  nominal: 'secondary',
  fair: 'secondary',
  serious: 'warning',
  critical: 'error',
};

interface MetricProps {
  icon: IconName;
  color: ColorToken;
  label: string;
  value: string;
}

function Metric({ icon, color, label, value }: MetricProps) {
  return (
    <View
      accessible
      className="flex-1 flex-row items-center gap-2 rounded-xl bg-surface-raised px-3 py-2"
    >
      <Icon name={icon} size={20} color={color} />
      <View className="flex-1">
        <Text className="text-xs text-typography-muted">{label}</Text>
        <Text
          className="text-sm font-semibold text-typography"
          style={TABULAR_DIGITS}
        >
          {value}
        </Text>
      </View>
    </View>
  );
}

export function ShowHealth() {
  const { t } = useTranslation('output');
  const fps = useSettingsStore(state => state.fps);
  const { measuredFps, load, thermalState } = useShowHealthStore();
  const throttleLevel = useShowHealthStore(selectThrottleLevel);
  return (
    <View>
      <SectionHeader title={t('health.title')} isInset={false} />
      <View className="mt-1 flex-row gap-2">
        <Metric
          icon="speedometer"
          color={load.isSlow ? 'warning' : 'secondary'}
          label={t('health.frameRate')}
          value={
            measuredFps === null
              ? t('health.measuring')
              : t('health.measuredFps', {
                  measuredFps: Math.round(measuredFps),
                  fps,
                })
          }
        />
        <Metric
          icon="thermometer"
          color={THERMAL_COLORS[thermalState]}
          label={t('health.temperature')}
          value={t(`health.thermal.${thermalState}`)}
        />
      </View>
      {throttleLevel !== 0 && (
        <Text className="mt-2 text-[13px] text-warning">
          {t(`health.throttle.${throttleLevel}`)}
        </Text>
      )}
    </View>
  );
}
