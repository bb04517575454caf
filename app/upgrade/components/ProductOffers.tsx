import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/primitives/Button';
import { Banner } from '@/components/primitives/Note';
import { MessageCard } from '@/components/states/MessageCard';
import { Skeleton } from '@/components/states/Skeleton';
import { useServices } from '@/services/services';
import { useAnnouncement } from '@/services/useAnnouncement';
import { type PurchaseNotice, usePurchase } from '@/upgrade/hooks/usePurchase';
import { ProductCard } from './ProductCard';

const NOTICES: Record<PurchaseNotice, string> = {
  pending: 'Your purchase is waiting for approval. Everything unlocks when the store confirms it.',
  cancelled: 'Purchase cancelled. You have not been charged.',
  failed:
    'The store could not complete the purchase. Try again, or use Restore Purchases if you were charged.',
};

interface Props {
  isMember: boolean;
  onPurchased: () => void;
}

export function ProductOffers({ isMember, onPurchased }: Props): ReactNode {
  const { billing } = useServices();
  const { purchaseProduct, activeProductId, notice } = usePurchase(onPurchased);
  const {
    data: products,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    networkMode: 'always',
  });
  useAnnouncement(notice && NOTICES[notice]);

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
  return (
    <>
      {notice && <Banner text={NOTICES[notice]} />}
      {products
        .filter(({ id }) => !isMember || id === 'oneOff')
        .map((product) => (
          <ProductCard
            key={product.id}
            product={product}
            isBusy={activeProductId === product.id}
            isDisabled={activeProductId !== null}
            onPurchase={() => purchaseProduct(product.id)}
          />
        ))}
    </>
  );
}
