import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips } from '@/src/components/ui/chips.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import {
  updateLaunchOptions,
  useLauncherStore,
} from '@/src/store/useLauncherStore';
import { LAUNCH_TIMINGS } from '@/src/types/launcher.type';
import { TransitionFields } from './transition-fields.component';

export function LaunchOptions() {
  const { t } = useTranslation('slideshow');
  const options = useLauncherStore(state => state.launchOptions);
  return (
    <>
      <SectionHeader title={t('launchSection')} />
      <View className="bg-surface px-4 py-2">
        <Chips
          label={t('timing.label')}
          options={LAUNCH_TIMINGS.map(timing => ({
            value: timing,
            label: t(`timing.${timing}`),
          }))}
          value={options.timing}
          onChange={timing => updateLaunchOptions({ timing })}
        />
        <TransitionFields
          transition={options.transition}
          onChange={transition => updateLaunchOptions({ transition })}
        />
      </View>
    </>
  );
}
