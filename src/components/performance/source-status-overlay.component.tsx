import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import {
  Icon,
  type ColorToken,
  type IconName,
} from '@/src/components/ui/icon.component';
import { ProgressBar } from '@/src/components/ui/progress-bar.component';
import { Spinner } from '@/src/components/ui/spinner.component';
import type { SourceStatus } from '@/src/types/source.type';

export const STATUS_ICONS: Record<
  Exclude<SourceStatus['state'], 'loading' | 'ready'>,
  { icon: IconName; color: ColorToken }
> = {
  downloading: { icon: 'cloud-download-outline', color: 'secondary' },
  missing: { icon: 'link-variant-off', color: 'warning' },
  permissionDenied: { icon: 'lock-outline', color: 'warning' },
  deviceUnavailable: { icon: 'camera-off-outline', color: 'warning' },
  reconnecting: { icon: 'wifi-sync', color: 'warning' },
  accessCodeRejected: { icon: 'key-alert-outline', color: 'warning' },
  failed: { icon: 'alert-circle-outline', color: 'error' },
};

/** Covers a channel preview whose source is not playing. */
export function SourceStatusOverlay({ status }: { status: SourceStatus }) {
  const { t } = useTranslation('performance');
  if (status.state === 'ready') {
    return null;
  }
  if (status.state === 'loading') {
    return (
      <View className="absolute inset-0 items-center justify-center">
        <Spinner />
      </View>
    );
  }
  const { icon, color } = STATUS_ICONS[status.state];
  const label = t(`status.${status.state}`);
  return (
    <View className="absolute inset-0 items-center justify-center gap-0.5 bg-surface/95 px-0.5">
      <Icon name={icon} size={18} color={color} />
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        className="text-[10px] font-semibold text-typography"
      >
        {label}
      </Text>
      {status.state === 'downloading' && (
        <View className="absolute inset-x-0 bottom-0">
          <ProgressBar label={label} progress={status.progress} />
        </View>
      )}
    </View>
  );
}
