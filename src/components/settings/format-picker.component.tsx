import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Chips } from '@/src/components/ui/chips.component';
import { setFrameRate, setResolution } from '@/src/store/settings.actions';
import { selectSupports4k, useOutputStore } from '@/src/store/useOutputStore';
import {
  selectIsRecorderBusy,
  useRecordingStore,
} from '@/src/store/useRecordingStore';
import { useSettingsStore } from '@/src/store/useSettingsStore';
import { FRAME_RATES, RESOLUTIONS } from '@/src/types/settings.type';

/** Says why a choice is unavailable or not in effect. */
function useFormatHint(): string | null {
  const { t } = useTranslation('settings');
  const isRecorderBusy = useRecordingStore(selectIsRecorderBusy);
  const fallbackReason = useSettingsStore(state => state.fallbackReason);
  const supports4k = useOutputStore(selectSupports4k);
  if (isRecorderBusy) {
    return t('format.fixedWhileRecording');
  }
  if (fallbackReason) {
    return t(`fallbackHint.${fallbackReason}`);
  }
  return supports4k ? null : t('format.needs4kDisplay');
}

export function FormatPicker() {
  const { t } = useTranslation('settings');
  const { effectiveResolution, fps } = useSettingsStore();
  const supports4k = useOutputStore(selectSupports4k);
  const isRecorderBusy = useRecordingStore(selectIsRecorderBusy);
  const hint = useFormatHint();
  return (
    <View className="bg-surface px-4 py-2">
      <Chips
        label={t('format.resolution')}
        options={RESOLUTIONS.map(value => ({
          value,
          label: t(`resolution.${value}`),
          isDimmed:
            value !== effectiveResolution &&
            (isRecorderBusy || (value === '4k' && !supports4k)),
        }))}
        value={effectiveResolution}
        onChange={setResolution}
      />
      <Chips
        label={t('format.frameRate')}
        options={FRAME_RATES.map(value => ({
          value,
          label: t('format.fps', { fps: value }),
          isDimmed: value !== fps && isRecorderBusy,
        }))}
        value={fps}
        onChange={setFrameRate}
      />
      {hint !== null && (
        <Text className="py-1 text-[13px] leading-[18px] text-typography-muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
