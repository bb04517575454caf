import { useMutation } from '@tanstack/react-query';

import type { ProductId } from '@/billing/billing';
import { useServices } from '@/services/services';
import { showToast } from '@/services/toast';
import { useEntitlementStore } from '@/store/entitlementStore';

export type PurchaseNotice = 'pending' | 'cancelled' | 'failed';

interface PurchaseControls {
  purchaseProduct: (productId: ProductId) => void;
  /** The product whose purchase the store is handling. */
  activeProductId: ProductId | null;
  /** Why the last purchase did not complete. */
  notice: PurchaseNotice | null;
}

export function usePurchase(onPurchased: () => void): PurchaseControls {
  const { billing } = useServices();
  const { setEntitlement } = useEntitlementStore();
  const { mutate, data, variables, isPending, isError } = useMutation({
    mutationFn: (productId: ProductId) => billing.purchase(productId),
    networkMode: 'always',
    onSuccess: (result) => {
      if (result.status !== 'purchased') return;
      setEntitlement(result.entitlement);
      showToast('Thank you. The complete record is unlocked.');
    },
    onError: () => showToast('The purchase did not go through.', 'error'),
  });

  const storeNotice = data && data.status !== 'purchased' ? data.status : null;
  return {
    activeProductId: isPending ? variables : null,
    notice: isError ? 'failed' : storeNotice,
    // A callback given to `mutate` is dropped if the screen has closed.
    purchaseProduct: (productId) =>
      mutate(productId, {
        onSuccess: ({ status }) => {
          if (status === 'purchased') onPurchased();
        },
      }),
  };
}
