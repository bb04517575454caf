import { useQueries } from '@tanstack/react-query';

import type { QuestionDetail, QuestionItem } from '@/model/activity/question';
import { useQueryRuntime } from '@/queries/queryRuntime';
import { createResourceQuery, readResource } from '@/queries/resource';
import { defineQuestionDetail } from '@/queries/useQuestionDetail';

export interface QuestionDetailState {
  detail: QuestionDetail | undefined;
  /** Null while a request is running. */
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** As `useQuestionDetail`, for several questions. The states have the order of `items`. */
export function useQuestionDetails(items: QuestionItem[]): QuestionDetailState[] {
  const runtime = useQueryRuntime();
  return useQueries({
    queries: items.map((item) => createResourceQuery(runtime, defineQuestionDetail(item))),
  }).map(({ data, error, isFetching, refetch }) => ({
    detail: data,
    error: isFetching ? null : error,
    refetch,
  }));
}

/** Returns a function that reads a question's saved detail and makes no request. */
export function useSavedDetailReader(): (item: QuestionItem) => QuestionDetail | undefined {
  const runtime = useQueryRuntime();
  return (item) => readResource(runtime, defineQuestionDetail(item));
}
