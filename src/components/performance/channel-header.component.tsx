import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/ui/icon-button.component';
import { useChannelSource } from '@/src/hooks/useChannelSource';
import { useChannelValue } from '@/src/hooks/useChannelValue';
import { useChannelName } from '@/src/hooks/useChannelName';
import { toggleMute, togglePause } from '@/src/store/channel.actions';
import { ChannelMenuSheet } from './channel-menu-sheet.component';
import { PanelHeader } from './panel-header.component';

export function ChannelHeader({ channelId }: { channelId: string }) {
  const { t } = useTranslation('performance');
  const name = useChannelName(channelId);
  const { isClip, sourceType } = useChannelSource(channelId);
  const isMuted = useChannelValue(channelId, channel => channel.muted);
  const isPaused = useChannelValue(channelId, channel => channel.isPaused);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const canPause =
    isClip || sourceType === 'generator' || sourceType === 'countdown';
  return (
    <PanelHeader title={name}>
      {canPause && (
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          color={isPaused ? 'secondary' : undefined}
          label={t(isPaused ? 'channel.play' : 'channel.pause')}
          onPress={() => togglePause(channelId)}
        />
      )}
      <IconButton
        icon={isMuted ? 'eye-off' : 'eye-outline'}
        color={isMuted ? 'warning' : undefined}
        label={t(isMuted ? 'channel.unmute' : 'channel.mute')}
        onPress={() => toggleMute(channelId)}
      />
      <IconButton
        icon="dots-horizontal"
        label={t('channel.menu')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ChannelMenuSheet
          channelId={channelId}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </PanelHeader>
  );
}
