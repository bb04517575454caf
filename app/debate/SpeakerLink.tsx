import type { ReactNode } from 'react';

import { SpeakerByline } from '@/components/debate/SpeakerByline';
import { AppText } from '@/components/primitives/AppText';
import { Row, Stack } from '@/components/primitives/Stack';
import { Touchable } from '@/components/primitives/Touchable';
import type { Contribution } from '@/model/debate/passages';
import { joinSentences } from '@/model/text/formatText';
import { useAppNavigation } from '@/services/useAppNavigation';

/** A contribution's byline, which opens the profile of a speaker who is a member. */
export function SpeakerLink({ contribution }: { contribution: Contribution }): ReactNode {
  const navigation = useAppNavigation();
  const { speaker, time } = contribution;
  const byline = (
    <Row>
      <Stack isFlexible>
        <SpeakerByline speaker={speaker} subtitle={speaker.detail} />
      </Stack>
      {time !== null && <AppText variant="secondary">{time}</AppText>}
    </Row>
  );
  if (speaker.memberId === null) return byline;

  return (
    <Touchable
      aria-label={joinSentences([speaker.name, speaker.detail, time, 'Open profile'])}
      onPress={() => navigation.push('Profile', { memberId: String(speaker.memberId) })}
    >
      {byline}
    </Touchable>
  );
}
