import { useMutation } from '@tanstack/react-query';

import { RestoreCancelledError } from '@/billing/restoreCancelledError';
import { useServices } from '@/services/services';
import { showToast } from '@/services/toast';
import { useEntitlementStore } from './entitlementStore';

export function useRestorePurchases(onRestored?: () => void): {
  restorePurchases: () => void;
  isRestoring: boolean;
} {
  const { billing } = useServices();
  const { setEntitlement } = useEntitlementStore();
  const { mutate, isPending } = useMutation({
    mutationFn: () => billing.restore(),
    networkMode: 'always',
    onSuccess: (entitlement) => {
      setEntitlement(entitlement);
      if (entitlement.level === 'free') {
        showToast('No purchases were found for this store account.', 'info');
      } else {
        showToast('Purchases restored.');
      }
    },
    onError: (error) => {
      if (error instanceof RestoreCancelledError) return;
      showToast('Purchases could not be restored. Try again later.', 'error');
    },
  });

  return {
    isRestoring: isPending,
    // A callback given to `mutate` is dropped if the screen has closed.
    restorePurchases: () =>
      mutate(undefined, {
        onSuccess: ({ level }) => {
          if (level !== 'free') onRestored?.();
        },
      }),
  };
}
