import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { MappingButton } from '@/src/components/output/mapping-button.component';
import { RecordButton } from '@/src/components/output/record-button.component';
import { BpmReadout } from '@/src/components/tempo/bpm-readout.component';
import { RoundButton } from '@/src/components/ui/round-button.component';
import { useDoubleTap } from '@/src/hooks/useDoubleTap';
import { useServices } from '@/src/hooks/useServices';
import { toggleBlackout, useMasterStore } from '@/src/store/useMasterStore';
import { showNotice } from '@/src/store/useNoticeStore';

/** Long enough to hold the button and release it on the beat. */
const MAX_PRESS_MS = 10_000;

/** A gesture, not a press: React Native gives no press to a second finger while one holds a slider. */
function BlackoutButton() {
  const { t } = useTranslation('performance');
  const { haptics } = useServices();
  const isBlackout = useMasterStore(state => state.isBlackout);

  function handleTap() {
    haptics.playFeedback('tap');
    toggleBlackout();
  }

  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDuration: MAX_PRESS_MS,
    onActivate: handleTap,
  });
  return (
    <GestureDetector gesture={tapGesture}>
      <RoundButton
        role="switch"
        aria-checked={isBlackout}
        label={t('master.blackout')}
        icon={isBlackout ? 'eye-off' : 'eye-off-outline'}
        tone={isBlackout ? 'error' : 'neutral'}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={handleTap}
      />
    </GestureDetector>
  );
}

/** A single tap only shows a hint, so that a stray touch never hides the mixer during a show. */
function SettingsButton() {
  const { t } = useTranslation('performance');
  const navigation = useNavigation();
  const openSettings = () => navigation.navigate('Settings');
  const handleTap = useDoubleTap(openSettings, () =>
    showNotice({ tone: 'info', message: t('settings.hint') }),
  );
  return (
    <RoundButton
      label={t('settings.label')}
      icon="cog"
      onPress={handleTap}
      onLongPress={openSettings}
      accessibilityActions={[
        { name: 'activate' },
        { name: 'openSettings', label: t('settings.open') },
      ]}
      onAccessibilityAction={openSettings}
    />
  );
}

export function TransportRow() {
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <View className="flex-1">
        <BpmReadout />
      </View>
      <BlackoutButton />
      <MappingButton />
      <RecordButton />
      <SettingsButton />
    </View>
  );
}
