import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useComputeBudget } from '@/src/hooks/useComputeBudget';
import { ProgressBar } from './progress-bar.component';
import { TABULAR_DIGITS } from './text-styles';

const WARNING_FRACTION = 0.8;

export function ComputeMeter({ className = '' }: { className?: string }) {
  const { t } = useTranslation();
  const { cost, limit } = useComputeBudget();
  const isNearlyFull = cost / limit > WARNING_FRACTION;
  const label = t('computeUsage', { cost, limit });
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        className={`text-xs ${isNearlyFull ? 'text-warning' : 'text-typography-muted'}`}
        style={TABULAR_DIGITS}
      >
        {label}
      </Text>
      <ProgressBar
        label={label}
        progress={cost / limit}
        color={isNearlyFull ? 'warning' : 'secondary'}
      />
    </View>
  );
}
