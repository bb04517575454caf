import type { ReactNode } from 'react';

import type { ItemDetailProps } from '@/itemDetail/itemDetailProps';
import type { BillItem } from '@/model/activity/bill';
import { BillView } from './BillView';

export function BillDetailView({ item, member, fetchedAt }: ItemDetailProps<BillItem>): ReactNode {
  return (
    <BillView
      member={member}
      billId={item.billId}
      title={item.title}
      listed={{ summary: item, fetchedAt }}
    />
  );
}
