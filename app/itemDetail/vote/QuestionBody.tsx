import type { ReactNode } from 'react';

import { Divider } from '@/components/primitives/Card';
import { Note } from '@/components/primitives/Note';
import { Stack } from '@/components/primitives/Stack';
import type { QuestionSubject } from '@/model/subject/voteSubject';
import { joinSentences } from '@/model/text/formatText';
import { Quotation } from './Quotation';

export function QuestionBody({ subject }: { subject: QuestionSubject }): ReactNode {
  const { questionText, proposalText, moverName, isTruncated } = subject;
  const mover = moverName && `Moved by ${moverName}`;
  return (
    <Stack gap="md">
      {proposalText && (
        <Quotation text={proposalText} attribution={joinSentences(['From Hansard', mover])} />
      )}
      {proposalText && <Divider />}
      <Quotation
        text={questionText}
        attribution={joinSentences([
          'The question put to MPs, from Hansard',
          !proposalText && mover,
        ])}
      />
      {isTruncated && <Note text="This text is shortened. Hansard has all of it." />}
    </Stack>
  );
}
