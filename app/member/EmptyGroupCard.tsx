import type { ReactNode } from 'react';

import { Card } from '@/components/primitives/Card';
import { Note } from '@/components/primitives/Note';
import { NOTHING_RECORDED } from '@/model/text/messages';

export function EmptyGroupCard(): ReactNode {
  return (
    <Card>
      <Note icon="file-tray-outline" text={NOTHING_RECORDED} />
    </Card>
  );
}
