import type { ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { IconBox, type IconName } from '@/components/primitives/Icon';
import { Row, Stack } from '@/components/primitives/Stack';
import { Portrait } from '@/components/profile/Portrait';
import type { Member } from '@/model/member/member';

interface Props {
  /** Null for an author without a portrait, who is drawn as `icon`. */
  member: Pick<Member, 'displayName' | 'thumbnailUrl'> | null;
  icon?: IconName;
  title: string;
  subtitle: string | null;
  /** Limits the title and the subtitle, each to this many lines. */
  numberOfLines?: number;
}

export function Byline({
  member,
  icon = 'business-outline',
  title,
  subtitle,
  numberOfLines,
}: Props): ReactNode {
  return (
    <Row accessible gap="md">
      {member ? <Portrait person={member} size={40} /> : <IconBox name={icon} />}
      <Stack isFlexible>
        <AppText variant="strong" numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        )}
      </Stack>
    </Row>
  );
}
