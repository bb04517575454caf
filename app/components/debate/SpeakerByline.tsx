import type { ReactNode } from 'react';

import { Byline } from '@/components/recordText/Byline';
import type { Speaker } from '@/model/debate/speaker';

interface Props {
  speaker: Speaker;
  subtitle: string | null;
  numberOfLines?: number;
}

export function SpeakerByline({
  speaker: { name, portraitUrl },
  ...bylineProps
}: Props): ReactNode {
  return (
    <Byline
      {...bylineProps}
      member={portraitUrl ? { displayName: name, thumbnailUrl: portraitUrl } : null}
      icon="person-outline"
      title={name}
    />
  );
}
