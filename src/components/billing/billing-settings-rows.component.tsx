import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/src/components/ui/list-row.component';
import { Spinner } from '@/src/components/ui/spinner.component';
import { useRestorePurchases } from '@/src/hooks/useRestorePurchases';
import { useBillingStore } from '@/src/store/useBillingStore';

export function BillingSettingsRows() {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const premium = useBillingStore(state => state.premium);
  const { isRestoring, startRestore } = useRestorePurchases();
  const idleSubtitle = t(premium ? 'restore.active' : 'restore.hint');

  return (
    <>
      <ListRow
        icon="heart-outline"
        title={t('tip.title')}
        subtitle={t('tip.rowSubtitle')}
        hasChevron
        onPress={() => navigation.navigate('Tip')}
      />
      <ListRow
        icon="restore"
        title={t('restore.title')}
        subtitle={isRestoring ? t('restore.restoring') : idleSubtitle}
        isDisabled={isRestoring}
        onPress={startRestore}
        right={isRestoring && <Spinner />}
      />
    </>
  );
}
