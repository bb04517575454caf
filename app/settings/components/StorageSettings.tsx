import { type ReactNode, useState } from 'react';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatByteCount } from '../../model/formatText';
import { clearSavedData, useRuntime } from '../../services/runtime';
import { showToast } from '../../services/toast';

export function StorageSettings(): ReactNode {
  const runtime = useRuntime();
  const [cacheByteCount, setCacheByteCount] = useState(() => runtime.cache.getByteCount());

  function clearPostcode(): void {
    runtime.stores.myMp.getState().clearPostcode();
    runtime.stores.recentLookups.getState().removePostcodes();
    showToast('Saved postcode cleared.');
  }

  function clearCache(): void {
    clearSavedData(runtime).then(
      () => {
        setCacheByteCount(0);
        showToast('Cache cleared.');
      },
      () => showToast('The cache could not be cleared.', 'error'),
    );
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
        icon="trash-outline"
        title="Clear cache"
        subtitle={`${formatByteCount(cacheByteCount)} saved for offline use`}
        onPress={clearCache}
      />
    </ListCard>
  );
}
