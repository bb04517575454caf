import type { ReactNode } from 'react';

import { OriginalRecordBar } from '@/components/primitives/OriginalRecordBar';
import { useShareButton } from '@/components/primitives/useShareButton';
import { getBillUrl } from '@/model/recordUrls';
import type { ScreenProps } from '@/services/useAppNavigation';
import { BillView } from './BillView';

export function BillScreen({ route }: ScreenProps<'Bill'>): ReactNode {
  const { member, billId, title } = route.params;
  const url = getBillUrl(billId);
  useShareButton(`${title}\n\n${url}`);

  return (
    <>
      <BillView member={member} billId={billId} title={title} />
      <OriginalRecordBar url={url} />
    </>
  );
}
