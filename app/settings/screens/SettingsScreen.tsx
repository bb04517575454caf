import { nativeApplicationVersion } from 'expo-application';
import type { ReactNode } from 'react';

import type { PurchaseState } from '@/billing/purchaseState';
import { AppText } from '@/components/primitives/AppText';
import { ListCard } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { Note } from '@/components/primitives/Note';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { SegmentedControl } from '@/components/primitives/SegmentedControl';
import { ENTITLEMENT_LABELS } from '@/model/entitlement';
import { joinDetails } from '@/model/text/formatText';
import type { ScreenProps } from '@/services/useAppNavigation';
import { Attribution } from '@/settings/components/Attribution';
import { StorageSettings } from '@/settings/components/StorageSettings';
import { INDEPENDENCE_STATEMENT } from '@/settings/legalDocuments';
import { usePurchaseState } from '@/store/entitlementStore';
import { type AppearancePreference, usePreferences } from '@/store/preferenceStore';
import { useRestorePurchases } from '@/store/useRestorePurchases';
import { layoutStyles } from '@/theme/layoutStyles';

const APPEARANCE_OPTIONS: { value: AppearancePreference; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function describePurchaseState({ entitlement, pendingPurchase }: PurchaseState): string {
  if (!pendingPurchase) return ENTITLEMENT_LABELS[entitlement.level];
  return pendingPurchase.status === 'awaitingApproval'
    ? 'Your purchase is waiting for approval'
    : 'Your purchase is waiting for the store';
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { appearance, setAppearance } = usePreferences();
  const purchaseState = usePurchaseState();
  const { restorePurchases, isRestoring } = useRestorePurchases();

  return (
    <ScrollScreen>
      <SectionHeading title="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        selectedValue={appearance}
        onSelect={setAppearance}
      />

      <SectionHeading title="Purchases" />
      <ListCard>
        <ListRow
          icon={
            purchaseState.entitlement.level === 'free' ? 'lock-closed-outline' : 'lock-open-outline'
          }
          title="The complete record"
          subtitle={describePurchaseState(purchaseState)}
          destination="screen"
          onPress={() => navigation.navigate('Upgrade')}
        />
        <ListRow
          icon="refresh"
          title="Restore Purchases"
          subtitle={isRestoring ? 'Checking with the store…' : null}
          onPress={isRestoring ? undefined : restorePurchases}
        />
      </ListCard>

      <SectionHeading title="On this device" />
      <StorageSettings />

      <SectionHeading title="About" />
      <Note text={INDEPENDENCE_STATEMENT} />
      <Attribution />
      <ListCard>
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy policy"
          destination="screen"
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          icon="reader-outline"
          title="Terms of use"
          destination="screen"
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
      </ListCard>
      <AppText variant="secondary" style={layoutStyles.centerText}>
        {joinDetails([
          'Backbench',
          'Your MP, on the record',
          nativeApplicationVersion && `Version ${nativeApplicationVersion}`,
        ])}
      </AppText>
    </ScrollScreen>
  );
}
