import type { ReactNode } from 'react';

import { ExplainedText } from '@/components/glossary/ExplainedText';
import { AppText } from '@/components/primitives/AppText';
import { Stack } from '@/components/primitives/Stack';
import { HighlightedText } from '@/components/recordText/HighlightedText';
import type { ActivityItem } from '@/model/activity/activity';
import type { SearchPatterns } from '@/model/text/textSearch';

interface Props {
  item: Pick<ActivityItem, 'type' | 'title'>;
  details: string;
  /** The search terms to highlight in the title. */
  patterns?: SearchPatterns;
}

export function ItemHeading({ item, details, patterns = [] }: Props): ReactNode {
  return (
    <Stack gap="xs">
      {details !== '' && <ExplainedText variant="secondary" text={details} />}
      {/* Other titles are topics, in which a word such as "closure" is not procedure. */}
      {item.type === 'vote' ? (
        <ExplainedText role="heading" variant="title" text={item.title} patterns={patterns} />
      ) : (
        <AppText selectable role="heading" variant="title">
          <HighlightedText text={item.title} patterns={patterns} />
        </AppText>
      )}
    </Stack>
  );
}
