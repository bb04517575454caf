import { ACTIVITY_TYPES, type ActivityItem, type ActivityType } from '@/model/activity/activity';
import type { SummarySelection } from '@/model/activity/summarySelection';
import { groupSpeechesByDebate, groupVotesByBill } from './itemGroups';
import { findTopicItems, TOPIC_TYPES } from './topics/topics';

/** The sources that a figure is counted from. */
export function getSelectionTypes(selection: SummarySelection): readonly ActivityType[] {
  switch (selection.kind) {
    case 'type':
      return [selection.type];
    case 'day':
      return ACTIVITY_TYPES;
    case 'topic':
      return TOPIC_TYPES;
    case 'bill':
      return ['vote'];
    case 'debate':
      return ['speech'];
  }
}

/** Returns those of the counted `items` that one figure counts, by the rule that counted them. */
export function selectItems(items: ActivityItem[], selection: SummarySelection): ActivityItem[] {
  switch (selection.kind) {
    case 'type':
      return items.filter(({ type }) => type === selection.type);
    case 'day':
      return items.filter(({ date }) => date === selection.date);
    case 'topic':
      return findTopicItems(items, selection.term);
    case 'bill':
      return groupVotesByBill(items).find(({ key }) => key === selection.key)?.items ?? [];
    case 'debate':
      return groupSpeechesByDebate(items).find(({ key }) => key === selection.key)?.items ?? [];
  }
}
