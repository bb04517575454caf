import { useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ListCard } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { formatByteCount } from '@/model/text/formatText';
import { clearSavedData, useQueryRuntime } from '@/queries/queryRuntime';
import { showToast } from '@/services/toast';
import { useAppNavigation } from '@/services/useAppNavigation';
import { useRecentLookups } from '@/store/recentLookupStore';
import { useClearPostcodes } from '@/store/useClearPostcodes';
import { useVisits } from '@/store/visitStore';

export function StorageSettings(): ReactNode {
  const runtime = useQueryRuntime();
  const clearStoredPostcodes = useClearPostcodes();
  const { lookups, clearLookups } = useRecentLookups();
  const { clearVisits } = useVisits();
  const navigation = useAppNavigation();
  const routeKey = useRoute().key;
  const [cacheByteCount, setCacheByteCount] = useState(() => runtime.cache.getByteCount());

  /** Home stays mounted under Settings, where it would keep typed text and saved items in memory. */
  function remountHome(): void {
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { key: routeKey, name: 'Settings' }] });
  }

  function clearPostcode(): void {
    clearStoredPostcodes().then(
      () => showToast('Saved postcode cleared.'),
      () => showToast('The saved postcode could not be cleared. Try again.', 'error'),
    );
    remountHome();
  }

  function clearRecentLookups(): void {
    clearLookups();
    showToast('Recent lookups cleared.');
    remountHome();
  }

  function clearViewingHistory(): void {
    clearVisits();
    showToast('Viewing history cleared.');
    remountHome();
  }

  function clearCache(): void {
    clearSavedData(runtime).then(
      () => {
        setCacheByteCount(0);
        showToast('Cache cleared.');
      },
      () => showToast('The cache could not be cleared.', 'error'),
    );
    remountHome();
  }

  return (
    <ListCard>
      <ListRow
        icon="location-outline"
        title="Clear saved postcode"
        subtitle="Your MP stays set"
        onPress={clearPostcode}
      />
      <ListRow
        icon="time-outline"
        title="Clear recent lookups"
        subtitle={lookups.length > 0 ? `${lookups.length} saved` : 'None saved'}
        onPress={clearRecentLookups}
      />
      <ListRow
        icon="eye-outline"
        title="Clear viewing history"
        subtitle="Used to mark items as new"
        onPress={clearViewingHistory}
      />
      <ListRow
        icon="trash-outline"
        title="Clear cache"
        subtitle={`${formatByteCount(cacheByteCount)} saved for offline use`}
        onPress={clearCache}
      />
    </ListCard>
  );
}
