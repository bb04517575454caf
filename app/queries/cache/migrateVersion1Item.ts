import type { ActivityItem } from '@/model/activity/activity';
import { getDivisionOutcome } from '@/model/activity/divisionOutcome';
import { getLapsedState } from '@/model/activity/lapsedQuestion';
import type { QuestionState } from '@/model/activity/question';
import { decodeEntities } from '@/model/text/entities';
import { cutBeforeFusedFigures } from '@/model/text/fusedFigures';

/** Gives an item that release 1.0.0 saved the fields and corrections that a fetch now gives it. */
export function migrateVersion1Item(item: ActivityItem): ActivityItem {
  const title = decodeEntities(item.title);
  switch (item.type) {
    case 'vote': {
      const isEarlyElection = /early (parliamentary )?(general )?election(?! bill)/i.test(title);
      return {
        ...item,
        title,
        description: item.description && decodeEntities(item.description),
        restrictedTo: /Legislative Grand Committee \(([^)]+)\)/.exec(title)?.[1] ?? null,
        outcome: isEarlyElection ? getDivisionOutcome(item) : item.outcome,
      };
    }
    case 'speech':
      return {
        ...item,
        title,
        contributionId: item.id.slice('speech-'.length),
        debateId: /\/debates\/([^/]+)\//.exec(item.sourceUrl)?.[1] ?? null,
      };
    case 'question':
      return {
        ...item,
        title,
        department: item.department && decodeEntities(item.department),
        state: migrateQuestionState(item.state, item.answerExcerpt),
        answerExcerpt: item.answerExcerpt && cutBeforeFusedFigures(item.answerExcerpt),
      };
    case 'bill':
      return { ...item, title, stageDates: null };
  }
}

export function migrateQuestionState(
  state: QuestionState,
  answerText: string | null,
): QuestionState {
  return state === 'withdrawn' ? state : (getLapsedState(answerText ?? '') ?? state);
}
