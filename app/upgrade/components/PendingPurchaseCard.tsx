import type { ReactNode } from 'react';

import { canStartPurchase, type PendingPurchase } from '@/billing/purchaseState';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { IconBox } from '@/components/primitives/Icon';
import { Row, Stack } from '@/components/primitives/Stack';
import { useTheme } from '@/theme/theme';
import { usePurchase } from '@/upgrade/hooks/usePurchase';
import { PRODUCT_TEXTS } from '@/upgrade/productTexts';

function describePurchase({ status, expiresAt }: PendingPurchase): {
  title: string;
  detail: string;
  retryLabel: string;
} {
  if (status !== 'awaitingApproval') {
    return {
      title: 'Waiting for the store',
      detail:
        'The store has not said whether this went through. It is safe to try again: you cannot be charged twice for it.',
      retryLabel: 'Try again',
    };
  }
  return {
    title: 'Waiting for approval',
    detail:
      expiresAt === null
        ? 'Everything unlocks when the store confirms your payment, even if you close the app.'
        : 'Everything unlocks when it is approved, even if you close the app. If it was declined, you can ask again now, or choose again after 24 hours.',
    retryLabel: 'Ask again',
  };
}

export function PendingPurchaseCard({ purchase }: { purchase: PendingPurchase }): ReactNode {
  const startPurchase = usePurchase();
  const { colors } = useTheme();
  const { productId } = purchase;
  const { title, detail, retryLabel } = describePurchase(purchase);
  return (
    <Card edgeColor={colors.warning} gap="md">
      <Row accessible gap="md">
        <IconBox name="hourglass-outline" color="warning" />
        <Stack isFlexible>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="secondary">{PRODUCT_TEXTS[productId].name}</AppText>
        </Stack>
      </Row>
      <AppText>{detail}</AppText>
      {canStartPurchase(purchase, productId) && (
        <Button
          variant="tinted"
          icon="refresh"
          label={retryLabel}
          onPress={() => startPurchase(productId)}
        />
      )}
    </Card>
  );
}
