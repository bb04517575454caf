import type { ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { getUkDate } from '@/model/dates/calendarDate';
import { formatLongDate } from '@/model/dates/formatDate';
import type { Entitlement } from '@/model/entitlement';
import { useServices } from '@/services/services';
import { showToast } from '@/services/toast';
import { usePurchaseState } from '@/store/entitlementStore';
import { useTheme } from '@/theme/theme';

function describeOwnership({ level, expiresAt }: Entitlement, hasSubscription: boolean): string {
  if (level === 'oneOff') {
    return hasSubscription
      ? 'Everything is unlocked for good.'
      : 'Everything is unlocked for good, with nothing more to pay.';
  }
  if (expiresAt === null) return 'Your membership is active.';
  return `Your membership is active until ${formatLongDate(getUkDate(expiresAt))}.`;
}

export function OwnershipCard(): ReactNode {
  const { entitlement, hasSubscription } = usePurchaseState();
  const { billing } = useServices();
  const { colors } = useTheme();
  const isMember = entitlement.level === 'annual';

  function manageSubscription(): void {
    billing
      .manageSubscription()
      .catch(() => showToast('The store could not be opened. Try again later.', 'error'));
  }

  return (
    <Card edgeColor={colors.positive}>
      <AppText variant="cardTitle">{describeOwnership(entitlement, hasSubscription)}</AppText>
      {hasSubscription && (
        <>
          <AppText variant="secondary">
            {isMember
              ? 'If you switch to the one-off purchase, cancel your membership too: the store does not do it for you.'
              : 'You also have the annual membership, which you no longer need. It renews unless you have cancelled it.'}
          </AppText>
          <Button variant="tinted" label="Manage subscription" onPress={manageSubscription} />
        </>
      )}
    </Card>
  );
}
