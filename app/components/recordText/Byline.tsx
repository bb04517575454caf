import type { ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { IconBox } from '@/components/primitives/Icon';
import { Row, Stack } from '@/components/primitives/Stack';
import { Portrait } from '@/components/profile/Portrait';
import type { Member } from '@/model/member/member';

interface Props {
  /** Null for a government department. */
  member: Member | null;
  title: string;
  subtitle: string;
}

export function Byline({ member, title, subtitle }: Props): ReactNode {
  return (
    <Row accessible gap="md">
      {member ? <Portrait person={member} size={40} /> : <IconBox name="business-outline" />}
      <Stack isFlexible>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary">{subtitle}</AppText>
      </Stack>
    </Row>
  );
}
