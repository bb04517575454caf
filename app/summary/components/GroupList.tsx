import { type ReactNode, useState } from 'react';

import { ACTIVITY_STYLES } from '@/components/activity/activityStyles';
import { Button } from '@/components/primitives/Button';
import { ListCard } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import type { SummarySelection } from '@/model/activity/summarySelection';
import { formatDayAndMonth } from '@/model/dates/formatDate';
import { joinDetails, joinSentences } from '@/model/text/formatText';
import { type ItemGroup, OTHER_VOTES_KEY } from '@/summary/itemGroups';
import { countByType } from '@/summary/summary';
import { formatTypeCounts } from '@/summary/summaryLabels';

const COLLAPSED_ROW_COUNT = 5;

const KINDS = {
  bill: { icon: ACTIVITY_STYLES.bill.icon, plural: 'bills' },
  debate: { icon: ACTIVITY_STYLES.speech.icon, plural: 'debates' },
} as const;

/** "3 votes" and "Latest on 7 January" */
function listDetails({ items }: ItemGroup): string[] {
  const [latestDate = '', ...earlierDates] = new Set(items.map(({ date }) => date));
  const date = formatDayAndMonth(latestDate);
  return [
    formatTypeCounts(countByType(items)),
    earlierDates.length > 0 ? `Latest on ${date}` : date,
  ];
}

interface Props {
  kind: keyof typeof KINDS;
  groups: ItemGroup[];
  onSelect: (selection: SummarySelection) => void;
}

/** The bills voted on, or the debates spoken in. */
export function GroupList({ kind, groups, onSelect }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { icon, plural } = KINDS[kind];
  // One more row takes no more room than the button.
  const isCollapsed = !isExpanded && groups.length > COLLAPSED_ROW_COUNT + 1;

  return (
    <ListCard>
      {(isCollapsed ? groups.slice(0, COLLAPSED_ROW_COUNT) : groups).map((group) => {
        const { key, title } = group;
        const details = listDetails(group);
        return (
          <ListRow
            key={key}
            icon={key === OTHER_VOTES_KEY ? ACTIVITY_STYLES.vote.icon : icon}
            title={title}
            subtitle={joinDetails(details)}
            spokenLabel={joinSentences([title, ...details])}
            destination="screen"
            onPress={() => onSelect({ kind, key, title })}
          />
        );
      })}
      {isCollapsed && (
        <Button
          variant="plain"
          label={`Show ${groups.length - COLLAPSED_ROW_COUNT} more`}
          spokenLabel={`Show ${groups.length - COLLAPSED_ROW_COUNT} more: ${plural}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}
