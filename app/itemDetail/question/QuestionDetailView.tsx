import { type ReactNode, useRef } from 'react';
import type { View } from 'react-native';

import { StatusLabel } from '@/components/activity/StatusLabel';
import { ExplainedText } from '@/components/glossary/ExplainedText';
import { Card, Divider } from '@/components/primitives/Card';
import { Note } from '@/components/primitives/Note';
import { Stack } from '@/components/primitives/Stack';
import { Byline } from '@/components/recordText/Byline';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { ResourceStatus } from '@/components/states/ResourceStatus';
import { Skeleton } from '@/components/states/Skeleton';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import type { ItemDetailProps } from '@/itemDetail/itemDetailProps';
import { ItemHeading } from '@/itemDetail/ItemHeading';
import { MatchBar } from '@/itemDetail/search/MatchBar';
import { MatchedBlocks } from '@/itemDetail/search/MatchedBlocks';
import { MatchScrollScreen } from '@/itemDetail/search/MatchScrollScreen';
import { findPassageMatches } from '@/itemDetail/search/passageMatches';
import { useMatchNavigation } from '@/itemDetail/search/useMatchNavigation';
import type { QuestionItem, QuestionState } from '@/model/activity/question';
import { formatLongDate } from '@/model/dates/formatDate';
import { joinDetails } from '@/model/text/formatText';
import { getReadableText } from '@/model/text/readableText';
import { useQuestionDetail } from '@/queries/useQuestionDetail';
import { useTheme } from '@/theme/theme';
import { AnswerCard } from './AnswerCard';

const STATE_NOTES: Partial<Record<QuestionState, string>> = {
  awaiting: 'No answer has been published yet.',
  holding: 'This is a holding answer, not the full one.',
  prorogued: 'The question lapsed at prorogation.',
  dissolved: 'The question lapsed at dissolution.',
  withdrawn: 'This question was withdrawn.',
};

export function QuestionDetailView(props: ItemDetailProps<QuestionItem>): ReactNode {
  const { item, member, isUnlocked, fetchedAt, patterns, onPassageChange } = props;
  const { colors } = useTheme();
  const detailState = useQuestionDetail(item);
  const detail = detailState.data;
  const { state, department } = detail ?? item;
  const answer = detail?.answer ?? undefined;
  const stateNote = STATE_NOTES[state];

  const questionText = getReadableText(detail?.questionText, item.excerpt, isUnlocked);
  const answerText = getReadableText(answer?.fullText, item.answerExcerpt, isUnlocked);
  const hasAnswerText = !!answer?.fullText || item.answerExcerpt !== null;
  const hasAnswer = detail ? !!answer : hasAnswerText || item.answerDate !== null;
  const answerBlocks = hasAnswer && hasAnswerText ? answerText.blocks : [];

  const blockRef = useRef<View>(null);
  const navigation = useMatchNavigation(
    [
      ...findPassageMatches(questionText.blocks, patterns, 'member'),
      ...findPassageMatches(answerBlocks, patterns, 'minister'),
    ],
    onPassageChange,
  );
  const matchProps = { patterns, navigation, blockRef };

  return (
    <>
      <MatchScrollScreen match={navigation.currentMatch} blockRef={blockRef}>
        <OfflineBanner fetchedAt={detailState.fetchedAt ?? fetchedAt} />
        <ItemHeading
          patterns={patterns}
          item={item}
          details={joinDetails(['Written question', item.uin && `No. ${item.uin}`])}
        />
        <Card edgeColor={colors.question} gap="md">
          <Byline
            member={member}
            title={`${member.displayName} asked`}
            subtitle={formatLongDate(item.date)}
          />
          <MatchedBlocks {...matchProps} blocks={questionText.blocks} author="member" />
          {detail?.hasDeclaredInterest && (
            <Note text="The MP declared an interest in this question." />
          )}
          <Divider />
          <Stack gap="xs">
            <StatusLabel status={state} />
            {stateNote && <ExplainedText variant="secondary" text={stateNote} />}
          </Stack>
        </Card>
        {hasAnswer && (
          <AnswerCard
            item={item}
            answer={answer}
            department={department}
            verb={state === 'answered' || state === 'corrected' ? 'answered' : 'replied'}
          >
            <MatchedBlocks {...matchProps} blocks={answerBlocks} author="minister" />
          </AnswerCard>
        )}
        {detailState.status === 'offline' ? (
          <Note
            icon="cloud-offline-outline"
            text="The full text and any attachments will load when you are back online."
          />
        ) : (
          <ResourceStatus
            state={detailState}
            subject="The full text"
            skeleton={<Skeleton label="Loading the full text" cardCount={1} />}
          />
        )}
        {!isUnlocked && (
          <UnlockBanner
            title={answerText.isExcerpt ? 'Read the whole answer here' : 'Get the complete record'}
          />
        )}
      </MatchScrollScreen>
      <MatchBar navigation={navigation} />
    </>
  );
}
