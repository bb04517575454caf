import type { ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';

export function NeighbourHeading({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="section" color="textSecondary">
      {title}
    </AppText>
  );
}
