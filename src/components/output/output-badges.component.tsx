import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/src/components/ui/badge.component';
import { useRecordingElapsedSec } from '@/src/hooks/useRecordingElapsedSec';
import { formatDuration } from '@/src/libs/text/format-duration';
import { useOutputStore } from '@/src/store/useOutputStore';
import { useSettingsStore } from '@/src/store/useSettingsStore';
import { useShowHealthStore } from '@/src/store/useShowHealthStore';
import { getDisplayIcon, getDisplayName } from './display-labels';

function DisplayBadge() {
  const { t } = useTranslation(['output', 'settings']);
  const display = useOutputStore(state => state.activeDisplay);
  const resolution = useSettingsStore(state => state.effectiveResolution);
  const fps = useSettingsStore(state => state.fps);
  if (!display) {
    return (
      <Badge
        shape="pill"
        icon="projector-off"
        iconColor="typography-muted"
        label={t('noDisplay')}
      />
    );
  }
  return (
    <Badge
      shape="pill"
      icon={getDisplayIcon(display)}
      iconColor="secondary"
      label={t('badge', {
        name: getDisplayName(display),
        resolution: t(`settings:resolution.${resolution}`),
        fps,
      })}
    />
  );
}

function RecordingBadge() {
  const { t } = useTranslation('recordings');
  const elapsedSec = useRecordingElapsedSec();
  if (elapsedSec === null) {
    return null;
  }
  const time = formatDuration(elapsedSec);
  return (
    <View accessible role="timer" aria-label={t('elapsed', { time })}>
      <Badge shape="pill" icon="record" iconColor="error" label={time} />
    </View>
  );
}

/** Shown only while the device is hot or misses its frame rate. */
function HealthBadges() {
  const { t } = useTranslation('output');
  const thermalState = useShowHealthStore(state => state.thermalState);
  const slowFps = useShowHealthStore(({ load, measuredFps }) =>
    load.isSlow && load.level > 0 ? measuredFps : null,
  );
  const isHot = thermalState === 'serious' || thermalState === 'critical';
  return (
    <View className="flex-row gap-1.5">
      {isHot && (
        <Badge
          shape="pill"
          icon="thermometer-alert"
          iconColor="warning"
          label={t(`health.thermal.${thermalState}`)}
        />
      )}
      {slowFps !== null && (
        <Badge
          shape="pill"
          icon="speedometer-slow"
          iconColor="warning"
          label={t('health.fps', { measuredFps: Math.round(slowFps) })}
        />
      )}
    </View>
  );
}

/** Lies over the master preview and takes no touches. */
export function OutputBadges() {
  return (
    <View className="gap-1.5" style={{ pointerEvents: 'none' }}>
      <View className="flex-row justify-between gap-2">
        <DisplayBadge />
        <RecordingBadge />
      </View>
      <HealthBadges />
    </View>
  );
}
