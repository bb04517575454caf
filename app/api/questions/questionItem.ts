import * as v from '@badrap/valita';

import { createEnvelopeSchema, optionalText, requiredDate } from '@/api/http/schemas';
import { optionalTitle } from '@/api/http/titleSchema';
import { createAnswerExcerpt, createListExcerpt } from '@/api/listExcerpts';
import type { QuestionItem } from '@/model/activity/question';
import { getMemberPageUrl, getQuestionUrl } from '@/model/recordUrls';
import { NOT_RECORDED } from '@/model/text/messages';
import { getQuestionState, questionFieldsSchema } from './questionFields';

export const questionSchema = createEnvelopeSchema(
  v.object({
    ...questionFieldsSchema.shape,
    askingMemberId: v.number(),
    house: v.string(),
    dateTabled: requiredDate,
    uin: optionalText,
    heading: optionalTitle,
  }),
);

export type Question = v.Infer<typeof questionSchema>;

export function toQuestionItem(row: Question): QuestionItem {
  const department = row.answeringBodyName;
  return {
    type: 'question',
    id: `question-${row.id}`,
    memberId: row.askingMemberId,
    date: row.dateTabled,
    // The source adds the heading a few days after the question is tabled.
    title: row.heading ?? (department ? `Question to ${department}` : NOT_RECORDED),
    sourceUrl: row.uin
      ? getQuestionUrl(row.dateTabled, row.uin)
      : getMemberPageUrl(row.askingMemberId, 'writtenquestions'),
    questionId: row.id,
    uin: row.uin,
    state: getQuestionState(row),
    department,
    excerpt: createListExcerpt(row.questionText ?? '') ?? NOT_RECORDED,
    answerDate: row.dateAnswered,
    answerExcerpt: createAnswerExcerpt(row.answerText ?? ''),
  };
}
