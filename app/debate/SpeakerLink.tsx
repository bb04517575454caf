import type { ReactNode } from 'react';

import { SpeakerByline } from '@/components/debate/SpeakerByline';
import { Touchable } from '@/components/primitives/Touchable';
import type { Contribution } from '@/model/debate/passages';
import { joinDetails, joinSentences } from '@/model/text/formatText';
import { useAppNavigation } from '@/services/useAppNavigation';

/** A contribution's byline, which opens the profile of a speaker who is a member. */
export function SpeakerLink({
  contribution: { speaker, time },
}: {
  contribution: Contribution;
}): ReactNode {
  const navigation = useAppNavigation();
  const subtitle = joinDetails([speaker.detail, time]);
  const byline = <SpeakerByline speaker={speaker} subtitle={subtitle} />;
  if (speaker.memberId === null) return byline;

  return (
    <Touchable
      aria-label={joinSentences([speaker.name, subtitle, 'Open profile'])}
      onPress={() => navigation.push('Profile', { memberId: String(speaker.memberId) })}
    >
      {byline}
    </Touchable>
  );
}
