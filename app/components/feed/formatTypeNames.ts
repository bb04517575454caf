import { ACTIVITY_TYPES, type ActivityType } from '@/model/activity/activity';
import { TYPE_LABELS } from '@/model/activity/activityLabels';
import { joinWords } from '@/model/text/formatText';

/** "votes and speeches" */
export function formatTypeNames(
  sources: readonly { type: ActivityType }[],
  conjunction?: 'or',
): string {
  const types = ACTIVITY_TYPES.filter((type) => sources.some((source) => source.type === type));
  return joinWords(
    types.map((type) => TYPE_LABELS[type].plural.toLowerCase()),
    conjunction,
  );
}
