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
import { useEntitlement } from '@/store/entitlementStore';
import { useRestorePurchases } from '@/store/useRestorePurchases';
import { layoutStyles } from '@/theme/layoutStyles';
import { OwnershipCard } from '@/upgrade/components/OwnershipCard';
import { ProductOffers } from '@/upgrade/components/ProductOffers';

const BENEFITS = [
  'Speeches and written answers in full',
  `Every year of activity, not only ${FREE_WINDOW_DAYS} days`,
  'Search within an MP’s contributions',
  'A summary made on your phone',
  'Also covers our House of Lords app',
];

const FREE_TERMS =
  'The free version has no time limit, and every original record stays free to open.';
const RENEWAL_TERMS =
  'The membership is charged to your store account, and renews each year unless you cancel at least 24 hours before it ends.';

export function UpgradeScreen({ navigation }: ScreenProps<'Upgrade'>): ReactNode {
  const entitlement = useEntitlement();
  const { level } = entitlement;

  function returnToReading(): void {
    if (navigation.isFocused()) navigation.goBack();
  }
  const { restorePurchases, isRestoring } = useRestorePurchases(returnToReading);

  return (
    <ScrollScreen>
      <Row gap="md">
        <Logo size={52} />
        <Stack isFlexible>
          <AppText role="heading" variant="wordmark">
            The complete record
          </AppText>
          <AppText variant="secondary">{ENTITLEMENT_LABELS[level]}</AppText>
        </Stack>
      </Row>
      <Card>
        {BENEFITS.map((benefit) => (
          <Row key={benefit}>
            <Icon name="checkmark-circle" size={18} />
            <AppText style={layoutStyles.fill}>{benefit}</AppText>
          </Row>
        ))}
      </Card>
      {level !== 'free' && <OwnershipCard entitlement={entitlement} />}
      {level !== 'oneOff' && (
        <ProductOffers key={level} isMember={level === 'annual'} onPurchased={returnToReading} />
      )}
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
