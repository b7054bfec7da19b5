import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import colors from '@/src/libs/theme/colors.json';
import type { ColorToken } from './icon.component';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorToken;
}

export function Spinner({ size = 'small', color = 'secondary' }: SpinnerProps) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size={size}
      color={colors[color]}
    />
  );
}
