import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { ListRow } from '@/src/components/ui/list-row.component';
import { useNetworkStore } from '@/src/store/useNetworkStore';

export function NetworkSettingsRow() {
  const { t } = useTranslation('network');
  const navigation = useNavigation();
  const summaryParts = useNetworkStore(
    useShallow(state =>
      [
        state.isSenderEnabled && t('summary.sender'),
        state.isSyphonEnabled && t('summary.syphon'),
        state.isNdiEnabled && t('summary.ndi'),
        state.viewers.length > 0 &&
          t('summary.viewers', { count: state.viewers.length }),
        state.peers.length > 0 &&
          t('summary.peers', { count: state.peers.length }),
      ].filter(Boolean),
    ),
  );
  return (
    <ListRow
      icon="lan"
      title={t('title')}
      subtitle={summaryParts.join(' · ') || t('summary.idle')}
      hasChevron
      onPress={() => navigation.navigate('Network')}
    />
  );
}
