import * as v from '@badrap/valita';

import { optionalDate, optionalFlag, optionalRawText } from '@/api/http/schemas';
import { optionalTitle } from '@/api/http/titleSchema';
import { getLapsedState } from '@/model/activity/lapsedQuestion';
import type { QuestionState } from '@/model/activity/question';

/** The fields that a written question has both in a list and in its detail response. */
export const questionFieldsSchema = v.object({
  id: v.number(),
  questionText: optionalRawText,
  answeringBodyName: optionalTitle,
  isWithdrawn: optionalFlag,
  answerText: optionalRawText,
  answerIsHolding: optionalFlag,
  answerIsCorrection: optionalFlag,
  dateAnswered: optionalDate,
  dateAnswerCorrected: optionalDate,
});

type QuestionFields = v.Infer<typeof questionFieldsSchema>;

export function isCorrected(question: QuestionFields): boolean {
  return question.answerIsCorrection || question.dateAnswerCorrected !== null;
}

export function getQuestionState(question: QuestionFields): QuestionState {
  if (question.isWithdrawn) return 'withdrawn';
  const lapsedState = getLapsedState(question.answerText ?? '');
  if (lapsedState) return lapsedState;
  if (question.answerIsHolding) return 'holding';
  if (isCorrected(question)) return 'corrected';
  return question.answerText === null && question.dateAnswered === null ? 'awaiting' : 'answered';
}
