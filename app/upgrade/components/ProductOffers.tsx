import type { ReactNode } from 'react';

import { includesProduct } from '@/billing/storeProducts';
import { Button } from '@/components/primitives/Button';
import { MessageCard } from '@/components/states/MessageCard';
import { Skeleton } from '@/components/states/Skeleton';
import { usePurchaseState } from '@/store/entitlementStore';
import { useProducts } from '@/upgrade/hooks/useProducts';
import { usePurchase } from '@/upgrade/hooks/usePurchase';
import { ProductCard } from './ProductCard';

export function ProductOffers(): ReactNode {
  const { entitlement, pendingPurchase } = usePurchaseState();
  const { data: products, isFetching, refetch } = useProducts();
  const startPurchase = usePurchase();

  if (!products) {
    if (isFetching) return <Skeleton label="Loading prices" cardCount={2} />;
    return (
      <MessageCard
        icon="storefront-outline"
        title="The store is not available."
        detail="Check your connection and that you are signed in to your app store."
      >
        <Button variant="tinted" icon="refresh" label="Try again" onPress={() => refetch()} />
      </MessageCard>
    );
  }
  return products
    .filter(({ id }) => !includesProduct(entitlement.level, id))
    .map((product) => (
      <ProductCard
        key={product.id}
        product={product}
        isBusy={pendingPurchase?.productId === product.id}
        isDisabled={pendingPurchase !== null}
        onPurchase={() => startPurchase(product.id)}
      />
    ));
}
