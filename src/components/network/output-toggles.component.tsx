import { useTranslation } from 'react-i18next';
import { Linking, Pressable, Text, View } from 'react-native';
import { ListRow } from '@/src/components/ui/list-row.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { useServices } from '@/src/hooks/useServices';
import {
  setNdiEnabled,
  setSenderEnabled,
  setSyphonEnabled,
  useNetworkStore,
} from '@/src/store/useNetworkStore';

const NDI_URL = 'https://ndi.video';

function useHasSenderFailed(): boolean {
  return useNetworkStore(state => state.senderStatus.state === 'failed');
}

function SenderToggle() {
  const { t } = useTranslation('network');
  const isEnabled = useNetworkStore(state => state.isSenderEnabled);
  const hasFailed = useHasSenderFailed() && isEnabled;
  const count = useNetworkStore(
    state => state.viewers.filter(({ kind }) => kind !== 'syphonHelper').length,
  );

  function describeState(): string {
    if (!isEnabled) {
      return t('sender.off');
    }
    if (hasFailed) {
      return t('sender.failed');
    }
    return count > 0 ? t('sender.sending', { count }) : t('sender.waiting');
  }

  return (
    <ListRow
      icon="access-point"
      tone={hasFailed ? 'warning' : 'primary'}
      title={t('sender.title')}
      subtitle={describeState()}
      toggle={{ value: isEnabled, onChange: setSenderEnabled }}
    />
  );
}

function SyphonToggle() {
  const { t } = useTranslation('network');
  const isEnabled = useNetworkStore(state => state.isSyphonEnabled);
  const hasFailed = useHasSenderFailed() && isEnabled;
  const helperName = useNetworkStore(state => {
    const helper = state.viewers.find(({ kind }) => kind === 'syphonHelper');
    return helper && (helper.name || helper.host);
  });

  function describeState(): string {
    if (!isEnabled) {
      return t('syphon.off');
    }
    if (hasFailed) {
      return t('sender.failed');
    }
    return helperName
      ? t('syphon.linked', { name: helperName })
      : t('syphon.waiting');
  }

  return (
    <ListRow
      icon="laptop"
      tone={hasFailed ? 'warning' : 'primary'}
      title={t('syphon.title')}
      subtitle={describeState()}
      toggle={{ value: isEnabled, onChange: setSyphonEnabled }}
    />
  );
}

function NdiToggle() {
  const { t } = useTranslation('network');
  const { ndi } = useServices();
  const isEnabled = useNetworkStore(state => state.isNdiEnabled);
  const status = useNetworkStore(state => state.ndiStatus);

  function describeState(): string {
    if (!ndi.isAvailable) {
      return t('ndi.unavailable');
    }
    if (status.state !== 'running') {
      return t(`ndi.${status.state}`);
    }
    return status.receiverCount > 0
      ? t('ndi.sending', { count: status.receiverCount })
      : t('ndi.waiting');
  }

  return (
    <ListRow
      icon="video-wireless-outline"
      tone={status.state === 'failed' ? 'warning' : 'primary'}
      title={t('ndi.title')}
      subtitle={describeState()}
      isDisabled={!ndi.isAvailable}
      toggle={{ value: isEnabled, onChange: setNdiEnabled }}
    />
  );
}

/** The NDI licence requires this notice and link beside the control. */
function NdiNotice() {
  const { t } = useTranslation('network');
  return (
    <View className="flex-row items-center gap-3 px-4">
      <Text className="flex-1 py-2 text-xs text-typography-muted">
        {t('ndi.trademark')}
      </Text>
      <Pressable
        role="link"
        onPress={() => Linking.openURL(NDI_URL)}
        className="min-h-11 justify-center active:opacity-60"
      >
        <Text className="text-[13px] font-semibold text-secondary">
          {t('ndi.link')}
        </Text>
      </Pressable>
    </View>
  );
}

export function OutputToggles() {
  const { t } = useTranslation('network');
  return (
    <>
      <SectionHeader title={t('outputs')} />
      <SenderToggle />
      <SyphonToggle />
      <NdiToggle />
      <NdiNotice />
    </>
  );
}
