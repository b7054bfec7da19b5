import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { EngineView } from '@/src/components/engine/engine-view.component';
import { Button } from '@/src/components/ui/button.component';
import { Icon } from '@/src/components/ui/icon.component';
import { useChannelIndex } from '@/src/hooks/useChannelValue';
import { useChannelName } from '@/src/hooks/useChannelName';
import { selectChannel } from '@/src/store/channel.actions';
import { useChannelStore } from '@/src/store/useChannelStore';

interface TargetProps {
  name: string;
  picture: ReactNode;
}

function Target({ name, picture }: TargetProps) {
  const { t } = useTranslation('library');
  return (
    <>
      {picture}
      <View accessible className="flex-1 flex-row flex-wrap">
        <Text className="text-[13px] text-typography-muted">
          {t('target.loadsInto')}{' '}
        </Text>
        <Text
          numberOfLines={1}
          className="shrink text-[13px] font-bold text-typography"
        >
          {name}
        </Text>
      </View>
    </>
  );
}

function ChannelTarget({ channelId }: { channelId: string }) {
  const { t } = useTranslation('library');
  const isFocused = useIsFocused();
  const name = useChannelName(channelId);
  const channelIndex = useChannelIndex(channelId);
  return (
    <>
      <Target
        name={t('target.channel', { number: channelIndex + 1, name })}
        picture={
          <View className="h-[27px] w-12 overflow-hidden rounded bg-black">
            {isFocused && (
              <EngineView
                target={{ kind: 'channel', channelId }}
                className="flex-1"
              />
            )}
          </View>
        }
      />
      <Button
        variant="text"
        label={t('target.newChannel')}
        onPress={() => selectChannel(null)}
        className="-mr-2"
      />
    </>
  );
}

/** Shows which channel the next tap loads into. */
export function LoadTargetBar() {
  const { t } = useTranslation('library');
  const channelId = useChannelStore(state => state.selectedChannelId);
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 px-3">
      {channelId === null ? (
        <Target
          name={t('target.aNewChannel')}
          picture={
            <View className="h-[27px] w-12 items-center justify-center rounded border border-dashed border-typography-muted/60">
              <Icon name="plus" size={16} color="secondary" />
            </View>
          }
        />
      ) : (
        <ChannelTarget channelId={channelId} />
      )}
    </View>
  );
}
