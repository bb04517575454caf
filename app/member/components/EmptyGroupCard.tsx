import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Note } from '../../components/Note';
import { NOTHING_RECORDED } from '../../model/messages';

export function EmptyGroupCard(): ReactNode {
  return (
    <Card>
      <Note icon="file-tray-outline" text={NOTHING_RECORDED} />
    </Card>
  );
}
