import * as v from '@badrap/valita';

import { type Client, HOSTS } from '@/api/http/client';
import {
  createEnvelopeSchema,
  createOptionalRowsSchema,
  optionalFlag,
  optionalNumber,
  optionalText,
} from '@/api/http/schemas';
import { optionalTitle } from '@/api/http/titleSchema';
import type { Answer, Attachment, QuestionDetail } from '@/model/activity/question';
import { toWebUrl } from '@/model/recordUrls';
import { NOT_RECORDED } from '@/model/text/messages';
import { getQuestionState, isCorrected, questionFieldsSchema } from './questionFields';

const ministerSchema = v.object({ name: optionalText }).nullable().optional();

const attachmentSchema = v.object({
  url: optionalText,
  title: optionalTitle,
  fileType: optionalText,
  fileSizeBytes: optionalNumber,
});

const detailSchema = createEnvelopeSchema(
  v.object({
    ...questionFieldsSchema.shape,
    memberHasInterest: optionalFlag,
    answeringMember: ministerSchema,
    correctingMember: ministerSchema,
    attachments: createOptionalRowsSchema(attachmentSchema),
  }),
);

export async function getQuestionDetail(
  client: Client,
  questionId: number,
): Promise<QuestionDetail> {
  const question = await client.fetchJson({
    host: HOSTS.questions,
    path: `/api/writtenquestions/questions/${questionId}`,
    query: { expandMember: true, sessionStatus: 'Any' },
    schema: detailSchema,
  });
  return {
    state: getQuestionState(question),
    department: question.answeringBodyName,
    questionText: question.questionText,
    hasDeclaredInterest: question.memberHasInterest,
    answer: toAnswer(question),
  };
}

function toAnswer(question: v.Infer<typeof detailSchema>): Answer | null {
  const attachments = question.attachments.flatMap((row) => toAttachment(row) ?? []);
  if (question.answerText === null && attachments.length === 0) return null;
  const minister = isCorrected(question) ? question.correctingMember : question.answeringMember;
  return {
    ministerName: minister?.name ?? null,
    date: question.dateAnswered,
    correctedDate: question.dateAnswerCorrected,
    fullText: question.answerText ?? '',
    attachments,
  };
}

function toAttachment(row: v.Infer<typeof attachmentSchema>): Attachment | null {
  const url = toWebUrl(row.url ?? '');
  if (url === null) return null;
  return {
    title: row.title ?? NOT_RECORDED,
    url,
    fileType: row.fileType,
    sizeBytes: row.fileSizeBytes,
  };
}
