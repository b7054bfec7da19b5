import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { PurchaseOutcomeCard } from '@/src/components/billing/purchase-outcome-card.component';
import { StoreUnavailableCard } from '@/src/components/billing/store-unavailable-card.component';
import { Button } from '@/src/components/ui/button.component';
import { EmptyState } from '@/src/components/ui/empty-state.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { Page } from '@/src/components/ui/page.component';
import { Spinner } from '@/src/components/ui/spinner.component';
import { usePurchases } from '@/src/hooks/usePurchases';
import { TIP_PRODUCT_IDS } from '@/src/types/billing.type';

/** In the order of `TIP_PRODUCT_IDS`. */
const TIP_SIZES = [
  { name: 'small', icon: 'hand-clap' },
  { name: 'medium', icon: 'party-popper' },
  { name: 'large', icon: 'firework' },
] as const;

export function TipPage() {
  const { t } = useTranslation('billing');
  const {
    products,
    isLoading,
    isUnavailable,
    purchase,
    reloadProducts,
    buyProduct,
  } = usePurchases(TIP_PRODUCT_IDS);
  const buyingId = purchase?.status === 'buying' ? purchase.productId : null;

  function renderTip(
    productId: (typeof TIP_PRODUCT_IDS)[number],
    index: number,
  ) {
    const price = products.find(({ id }) => id === productId)?.localizedPrice;
    const { name, icon } = TIP_SIZES[index];
    const title = t(`tip.${name}`);
    return (
      price !== undefined && (
        <ListRow
          key={productId}
          icon={icon}
          title={title}
          subtitle={t(`tip.${name}Hint`)}
          right={
            <Button
              variant="outline"
              label={price}
              accessibilityLabel={t('tip.buyLabel', { name: title, price })}
              isBusy={buyingId === productId}
              isDisabled={buyingId !== null && buyingId !== productId}
              onPress={() => buyProduct(productId)}
            />
          }
        />
      )
    );
  }

  return (
    <Page
      title={t('tip.title')}
      footer={
        purchase &&
        purchase.status !== 'buying' && (
          <PurchaseOutcomeCard result={purchase.status} />
        )
      }
    >
      <View className="py-2">
        <EmptyState
          icon="heart"
          iconColor="secondary"
          title={t('tip.heading')}
          hint={t('tip.hint')}
        />
      </View>
      {isLoading ? (
        <View className="flex-row items-center justify-center gap-2 py-6">
          <Spinner />
          <Text className="text-sm text-typography-muted">
            {t('tip.loading')}
          </Text>
        </View>
      ) : (
        TIP_PRODUCT_IDS.map(renderTip)
      )}
      {isUnavailable && (
        <View className="px-4">
          <StoreUnavailableCard onRetry={reloadProducts} />
        </View>
      )}
    </Page>
  );
}
