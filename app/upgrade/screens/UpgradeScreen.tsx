import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { Logo } from '@/components/primitives/Logo';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { Row, Stack } from '@/components/primitives/Stack';
import { FREE_WINDOW_DAYS } from '@/model/access';
import { ENTITLEMENT_LABELS } from '@/model/entitlement';
import type { ScreenProps } from '@/services/useAppNavigation';
import { usePurchaseState } from '@/store/entitlementStore';
import { useRestorePurchases } from '@/store/useRestorePurchases';
import { layoutStyles } from '@/theme/layoutStyles';
import { OwnershipCard } from '@/upgrade/components/OwnershipCard';
import { PendingPurchaseCard } from '@/upgrade/components/PendingPurchaseCard';
import { ProductOffers } from '@/upgrade/components/ProductOffers';
import { useGoBackOnUnlock } from '@/upgrade/hooks/useGoBackOnUnlock';

const BENEFITS = [
  'Speeches, debates and written answers in full',
  `Activity older than ${FREE_WINDOW_DAYS} days, with votes back to 2016 and written questions back to 2014`,
  'Search within an MP’s speeches and answers',
  'A summary made on your phone',
  'Also covers our House of Lords app',
];

const FREE_TERMS =
  'The free version has no time limit, and every original record stays free to open.';
const RENEWAL_TERMS =
  'The membership is charged to your store account, and renews each year unless you cancel at least 24 hours before it ends.';

export function UpgradeScreen({ navigation }: ScreenProps<'Upgrade'>): ReactNode {
  const { entitlement, pendingPurchase } = usePurchaseState();
  const { level } = entitlement;
  const { restorePurchases, isRestoring } = useRestorePurchases();
  const isWaiting = pendingPurchase !== null && pendingPurchase.status !== 'processing';
  useGoBackOnUnlock();

  return (
    // A new key scrolls to the top, where the card that explains the new state is.
    <ScrollScreen key={isWaiting ? 'waiting' : level}>
      <Row gap="md">
        <Logo size={52} />
        <Stack isFlexible>
          <AppText role="heading" variant="wordmark">
            The complete record
          </AppText>
          <AppText variant="secondary">{ENTITLEMENT_LABELS[level]}</AppText>
        </Stack>
      </Row>
      {isWaiting && <PendingPurchaseCard purchase={pendingPurchase} />}
      {level !== 'free' && <OwnershipCard />}
      <Card>
        {BENEFITS.map((benefit) => (
          <Row key={benefit}>
            <Icon name="checkmark-circle" size={18} />
            <AppText style={layoutStyles.fill}>{benefit}</AppText>
          </Row>
        ))}
      </Card>
      {level !== 'oneOff' && !isWaiting && <ProductOffers />}
      <Stack>
        <Button
          variant="plain"
          label="Restore Purchases"
          isBusy={isRestoring}
          isDisabled={isRestoring}
          onPress={restorePurchases}
        />
        <AppText variant="secondary" style={layoutStyles.centerText}>
          {level === 'oneOff' ? FREE_TERMS : `${FREE_TERMS} ${RENEWAL_TERMS}`}
        </AppText>
        <Row canWrap gap="gutter" style={styles.legalLinks}>
          <Button
            variant="plain"
            label="Privacy policy"
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
          <Button
            variant="plain"
            label="Terms of use"
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
        </Row>
      </Stack>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ legalLinks: { justifyContent: 'center' } });
