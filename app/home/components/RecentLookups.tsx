import type { ReactNode } from 'react';

import { ListCard } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { LOOKUP_KINDS } from '@/home/lookupKinds';
import type { SavedLookup } from '@/model/member/lookup';
import { useRecentLookups } from '@/store/recentLookupStore';

export function RecentLookups({
  onSelect,
}: {
  onSelect: (lookup: SavedLookup) => void;
}): ReactNode {
  const { lookups, removeLookup } = useRecentLookups();
  if (lookups.length === 0) return null;
  return (
    <>
      <SectionHeading title="Recent" />
      <ListCard>
        {lookups.map((lookup) => (
          <ListRow
            key={lookup.id}
            icon={LOOKUP_KINDS[lookup.kind].icon}
            title={lookup.query}
            subtitle={lookup.memberName ?? `${LOOKUP_KINDS[lookup.kind].label} search`}
            onPress={() => onSelect(lookup)}
            action={{
              icon: 'close',
              label: `Remove ${lookup.query} from recent lookups`,
              onPress: () => removeLookup(lookup.id),
            }}
          />
        ))}
      </ListCard>
    </>
  );
}
