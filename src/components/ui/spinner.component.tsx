import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import colors from '@/src/libs/theme/colors.json';
import type { ColorToken } from './icon.component';

interface SpinnerProps {
  color?: ColorToken;
}

export function Spinner({ color = 'secondary' }: SpinnerProps) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} color={colors[color]} />;
}
