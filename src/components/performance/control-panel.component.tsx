import { useNavigation } from '@react-navigation/native';
import { memo, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SlideshowBar } from '@/src/components/slideshow/slideshow-bar.component';
import { Button } from '@/src/components/ui/button.component';
import { ComputeMeter } from '@/src/components/ui/compute-meter.component';
import { EmptyState } from '@/src/components/ui/empty-state.component';
import { ErrorBoundary } from '@/src/components/ui/error-boundary.component';
import { RoundButton } from '@/src/components/ui/round-button.component';
import { useComputeBudget } from '@/src/hooks/useComputeBudget';
import { CHANNEL_COST } from '@/src/libs/budget/budget';
import { addChannel } from '@/src/store/channel.actions';
import { undoLastEdit } from '@/src/store/undo.actions';
import { useChannelStore } from '@/src/store/useChannelStore';
import { ChannelControls } from './channel-controls.component';
import { ChannelHeader } from './channel-header.component';
import { MasterControls } from './master-controls.component';
import { PanelHeader } from './panel-header.component';

/** The greyed button still takes a tap, so that the refusal can say what is missing. */
function AddSlotBar({ children }: PropsWithChildren) {
  const { t } = useTranslation('performance');
  const { cost, limit } = useComputeBudget();
  return (
    <View className="flex-row items-center gap-2 border-t border-surface-raised py-1.5 pl-4 pr-3">
      <Button
        variant={cost + CHANNEL_COST > limit ? 'muted' : 'outline'}
        icon="plus"
        label={t('addSlot')}
        onPress={addChannel}
      />
      <ComputeMeter className="flex-1" />
      {children}
    </View>
  );
}

function EmptyPanel() {
  const { t } = useTranslation(['performance', 'common']);
  const navigation = useNavigation();
  const canUndo = useChannelStore(state => state.undoEntries.length > 0);
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        icon="layers-triple-outline"
        title={t('empty.title')}
        hint={t('empty.hint')}
        action={{
          label: t('empty.action'),
          onPress: () => navigation.navigate('Library'),
        }}
      >
        {canUndo && (
          <Button
            variant="text"
            icon="undo"
            label={t('common:undo')}
            onPress={undoLastEdit}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}

/** The controls of the selected channel, or of the master when none is selected. */
export const ControlPanel = memo(function ControlPanel() {
  const { t } = useTranslation('performance');
  const isEmpty = useChannelStore(state => state.channels.length === 0);
  const channelId = useChannelStore(state => state.selectedChannelId);
  const scrollRef = useRef<ScrollView>(null);
  if (isEmpty) {
    return <EmptyPanel />;
  }
  return (
    <>
      <SlideshowBar />
      {channelId === null ? (
        <PanelHeader title={t('master.title')} />
      ) : (
        <ChannelHeader key={channelId} channelId={channelId} />
      )}
      {/* Channels share one scroll position, so the same control stays under the finger. */}
      <ScrollView
        key={channelId === null ? 'master' : 'channel'}
        ref={scrollRef}
        testID="control-panel"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4 pb-2"
      >
        <ErrorBoundary key={channelId}>
          {channelId === null ? (
            <MasterControls />
          ) : (
            <ChannelControls channelId={channelId} />
          )}
        </ErrorBoundary>
      </ScrollView>
      <AddSlotBar>
        {channelId !== null && (
          <RoundButton
            icon="auto-fix"
            iconColor="secondary"
            label={t('showEffects')}
            onPress={() => scrollRef.current?.scrollToEnd()}
          />
        )}
      </AddSlotBar>
    </>
  );
});
