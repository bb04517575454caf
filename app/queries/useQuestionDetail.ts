import type { QuestionDetail, QuestionItem } from '@/model/activity/question';
import { defineDetailResource, type Resource } from './resource';
import { type ResourceOptions, type ResourceState, useResource } from './useResource';

export function defineQuestionDetail({
  questionId,
  state,
}: QuestionItem): Resource<QuestionDetail> {
  // The key holds the state, so that a saved detail never hides an answer that the feed shows.
  return defineDetailResource(`question/${questionId}/${state}`, (api, signal) =>
    api.getQuestionDetail(questionId, signal),
  );
}

export function useQuestionDetail(
  item: QuestionItem,
  options?: ResourceOptions,
): ResourceState<QuestionDetail> {
  return useResource(defineQuestionDetail(item), options);
}
