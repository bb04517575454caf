import { useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ListCard } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { formatByteCount } from '@/model/text/formatText';
import { clearSavedData, useQueryRuntime } from '@/queries/queryRuntime';
import { showToast } from '@/services/toast';
import { useAppNavigation } from '@/services/useAppNavigation';
import { useRecentLookups } from '@/store/recentLookupStore';
import { useClearHistory } from '@/store/useClearHistory';
import { useClearPostcodes } from '@/store/useClearPostcodes';

export function StorageSettings(): ReactNode {
  const runtime = useQueryRuntime();
  const clearPostcodes = useClearPostcodes();
  const { clearLookups, clearVisits } = useClearHistory();
  const { lookups } = useRecentLookups();
  const navigation = useAppNavigation();
  const routeKey = useRoute().key;
  const [cacheByteCount, setCacheByteCount] = useState(() => runtime.cache.getByteCount());

  /** Home stays mounted under Settings, where it would keep typed text and saved items in memory. */
  function remountHome(): void {
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { key: routeKey, name: 'Settings' }] });
  }

  function clearData(name: string, clear: () => Promise<void>): void {
    clear().then(
      () => showToast(`${name} cleared.`),
      () => showToast(`${name} could not be cleared. Try again.`, 'error'),
    );
    remountHome();
  }

  async function clearCache(): Promise<void> {
    await clearSavedData(runtime);
    setCacheByteCount(0);
  }

  return (
    <ListCard>
      <ListRow
        icon="location-outline"
        title="Clear saved postcode"
        subtitle="Your MP stays set"
        onPress={() => clearData('Saved postcode', clearPostcodes)}
      />
      <ListRow
        icon="time-outline"
        title="Clear recent lookups"
        subtitle={lookups.length > 0 ? `${lookups.length} saved` : 'None saved'}
        onPress={() => clearData('Recent lookups', clearLookups)}
      />
      <ListRow
        icon="eye-outline"
        title="Clear viewing history"
        subtitle="Used to mark items as new"
        onPress={() => clearData('Viewing history', clearVisits)}
      />
      <ListRow
        icon="trash-outline"
        title="Clear cache"
        subtitle={`${formatByteCount(cacheByteCount)} saved for offline use`}
        onPress={() => clearData('Cache', clearCache)}
      />
    </ListCard>
  );
}
