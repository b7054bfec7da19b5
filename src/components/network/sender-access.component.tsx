import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/src/components/ui/button.component';
import { ConfirmSheet } from '@/src/components/ui/confirm-sheet.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { TABULAR_DIGITS } from '@/src/components/ui/text-styles';
import { useServices } from '@/src/hooks/useServices';
import {
  formatAccessCode,
  generateAccessCode,
} from '@/src/libs/stream/access-code';
import { formatStreamUrl } from '@/src/libs/stream/stream-protocol';
import { setAccessCode, useNetworkStore } from '@/src/store/useNetworkStore';

/** Neither platform reports a new USB or Wi-Fi address to us. */
const ADDRESS_POLL_INTERVAL_MS = 2000;
const BLOCK_CLASSES = 'border-t border-surface-raised bg-surface px-4 py-3';
const LABEL_CLASSES = 'text-[13px] leading-[18px] text-typography-muted';

function AccessCodeBlock({ accessCode }: { accessCode: string }) {
  const { t } = useTranslation('network');
  const { secureRandom } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View
      className={`flex-row flex-wrap items-center justify-between gap-2 ${BLOCK_CLASSES}`}
    >
      <View
        accessible
        aria-label={t('access.codeLabel', {
          digits: [...accessCode].join(' '),
        })}
      >
        <Text className={LABEL_CLASSES}>{t('access.code')}</Text>
        <Text
          selectable
          className="text-[26px] font-bold leading-8 tracking-[1px] text-typography"
          style={TABULAR_DIGITS}
        >
          {formatAccessCode(accessCode)}
        </Text>
      </View>
      <Button
        variant="outline"
        label={t('access.newCode')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('access.confirmTitle')}
          message={t('access.confirmMessage')}
          confirmLabel={t('access.newCode')}
          onConfirm={() => setAccessCode(generateAccessCode(secureRandom))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

function AddressBlock({
  port,
  accessCode,
}: {
  port: number;
  accessCode: string;
}) {
  const { t } = useTranslation('network');
  const { tcp, clock } = useServices();
  const [addresses, setAddresses] = useState(() => tcp.listLocalAddresses());

  useFocusEffect(
    useCallback(
      () =>
        clock.setInterval(
          () => setAddresses(tcp.listLocalAddresses()),
          ADDRESS_POLL_INTERVAL_MS,
        ),
      [tcp, clock],
    ),
  );

  if (addresses.length === 0) {
    return (
      <ListRow
        icon="wifi-off"
        tone="warning"
        title={t('access.offlineTitle')}
        subtitle={t('access.offlineHint', { port })}
      />
    );
  }
  return (
    <View className={`gap-1 ${BLOCK_CLASSES}`}>
      <Text className={LABEL_CLASSES}>{t('access.address')}</Text>
      {addresses.map(({ host, interfaceName }) => (
        <Text
          key={`${interfaceName} ${host}`}
          selectable
          className="text-sm font-semibold text-secondary"
        >
          {formatStreamUrl({ host, port }, accessCode)}
        </Text>
      ))}
    </View>
  );
}

/** What a viewer needs in order to connect. Empty while the sender is not listening. */
export function SenderAccess() {
  const { t } = useTranslation('network');
  const status = useNetworkStore(state => state.senderStatus);
  const accessCode = useNetworkStore(state => state.accessCode);
  if (status.state !== 'listening' || !accessCode) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('access.title')} />
      <AccessCodeBlock accessCode={accessCode} />
      <AddressBlock port={status.port} accessCode={accessCode} />
    </>
  );
}
