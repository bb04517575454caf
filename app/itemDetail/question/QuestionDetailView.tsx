import type { ReactNode } from 'react';

import { StatusLabel } from '@/components/activity/StatusLabel';
import { Card, ListCard } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { Note } from '@/components/primitives/Note';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { Byline } from '@/components/recordText/Byline';
import { RichTextBlock } from '@/components/recordText/RichTextBlock';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { ResourceStatus } from '@/components/states/ResourceStatus';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import { GlossaryCard } from '@/itemDetail/GlossaryCard';
import type { ItemDetailProps } from '@/itemDetail/itemDetailProps';
import { ItemHeading } from '@/itemDetail/ItemHeading';
import { QUESTION_STATE_LABELS } from '@/model/activity/activityLabels';
import type { Answer, Attachment, QuestionItem, QuestionState } from '@/model/activity/question';
import { formatLongDate } from '@/model/dates/formatDate';
import { formatByteCount, joinDetails } from '@/model/text/formatText';
import { getReadableText, type ReadableText } from '@/model/text/readableText';
import { useQuestionDetail } from '@/queries/useQuestionDetail';
import { openWebPage } from '@/services/deviceActions';
import { useTheme } from '@/theme/theme';

const STATE_NOTES: Partial<Record<QuestionState, string>> = {
  awaiting: 'No answer has been published yet.',
  holding: 'This is a holding answer, not the full one.',
  withdrawn: 'This question was withdrawn.',
};

function AttachmentList({ attachments }: { attachments: Attachment[] }): ReactNode {
  if (attachments.length === 0) return null;
  return (
    <ListCard>
      {attachments.map(({ title, url, fileType, sizeBytes }) => (
        <ListRow
          key={url}
          icon="attach-outline"
          title={title}
          subtitle={joinDetails([
            fileType?.toUpperCase(),
            !!sizeBytes && formatByteCount(sizeBytes),
          ])}
          destination="link"
          onPress={() => openWebPage(url)}
        />
      ))}
    </ListCard>
  );
}

function describeAnswerDates(item: QuestionItem, answer: Answer | null | undefined): string {
  const date = answer ? answer.date : item.answerDate;
  return joinDetails([
    date ? formatLongDate(date) : 'Date not recorded',
    answer?.correctedDate && `Corrected ${formatLongDate(answer.correctedDate)}`,
  ]);
}

export function QuestionDetailView(props: ItemDetailProps<QuestionItem>): ReactNode {
  const { item, member, isUnlocked, fetchedAt, patterns } = props;
  const { colors } = useTheme();
  const detailState = useQuestionDetail(item);
  const detail = detailState.data;
  const { state, department } = detail ?? item;
  const answer = detail?.answer;

  const questionText = getReadableText(detail?.questionText, item.excerpt, isUnlocked);
  const hasAnswer = detail ? !!answer : item.answerExcerpt !== null;
  const answerText = getReadableText(answer?.fullText, item.answerExcerpt, isUnlocked);
  const stateNote = STATE_NOTES[state];
  const renderBlocks = ({ blocks }: ReadableText): ReactNode =>
    blocks.map((block, index) => <RichTextBlock key={index} block={block} patterns={patterns} />);

  return (
    <ScrollScreen>
      <OfflineBanner fetchedAt={detailState.fetchedAt ?? fetchedAt} />
      <ItemHeading item={item} details={item.uin ? `No. ${item.uin}` : ''} />
      <StatusLabel status={state} />
      <Card gap="md">
        <Byline
          member={member}
          title={`${member.displayName} asked`}
          subtitle={formatLongDate(item.date)}
        />
        {renderBlocks(questionText)}
        {detail?.hasDeclaredInterest && (
          <Note text="The MP declared an interest in this question." />
        )}
      </Card>
      {hasAnswer && (
        <Card edgeColor={colors.question} gap="md">
          <Byline
            member={null}
            title={
              answer?.ministerName ? `${answer.ministerName} answered` : 'The department answered'
            }
            subtitle={[department, describeAnswerDates(item, answer)].filter(Boolean).join('\n')}
          />
          {renderBlocks(answerText)}
        </Card>
      )}
      {stateNote && <Note text={stateNote} />}
      {isUnlocked && answer && <AttachmentList attachments={answer.attachments} />}
      {detailState.status === 'offline' ? (
        <Note
          icon="cloud-offline-outline"
          text="The full text will load when you are back online."
        />
      ) : (
        <ResourceStatus
          state={detailState}
          subject="The full text"
          skeleton={<Note icon="hourglass-outline" text="Loading the full text…" />}
        />
      )}
      {!isUnlocked && (
        <UnlockBanner
          title={answerText.isExcerpt ? 'Read the whole answer here' : 'Get the complete record'}
        />
      )}
      <GlossaryCard texts={['Written question', QUESTION_STATE_LABELS[state]]} />
    </ScrollScreen>
  );
}
