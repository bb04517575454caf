import { type ReactNode, useState } from 'react';

import { ActivityFailureCard } from '@/activity/components/ActivityFailureCard';
import { MonthPicker } from '@/activity/components/MonthPicker';
import { NewerMonths } from '@/activity/components/NewerMonths';
import { RecessNote } from '@/activity/components/RecessNote';
import { ViewTimer } from '@/activity/components/ViewTimer';
import { useNewMarks } from '@/activity/hooks/useNewMarks';
import { useScrollUpHandlers } from '@/activity/hooks/useScrollUpHandlers';
import { ActivityCard } from '@/components/feed/ActivityCard';
import { FeedFooter } from '@/components/feed/FeedFooter';
import { FeedStatus } from '@/components/feed/FeedStatus';
import { useFeedRows } from '@/components/feed/useFeedRows';
import { ChipBar } from '@/components/primitives/ChipGroup';
import { Note } from '@/components/primitives/Note';
import { Stack } from '@/components/primitives/Stack';
import { ProfileList } from '@/components/profile/ProfileList';
import { useProfile } from '@/components/profile/useProfile';
import { FREE_WINDOW_DAYS } from '@/model/access';
import { ACTIVITY_TYPES, type ActivityType } from '@/model/activity/activity';
import { TYPE_LABELS } from '@/model/activity/activityLabels';
import { type CalendarMonth, getMonth } from '@/model/dates/calendarDate';
import { getLastDays } from '@/model/dates/dateRange';
import { useFeed } from '@/queries/feed/useFeed';
import { useFeedList } from '@/queries/feed/useFeedList';
import { useLastSittingDate } from '@/queries/useLastSittingDate';
import { useNonVotingNotes } from '@/queries/useNonVotingNotes';
import { useToday } from '@/services/useToday';
import { useAccess } from '@/store/useAccess';

type Filter = ActivityType | 'all';

const FILTER_OPTIONS: { value: Filter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...ACTIVITY_TYPES.map((type) => ({ value: type, label: TYPE_LABELS[type].plural })),
];

export function ActivityScreen(): ReactNode {
  const { member, hasFirstActivity } = useProfile();
  const { isUnlocked } = useAccess();
  const today = useToday();
  const [filter, setFilter] = useState<Filter>('all');
  const [selectedMonth, setSelectedMonth] = useState<CalendarMonth | null>(null);
  const [pickerMonth, setPickerMonth] = useState<CalendarMonth | null>(null);
  const month = isUnlocked ? selectedMonth : null;

  // The free window of every source is loaded under any chip, so that chips, the Summary and offline use need no request.
  const recentFeed = useFeed(member, {
    types: ACTIVITY_TYPES,
    range: getLastDays(FREE_WINDOW_DAYS, today),
    fetchPolicy: hasFirstActivity ? 'missingPages' : 'newestPage',
  });
  const lastSitting = useLastSittingDate({
    isFetchEnabled: hasFirstActivity && member.status === 'current',
  });
  const { newIds, recordView } = useNewMarks(member, recentFeed);
  const getNonVotingNote = useNonVotingNotes(member);

  const list = useFeedList(member, {
    types: filter === 'all' ? ACTIVITY_TYPES : [filter],
    month,
    fetchPolicy: hasFirstActivity ? 'stalePages' : 'newestPage',
  });
  const { listProps, visibleItems, fetchedAt } = useFeedRows(list, {
    isGrouped: true,
    onChooseMonth: isUnlocked ? setPickerMonth : undefined,
    renderItemRow: ({ item, group }, isOnScreen) => (
      <ActivityCard
        item={item}
        member={member}
        group={group}
        isNew={newIds.has(item.id)}
        isOnScreen={isOnScreen && hasFirstActivity}
        nonVotingNote={getNonVotingNote(item)}
      />
    ),
  });
  const { reset: resetScrollUp, ...scrollUpHandlers } = useScrollUpHandlers(list.loadNewer);

  function goToMonth(nextMonth: CalendarMonth | null): void {
    resetScrollUp();
    setSelectedMonth(nextMonth === getMonth(today) ? null : nextMonth);
    setPickerMonth(null);
  }

  return (
    <>
      <ProfileList
        {...listProps}
        {...scrollUpHandlers}
        filterKey={list.listId}
        fetchedAt={fetchedAt}
        onRefresh={() => Promise.all([list.refresh(), lastSitting.refetch()])}
        toolbar={<ChipBar options={FILTER_OPTIONS} selectedValue={filter} onSelect={setFilter} />}
        status={
          <>
            <Stack gap="sm">
              <FeedStatus feed={list} range={list.range} fetchedAt={fetchedAt} />
              {filter === 'question' && (
                <Note text="These are written questions. Questions asked aloud are under Speeches." />
              )}
              {member.status === 'current' && !month && (
                <RecessNote lastSitting={lastSitting} recentItems={recentFeed.items} />
              )}
            </Stack>
            <ActivityFailureCard list={list} />
            {month && (
              <NewerMonths onShowNewer={list.loadNewer} onShowLatest={() => goToMonth(null)} />
            )}
          </>
        }
        footer={<FeedFooter list={list} />}
      />
      <ViewTimer visibleItems={visibleItems} onView={recordView} />
      {pickerMonth && (
        <MonthPicker
          member={member}
          initialMonth={pickerMonth}
          onSelect={goToMonth}
          onClose={() => setPickerMonth(null)}
        />
      )}
    </>
  );
}
