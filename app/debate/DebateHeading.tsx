import type { ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Stack } from '@/components/primitives/Stack';
import { formatLongDate } from '@/model/dates/formatDate';
import type { Debate } from '@/model/debate/debate';
import { joinDetails } from '@/model/text/formatText';

interface Props {
  debate: Debate;
  isUnlocked: boolean;
}

export function DebateHeading({ debate, isUnlocked }: Props): ReactNode {
  return (
    <Stack>
      <AppText selectable role="heading" variant="title">
        {debate.title}
      </AppText>
      <AppText variant="secondary">
        {joinDetails([formatLongDate(debate.date), debate.venue, !isUnlocked && 'Excerpts'])}
      </AppText>
    </Stack>
  );
}
