import type { ReactNode } from 'react';

import { Card, ListCard } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { Byline } from '@/components/recordText/Byline';
import type { Answer, QuestionItem } from '@/model/activity/question';
import { formatLongDate } from '@/model/dates/formatDate';
import { formatByteCount, joinDetails } from '@/model/text/formatText';
import { openWebPage } from '@/services/deviceActions';

interface Props {
  item: QuestionItem;
  /** Undefined until the question's detail is loaded. */
  answer: Answer | undefined;
  department: string | null;
  /** A reply that is not an answer, such as the one given at prorogation, says "replied". */
  verb: 'answered' | 'replied';
  /** The text of the answer. */
  children: ReactNode;
}

export function AnswerCard({ item, answer, department, verb, children }: Props): ReactNode {
  const date = answer ? answer.date : item.answerDate;
  const dates = joinDetails([
    date ? formatLongDate(date) : 'Date not recorded',
    answer?.correctedDate && `Corrected ${formatLongDate(answer.correctedDate)}`,
  ]);
  return (
    <>
      <Card gap="md">
        <Byline
          member={null}
          title={`${answer?.ministerName ?? 'The department'} ${verb}`}
          subtitle={[department, dates].filter(Boolean).join('\n')}
        />
        {children}
      </Card>
      {!!answer?.attachments.length && (
        <ListCard>
          {answer.attachments.map(({ title, url, fileType, sizeBytes }) => (
            <ListRow
              key={url}
              icon="attach-outline"
              title={title}
              subtitle={joinDetails([
                'Attachment',
                fileType?.toUpperCase(),
                !!sizeBytes && formatByteCount(sizeBytes),
              ])}
              destination="link"
              onPress={() => openWebPage(url)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
