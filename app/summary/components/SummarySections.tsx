import type { ReactNode } from 'react';

import { SectionHeading } from '@/components/primitives/SectionHeading';
import type { SummarySelection } from '@/model/activity/summarySelection';
import { OTHER_VOTES_KEY } from '@/summary/itemGroups';
import type { Summary } from '@/summary/summary';
import { TOPIC_TYPES } from '@/summary/topics/topics';
import { DayChart } from './DayChart';
import { GroupList } from './GroupList';
import { OmissionNote } from './OmissionNote';
import { TopicList } from './TopicList';

interface Props {
  summary: Summary;
  onSelect: (selection: SummarySelection) => void;
}

/** What follows the tiles. A section with nothing counted is left out: its tile says why. */
export function SummarySections({ summary, onSelect }: Props): ReactNode {
  const { counts, coverage, bills, debates, days } = summary;
  const hasBill = bills.some(({ key }) => key !== OTHER_VOTES_KEY);
  return (
    <>
      {TOPIC_TYPES.some((type) => counts[type] > 0) && (
        <>
          <SectionHeading title="Key topics" />
          <TopicList summary={summary} onSelect={onSelect} />
        </>
      )}
      {hasBill && (
        <>
          <SectionHeading title="Bills voted on" />
          <OmissionNote coverages={[coverage.vote]} />
          <GroupList kind="bill" groups={bills} onSelect={onSelect} />
        </>
      )}
      {debates.length > 0 && (
        <>
          <SectionHeading title="Debates spoken in" />
          <OmissionNote coverages={[coverage.speech]} />
          <GroupList kind="debate" groups={debates} onSelect={onSelect} />
        </>
      )}
      {days.some(({ totalCount }) => totalCount > 0) && (
        <>
          <SectionHeading title="By day" />
          <DayChart summary={summary} onSelect={onSelect} />
        </>
      )}
    </>
  );
}
