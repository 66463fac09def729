import { findCurrentPurchase, PRODUCT_IDS, type ProductId } from '@dinfa/core';
import type { ReactNode } from 'react';
import { useMessages } from '../i18n/messages';
import { storeMessages } from '../i18n/store';
import { usePurchases, useStoreProducts } from '../state/purchases/usePurchases';
import { Skeleton } from '../ui/feedback/Skeleton';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { ProductCard } from '../ui/store/ProductCard';
import { BuyButton, RestoreButton } from '../ui/store/StoreButtons';
import { StoreNotice } from '../ui/store/StoreNotice';
import { Text } from '../ui/Text';

const SKELETON_HEIGHTS = [200, 200];

export default function StoreScreen(): ReactNode {
  const messages = useMessages(storeMessages);
  const products = useStoreProducts();
  const purchases = usePurchases();
  const isLoading = products.isLoading || purchases.isLoading;

  const refreshStore = (): Promise<unknown> =>
    Promise.all([products.refetch(), purchases.isEnabled && purchases.refetch()]);

  const renderProduct = (productId: ProductId): ReactNode => {
    const product = products.data?.find(({ id }) => id === productId);
    const purchase = findCurrentPurchase(purchases.data ?? [], productId);
    return (
      <ProductCard key={productId} productId={productId} purchase={purchase}>
        {product && purchase?.state !== 'active' && (
          <BuyButton product={product} isPaymentPending={purchase?.state === 'pending'} />
        )}
      </ProductCard>
    );
  };

  return (
    <Screen header={<ScreenHeader title={messages.store} />} onRefresh={refreshStore}>
      <Text color="secondary">{messages.introduction}</Text>
      <StoreNotice
        isStoreUnavailable={products.isError || products.data?.length === 0}
        purchasesError={purchases.error}
        onRetry={refreshStore}
      />
      {isLoading ? <Skeleton cardHeights={SKELETON_HEIGHTS} /> : PRODUCT_IDS.map(renderProduct)}
      <RestoreButton />
    </Screen>
  );
}
