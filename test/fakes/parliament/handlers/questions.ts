import { addCalendarDays } from '@/model/dates/calendarDate';
import { getTextHash } from '../hash';
import { findMember } from '../membership';
import type { AnswerRecord, QuestionRecord } from '../records/question';
import { getThumbnailUrl } from './memberJson';
import {
  compareText,
  createJsonResponse,
  createNotFoundResponse,
  type FakeResponse,
  getPage,
  getParameter,
  isInDateRange,
  isParameterTrue,
  type JsonObject,
  matchesParameter,
  type Route,
  type RouteRequest,
  toTimestamp,
  wrapValue,
} from './route';
import { splitWords, stripTags } from './textSearch';

const MAX_LIST_TEXT_LENGTH = 255;

function toExpandedMemberJson(
  { dataset, query }: RouteRequest,
  memberId: number | undefined,
): JsonObject | null {
  if (memberId === undefined || !isParameterTrue(query, 'expandMember')) return null;
  const member = findMember(dataset, memberId);
  if (!member) return null;
  return {
    id: member.id,
    listAs: member.listName,
    name: member.displayName,
    party: member.party?.name ?? null,
    partyColour: member.party?.color ?? null,
    partyAbbreviation: member.party?.abbreviation ?? null,
    memberFrom: member.memberships.at(-1)?.seat?.name ?? null,
    thumbnailUrl: getThumbnailUrl(member),
  };
}

function toDetailJson(request: RouteRequest, question: QuestionRecord): JsonObject {
  const { answer } = question;
  const correction = answer?.correction;
  return {
    id: question.id,
    askingMemberId: question.memberId,
    askingMember: toExpandedMemberJson(request, question.memberId),
    house: question.house,
    memberHasInterest: question.hasDeclaredInterest,
    dateTabled: toTimestamp(question.date),
    dateForAnswer: toTimestamp(addCalendarDays(question.date, 7)),
    uin: question.uin,
    questionText: question.text,
    answeringBodyId: getTextHash(question.department) % 1000,
    answeringBodyName: question.department,
    isWithdrawn: question.isWithdrawn,
    isNamedDay: false,
    groupedQuestions: [],
    answerIsHolding: answer ? answer.isHolding === true : null,
    answerIsCorrection: answer ? correction !== undefined : null,
    answeringMemberId: answer?.ministerId ?? null,
    answeringMember: toExpandedMemberJson(request, answer?.ministerId),
    correctingMemberId: correction?.ministerId ?? null,
    correctingMember: toExpandedMemberJson(request, correction?.ministerId),
    dateAnswered: toTimestamp(answer?.date),
    answerText: answer?.html ?? null,
    originalAnswerText: correction?.originalHtml ?? '',
    comparableAnswerText: '',
    dateAnswerCorrected: toTimestamp(correction?.date),
    dateHoldingAnswer: answer?.isHolding ? toTimestamp(answer.date) : null,
    // The real API reports 0 even when attachments exist.
    attachmentCount: 0,
    heading: question.heading,
    attachments: answer?.attachments ?? [],
    groupedQuestionsDates: [],
  };
}

/** The real list leaves no space in place of a tag, so table cells run together. */
function truncateAnswer(answer: AnswerRecord): string {
  const text = stripTags(answer.html, '');
  return text.length > MAX_LIST_TEXT_LENGTH ? `${text.slice(0, MAX_LIST_TEXT_LENGTH)}...` : text;
}

function toListRowJson(request: RouteRequest, question: QuestionRecord): JsonObject {
  return {
    ...toDetailJson(request, question),
    questionText: question.text.slice(0, MAX_LIST_TEXT_LENGTH),
    answerText: question.answer && truncateAnswer(question.answer),
    originalAnswerText: '',
    attachments: [],
  };
}

/** Matches when any word or double-quoted phrase of `searchTerm` occurs as whole words. */
function matchesSearchTerm(question: QuestionRecord, searchTerm: string | null): boolean {
  if (searchTerm === null) return true;
  const toPaddedWords = (text: string): string => ` ${splitWords(text).join(' ')} `;
  const fields = [question.heading ?? '', question.text, question.answer?.html ?? ''];
  const texts = fields.map(toPaddedWords);
  const phrases = searchTerm.match(/"[^"]*"|[^\s"]+/g) ?? [];
  return phrases.some(
    (phrase) =>
      splitWords(phrase).length > 0 && texts.some((text) => text.includes(toPaddedWords(phrase))),
  );
}

/** Latest answer first. Unanswered questions come last. */
function compareByAnswerDate(first: QuestionRecord, second: QuestionRecord): number {
  return compareText(second.answer?.date ?? '', first.answer?.date ?? '') || first.id - second.id;
}

function listQuestions(request: RouteRequest): FakeResponse {
  const { dataset, query } = request;
  const memberId = getParameter(query, 'askingMemberId');
  const house = getParameter(query, 'house');
  const startDate = getParameter(query, 'tabledWhenFrom');
  const endDate = getParameter(query, 'tabledWhenTo');
  const searchTerm = getParameter(query, 'searchTerm');
  const includesWithdrawn = isParameterTrue(query, 'includeWithdrawn');
  const questions = dataset.questions
    .filter(
      (question) =>
        matchesParameter(memberId, question.memberId) &&
        matchesParameter(house, question.house) &&
        isInDateRange(question.date, startDate, endDate) &&
        (includesWithdrawn || !question.isWithdrawn) &&
        matchesSearchTerm(question, searchTerm),
    )
    .sort(compareByAnswerDate);
  return createJsonResponse({
    totalResults: questions.length,
    results: getPage(questions, query, { defaultTake: 20, maxTake: 100 }).map((question) =>
      wrapValue(toListRowJson(request, question)),
    ),
  });
}

function getQuestion(request: RouteRequest): FakeResponse {
  const question = request.dataset.questions.find(({ id }) => id === request.id);
  return question
    ? createJsonResponse(wrapValue(toDetailJson(request, question)))
    : createNotFoundResponse(request.id);
}

export const QUESTIONS_ROUTES: Route[] = [
  { path: /^\/api\/writtenquestions\/questions$/, handle: listQuestions },
  { path: /^\/api\/writtenquestions\/questions\/(\d+)$/, handle: getQuestion },
];
