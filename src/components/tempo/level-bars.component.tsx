import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { BandLevels } from '@/src/libs/audio/band-analyser';
import colors from '@/src/libs/theme/colors.json';
import { audioLevelStore } from '@/src/store/useSensorStore';
import { AUDIO_BANDS, type AudioBand } from '@/src/types/slider.type';

interface LevelBarProps {
  band: AudioBand;
  hasLabel: boolean;
  levels: SharedValue<BandLevels>;
}

function LevelBar({ band, hasLabel, levels }: LevelBarProps) {
  const { t } = useTranslation('tempo');
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(levels.get()[band] - 1) * 100}%` }],
  }));
  return (
    <View className="flex-1 gap-1">
      <View className="h-2 overflow-hidden rounded-full bg-track">
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      {hasLabel && (
        <Text numberOfLines={1} className="text-xs text-typography-muted">
          {t(`band.${band}`)}
        </Text>
      )}
    </View>
  );
}

/** The live band levels, with no React render per buffer. */
export function LevelBars({ hasLabels = true }: { hasLabels?: boolean }) {
  const { t } = useTranslation('tempo');
  const levels = useSharedValue(audioLevelStore.getState());
  useEffect(
    () => audioLevelStore.subscribe(nextLevels => levels.set(nextLevels)),
    [levels],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('meter.label')}
      className="flex-row gap-2 py-2"
    >
      {AUDIO_BANDS.map(band => (
        <LevelBar key={band} band={band} hasLabel={hasLabels} levels={levels} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, borderRadius: 4, backgroundColor: colors.secondary },
});
