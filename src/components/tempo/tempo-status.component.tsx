import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { ProgressBar } from '@/src/components/ui/progress-bar.component';
import {
  MAX_FONT_SCALE,
  TABULAR_DIGITS,
} from '@/src/components/ui/text-styles';
import {
  selectBpmText,
  selectTempoStatus,
  useTempoStore,
} from '@/src/store/useTempoStore';
import { BeatDots } from './beat-dots.component';

/** The tempo, the beat and how sure the automatic source is. */
export function TempoStatus() {
  const { t } = useTranslation('tempo');
  const bpmText = useTempoStore(selectBpmText);
  const status = useTempoStore(selectTempoStatus);
  const confidence = useTempoStore(state => state.confidence);
  const isLocked = status === 'locked';
  return (
    <View className="items-center gap-3 px-4 pb-1 pt-5">
      <View accessible className="flex-row items-baseline gap-2">
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="text-[52px] font-bold leading-[60px] text-typography"
          style={TABULAR_DIGITS}
        >
          {bpmText}
        </Text>
        <Text className="text-base font-semibold text-typography-muted">
          {t('bpm')}
        </Text>
      </View>
      <BeatDots dotSize={14} />
      <Text
        aria-live="polite"
        className={`text-center text-sm ${isLocked ? 'font-semibold text-secondary' : 'text-typography-muted'}`}
      >
        {t(`status.${status}`)}
      </Text>
      <View className="h-1 w-40">
        {status !== 'manual' && (
          <ProgressBar
            label={t('status.confidence')}
            progress={confidence}
            color={isLocked ? 'secondary' : 'warning'}
          />
        )}
      </View>
    </View>
  );
}
