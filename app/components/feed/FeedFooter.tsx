import type { ReactNode } from 'react';

import { Button } from '@/components/primitives/Button';
import { Note } from '@/components/primitives/Note';
import { MessageCard, OfflineCard } from '@/components/states/MessageCard';
import { Skeleton } from '@/components/states/Skeleton';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import { FREE_WINDOW_DAYS } from '@/model/access';
import { getSourceLimitNotes, hasSourceLimit } from '@/model/activity/sourceLimits';
import { getKnownPeriods } from '@/model/member/service';
import { CONNECT_TO_LOOK_UP, NOTHING_RECORDED } from '@/model/text/messages';
import type { FeedList } from '@/queries/feed/useFeedList';
import { useServicePeriods } from '@/queries/useServicePeriods';
import { useToday } from '@/services/useToday';
import { useAccess } from '@/store/useAccess';
import { formatTypeNames } from './formatTypeNames';
import { FullRecordLinks } from './FullRecordLinks';
import { getMonthLimitNotes } from './monthLimits';

const FREE_WINDOW = `the last ${FREE_WINDOW_DAYS} days`;

interface Props {
  list: FeedList;
}

/** Says why a list stops: it is loading, offline, at the end of the free window or at the end of the record. */
export function FeedFooter({ list }: Props): ReactNode {
  const { items, gaps, sources, range, older } = list;
  const { isUnlocked } = useAccess();

  const loadingGaps = gaps.filter(
    (gap) => gap.status === 'loading' && (items.length === 0 || gap.startDate <= range.startDate),
  );
  if (loadingGaps.length > 0)
    return (
      <Skeleton
        label={`Loading ${formatTypeNames(loadingGaps)}`}
        cardCount={items.length === 0 ? 3 : 1}
      />
    );
  if (list.canLoadOlder)
    return <Button variant="tinted" label="Load older" onPress={list.loadOlder} />;

  if (items.length === 0 && gaps.some(({ status }) => status === 'offline')) {
    const hasSavedPage = sources.some(({ checkedAt }) => checkedAt !== null);
    const title = hasSavedPage
      ? `Connect to the internet to load ${formatTypeNames(gaps)}.`
      : CONNECT_TO_LOOK_UP;
    return <OfflineCard title={title} onRetry={list.retry} />;
  }
  const isComplete = gaps.length === 0;
  if (older.itemDate === null && older.gapDate === null)
    return isComplete && <RecordEnd list={list} />;
  return !isUnlocked && (isComplete || items.length > 0) && <FreeWindowEnd list={list} />;
}

function FreeWindowEnd({ list: { member, items, sources, older, options } }: Props): ReactNode {
  return (
    <>
      {items.length === 0 ? (
        <MessageCard
          icon="calendar-outline"
          title={`No ${formatTypeNames(sources, 'or')} in ${FREE_WINDOW}.`}
        />
      ) : (
        <Note icon="calendar-outline" text={`The free version shows ${FREE_WINDOW}.`} />
      )}
      <FullRecordLinks memberId={member.id} types={options.types} />
      {older.itemDate !== null && <UnlockBanner title="See older activity here" />}
    </>
  );
}

function RecordEnd({
  list: {
    member,
    items,
    range,
    options: { types, month },
  },
}: Props): ReactNode {
  const isWholeRecord = range.endDate >= useToday();
  const history = useServicePeriods(member.id, { isFetchEnabled: hasSourceLimit(types) }).data;
  const headingNotes = month ? getMonthLimitNotes(types, month) : [];
  const limitNotes = getSourceLimitNotes(types, getKnownPeriods(member, history)).filter(
    (note) => !headingNotes.includes(note),
  );
  const isEmpty = isWholeRecord && items.length === 0;
  const endText = isWholeRecord
    ? 'That is everything in Parliament’s data.'
    : 'Parliament’s data has nothing older.';

  return (
    <>
      {isEmpty ? (
        <MessageCard icon="file-tray-outline" title={NOTHING_RECORDED} />
      ) : (
        <Note icon="checkmark-circle-outline" text={endText} />
      )}
      {limitNotes.map((note) => (
        <Note key={note} text={note} />
      ))}
      {isEmpty && <FullRecordLinks memberId={member.id} types={types} />}
    </>
  );
}
