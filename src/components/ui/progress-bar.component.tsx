import { View } from 'react-native';
import { clamp } from '@/src/libs/math/clamp';
import colors from '@/src/libs/theme/colors.json';
import type { ColorToken } from './icon.component';

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** 0..1 */
  progress: number;
  color?: ColorToken;
}

export function ProgressBar({
  label,
  progress,
  color = 'secondary',
}: ProgressBarProps) {
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-track"
    >
      <View
        className="h-1 rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
