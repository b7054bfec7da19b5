import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { EngineView } from '@/src/components/engine/engine-view.component';
import { OutputBadges } from '@/src/components/output/output-badges.component';
import { Badge } from '@/src/components/ui/badge.component';
import { selectChannel } from '@/src/store/channel.actions';
import { useChannelStore } from '@/src/store/useChannelStore';
import { useMasterStore } from '@/src/store/useMasterStore';
import type { Size } from '@/src/types/common.type';

interface MasterPreviewProps {
  size: Size;
  /** False while the page is hidden, so the engine draws no preview. */
  isLive: boolean;
}

export function MasterPreview({ size, isLive }: MasterPreviewProps) {
  const { t } = useTranslation('performance');
  const isEmpty = useChannelStore(state => state.channels.length === 0);
  const hasSelection = useChannelStore(
    state => state.selectedChannelId !== null,
  );
  const isBlackout = useMasterStore(state => state.isBlackout);
  const isFrozen = useMasterStore(state => state.isFrozen);
  const selectionClasses =
    isEmpty || hasSelection
      ? 'border border-surface-raised'
      : 'border-2 border-primary';
  return (
    <View
      className="self-center overflow-hidden rounded-xl bg-black"
      style={size}
    >
      <Pressable
        testID="master-preview"
        role="button"
        aria-label={t('master.previewLabel')}
        accessibilityHint={t('master.previewHint')}
        onPress={() => selectChannel(null)}
        className="flex-1"
      >
        <View pointerEvents="none" className="flex-1">
          {isLive && (
            <EngineView target={{ kind: 'master' }} className="flex-1" />
          )}
        </View>
      </Pressable>
      <View
        pointerEvents="none"
        className={`absolute inset-0 items-center justify-center rounded-xl ${isBlackout ? 'border-2 border-error' : selectionClasses}`}
      >
        {isEmpty && (
          <Text className="text-[13px] text-typography-muted">
            {t('empty.preview')}
          </Text>
        )}
        <View className="absolute bottom-2 left-2 flex-row gap-1.5">
          {isBlackout && (
            <Badge
              shape="pill"
              icon="eye-off"
              iconColor="error"
              label={t('master.blackout')}
            />
          )}
          {isFrozen && (
            <Badge
              shape="pill"
              icon="snowflake"
              iconColor="secondary"
              label={t('master.frozen')}
            />
          )}
        </View>
      </View>
      <View pointerEvents="box-none" className="absolute inset-0 p-2">
        <OutputBadges />
      </View>
    </View>
  );
}
