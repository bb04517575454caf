import type { ReactNode } from 'react';

import { ExplainedText } from '@/components/glossary/ExplainedText';
import { AppText } from '@/components/primitives/AppText';
import { Stack } from '@/components/primitives/Stack';
import type { ActivityItem } from '@/model/activity/activity';

interface Props {
  item: Pick<ActivityItem, 'type' | 'title'>;
  details: string;
}

export function ItemHeading({ item, details }: Props): ReactNode {
  return (
    <Stack gap="xs">
      {details !== '' && <ExplainedText variant="secondary" text={details} />}
      {/* Other titles are topics, in which a word such as "closure" is not procedure. */}
      {item.type === 'vote' ? (
        <ExplainedText role="heading" variant="title" text={item.title} />
      ) : (
        <AppText selectable role="heading" variant="title">
          {item.title}
        </AppText>
      )}
    </Stack>
  );
}
