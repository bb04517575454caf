import { type ReactNode, useLayoutEffect } from 'react';

import { IconButton } from '@/components/primitives/Button';
import { OriginalRecordBar } from '@/components/primitives/OriginalRecordBar';
import { SHARE_ICON } from '@/components/primitives/shareIcon';
import { TYPE_LABELS } from '@/model/activity/activityLabels';
import { getBillUrl } from '@/model/recordUrls';
import { shareText } from '@/services/deviceActions';
import type { ScreenProps } from '@/services/useAppNavigation';
import { BillView } from './BillView';

export function BillScreen({ navigation, route }: ScreenProps<'Bill'>): ReactNode {
  const { member, billId, title } = route.params;
  const url = getBillUrl(billId);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: TYPE_LABELS.bill.singular,
      headerRight: () => (
        <IconButton
          icon={SHARE_ICON}
          label="Share"
          onPress={() => shareText(`${title}\n\n${url}`)}
        />
      ),
    });
  }, [navigation, title, url]);

  return (
    <>
      <BillView member={member} billId={billId} title={title} />
      <OriginalRecordBar url={url} />
    </>
  );
}
