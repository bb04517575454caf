import type { PropsWithChildren, ReactNode } from 'react';

import { TypeBadge } from '@/components/activity/TypeBadge';
import { AppText } from '@/components/primitives/AppText';
import { Row, Stack } from '@/components/primitives/Stack';
import type { ActivityItem } from '@/model/activity/activity';
import { layoutStyles } from '@/theme/layoutStyles';

interface Props extends PropsWithChildren {
  item: ActivityItem;
  details: string;
}

/** `children` stand beside the type badge. */
export function ItemHeading({ item, details, children }: Props): ReactNode {
  return (
    <Stack gap="sm">
      <Row isSpaceBetween canWrap>
        <Row canWrap style={layoutStyles.shrink}>
          <TypeBadge type={item.type} />
          {children}
        </Row>
        <AppText variant="secondary" style={layoutStyles.shrink}>
          {details}
        </AppText>
      </Row>
      <AppText selectable role="heading" variant="title">
        {item.title}
      </AppText>
    </Stack>
  );
}
