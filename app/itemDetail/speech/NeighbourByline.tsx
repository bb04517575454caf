import type { ReactNode } from 'react';

import { SpeakerByline } from '@/components/debate/SpeakerByline';
import { Icon } from '@/components/primitives/Icon';
import { Row, Stack } from '@/components/primitives/Stack';
import type { Speaker } from '@/model/debate/speaker';

interface Props {
  speaker: Speaker;
  numberOfLines?: number;
}

/** The byline of a contribution that opens the debate. */
export function NeighbourByline({ speaker, numberOfLines }: Props): ReactNode {
  return (
    <Row>
      <Stack isFlexible>
        <SpeakerByline speaker={speaker} subtitle={speaker.detail} numberOfLines={numberOfLines} />
      </Stack>
      <Icon name="chevron-forward" color="textSecondary" size={18} />
    </Row>
  );
}
