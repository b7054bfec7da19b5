import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/src/components/ui/button.component';
import { EmptyState } from '@/src/components/ui/empty-state.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { usePurchases } from '@/src/hooks/usePurchases';
import { useRestorePurchases } from '@/src/hooks/useRestorePurchases';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { useBillingStore } from '@/src/store/useBillingStore';
import { PREMIUM_PRODUCT_ID } from '@/src/types/billing.type';
import { PurchaseOutcomeCard } from './purchase-outcome-card.component';
import { StageIllustration } from './stage-illustration.component';
import { StoreUnavailableCard } from './store-unavailable-card.component';

const FEATURES = [
  { name: 'follow', icon: 'palette-outline' },
  { name: 'play', icon: 'sine-wave' },
  { name: 'node', icon: 'lan' },
] as const;

interface UpsellSheetProps {
  onClose: () => void;
  /** The buyer chose to continue after premium was unlocked. */
  onContinue: () => void;
}

function PurchaseFooter() {
  const { t } = useTranslation('billing');
  const {
    products,
    isLoading,
    isUnavailable,
    purchase,
    reloadProducts,
    buyProduct,
  } = usePurchases([PREMIUM_PRODUCT_ID]);
  const { isRestoring, startRestore } = useRestorePurchases();
  const status = purchase?.status;

  if (isUnavailable) {
    return <StoreUnavailableCard onRetry={reloadProducts} />;
  }
  return (
    <View>
      {status && status !== 'buying' && (
        <View className="mb-3">
          <PurchaseOutcomeCard result={status} />
        </View>
      )}
      {/* The store reports no refusal of a pending purchase, so it can be started again. */}
      <Button
        variant={status === 'pending' ? 'muted' : 'primary'}
        label={
          isLoading
            ? t('upsell.loading')
            : t('upsell.buy', { price: products[0].localizedPrice })
        }
        isBusy={isLoading || status === 'buying'}
        onPress={() => buyProduct(PREMIUM_PRODUCT_ID)}
      />
      <View className="flex-row items-center justify-between gap-2">
        <Text className="shrink text-[13px] text-typography-muted">
          {t('upsell.terms')}
        </Text>
        <Button
          variant="text"
          label={t('upsell.restore')}
          accessibilityLabel={t('restore.title')}
          isBusy={isRestoring}
          onPress={startRestore}
        />
      </View>
    </View>
  );
}

export function UpsellSheet({ onClose, onContinue }: UpsellSheetProps) {
  const { t } = useTranslation('billing');
  const premium = useBillingStore(state => state.premium);
  const { isLandscape, isShort } = useScreenLayout();

  return (
    <Sheet
      title={t(premium ? 'upsell.unlockedTitle' : 'upsell.title')}
      onClose={onClose}
      footer={
        premium ? (
          <Button label={t('upsell.open')} onPress={onContinue} />
        ) : (
          <PurchaseFooter />
        )
      }
    >
      {!(isLandscape && isShort) && <StageIllustration />}
      {premium ? (
        <EmptyState
          icon="check-circle"
          iconColor="secondary"
          title={t('upsell.successTitle')}
          hint={t('upsell.successHint')}
        />
      ) : (
        <View className="pt-2">
          {FEATURES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`upsell.${name}Title`)}
              subtitle={t(`upsell.${name}Hint`)}
              isInset={false}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
