import type { ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Note } from '@/components/primitives/Note';
import { Row, Stack } from '@/components/primitives/Stack';
import { Portrait } from '@/components/profile/Portrait';
import type { DateRange } from '@/model/dates/dateRange';
import type { Member } from '@/model/member/member';
import { formatRanges } from '@/summary/coverage';
import { SUMMARY_DAY_COUNT } from '@/summary/summary';
import type { SavedFeed } from '@/summary/useSavedFeed';
import { SavedFeedStatus } from './SavedFeedStatus';

interface Props {
  member: Member;
  range: DateRange;
  feed: SavedFeed;
}

export function SummaryHeader({ member, range, feed }: Props): ReactNode {
  return (
    <>
      <Row gap="md">
        <Portrait person={member} size={64} />
        <Stack isFlexible>
          <AppText role="heading" variant="title">{`Last ${SUMMARY_DAY_COUNT} days`}</AppText>
          <AppText variant="strong">{member.displayName}</AppText>
          <AppText variant="secondary">{formatRanges([range])}</AppText>
        </Stack>
      </Row>
      <Stack gap="xs">
        <Note
          icon="phone-portrait-outline"
          color="brand"
          text="Generated on this device from the record"
        />
        <SavedFeedStatus feed={feed} />
      </Stack>
    </>
  );
}
