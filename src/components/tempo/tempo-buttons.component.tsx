import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  canMultiplyBpm,
  multiplyBpm,
  NUDGE_STEP_MS,
  nudgeTempo,
  resyncTempo,
} from '@/src/store/tempo.actions';
import { selectBpmText, useTempoStore } from '@/src/store/useTempoStore';
import { BpmEntrySheet } from './bpm-entry-sheet.component';
import { TempoButton } from './tempo-button.component';

/** The first row changes the tempo, and the second moves the beat. */
export function TempoButtons() {
  const { t } = useTranslation('tempo');
  const bpm = useTempoStore(selectBpmText);
  const canHalve = useTempoStore(({ beatClock }) =>
    canMultiplyBpm(beatClock.bpm, 0.5),
  );
  const canDouble = useTempoStore(({ beatClock }) =>
    canMultiplyBpm(beatClock.bpm, 2),
  );
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  return (
    <View className="gap-1.5 py-1">
      <View className="flex-row gap-1.5">
        <TempoButton
          label={t('tools.halve')}
          accessibilityLabel={t('tools.halveLabel')}
          isDisabled={!canHalve}
          onPress={timeMs => multiplyBpm(0.5, timeMs)}
        />
        <TempoButton
          isWide
          icon="pencil-outline"
          label={t('tools.entry', { bpm })}
          accessibilityLabel={t('tools.entryLabel', { bpm })}
          onPress={() => setIsEntryOpen(true)}
        />
        <TempoButton
          label={t('tools.double')}
          accessibilityLabel={t('tools.doubleLabel')}
          isDisabled={!canDouble}
          onPress={timeMs => multiplyBpm(2, timeMs)}
        />
      </View>
      <View className="flex-row gap-1.5">
        <TempoButton
          label={t('tools.earlier')}
          accessibilityLabel={t('tools.earlierLabel')}
          onPress={() => nudgeTempo(NUDGE_STEP_MS)}
        />
        <TempoButton
          isWide
          icon="restart"
          label={t('tools.resync')}
          accessibilityLabel={t('tools.resyncLabel')}
          onPress={resyncTempo}
        />
        <TempoButton
          label={t('tools.later')}
          accessibilityLabel={t('tools.laterLabel')}
          onPress={() => nudgeTempo(-NUDGE_STEP_MS)}
        />
      </View>
      {isEntryOpen && <BpmEntrySheet onClose={() => setIsEntryOpen(false)} />}
    </View>
  );
}
