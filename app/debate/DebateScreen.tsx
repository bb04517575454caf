import { type ReactNode, useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';

import { LockedRecord } from '@/components/activity/LockedRecord';
import { ContributionSkeleton } from '@/components/debate/ContributionSkeleton';
import { ExternalLink } from '@/components/primitives/ExternalLink';
import { OriginalRecordBar } from '@/components/primitives/OriginalRecordBar';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { useShareButton } from '@/components/primitives/useShareButton';
import { MessageCard } from '@/components/states/MessageCard';
import { ResourceStatus } from '@/components/states/ResourceStatus';
import { createDebateShareText, toCitedDebate } from '@/model/debate/citation';
import type { Member } from '@/model/member/member';
import { getMemberPageUrl } from '@/model/recordUrls';
import { isUnknownDebateError, useDebate } from '@/queries/useDebate';
import type { ScreenProps } from '@/services/useAppNavigation';
import { useAccess } from '@/store/useAccess';
import { useContentInsets } from '@/theme/useContentInsets';
import { DebateReader } from './DebateReader';

const MAX_FIXED_TITLE_LINE_COUNT = 2;
const MAX_FIXED_TITLE_FONT_SCALE = 1.35;
const TITLE_CHARACTER_WIDTH = 12;

/** Whether `title` can stay above the text and still leave room to read. */
function useIsTitleShort(title: string): boolean {
  const { width, fontScale } = useWindowDimensions();
  const lineWidth = width - 2 * useContentInsets().paddingHorizontal;
  const titleWidth = title.length * TITLE_CHARACTER_WIDTH * fontScale;
  return (
    fontScale <= MAX_FIXED_TITLE_FONT_SCALE && titleWidth <= MAX_FIXED_TITLE_LINE_COUNT * lineWidth
  );
}

export function DebateScreen({ navigation, route }: ScreenProps<'Debate'>): ReactNode {
  const { member, debateId, itemId } = route.params;
  const { isUnlocked, cutoffDate } = useAccess();
  const state = useDebate(debateId);
  const debate = state.data;
  const citedDebate = debate && toCitedDebate(debate);
  const isTitleFixed = useIsTitleShort(debate?.title ?? '');
  const navigationTitle = debate && !isTitleFixed ? debate.title : 'Debate';

  useShareButton(citedDebate ? createDebateShareText(citedDebate) : null);
  useLayoutEffect(() => {
    navigation.setOptions({ title: navigationTitle });
  }, [navigation, navigationTitle]);

  const status = (
    <ResourceStatus
      state={state}
      subject="The debate"
      skeleton={<ContributionSkeleton count={5} />}
    />
  );
  if (!debate || !citedDebate) {
    return (
      <ScrollScreen>
        {isUnknownDebateError(state.error) ? <UnknownDebate member={member} /> : status}
      </ScrollScreen>
    );
  }

  return (
    <>
      {debate.date > cutoffDate ? (
        <DebateReader
          debate={debate}
          member={member}
          itemId={itemId}
          isUnlocked={isUnlocked}
          isTitleFixed={isTitleFixed}
          fetchedAt={state.fetchedAt}
          status={status}
        />
      ) : (
        <LockedRecord recordName="debate" />
      )}
      <OriginalRecordBar url={citedDebate.getUrl(null)} />
    </>
  );
}

function UnknownDebate({ member }: { member: Member }): ReactNode {
  return (
    <MessageCard
      icon="help-circle-outline"
      title="This debate could not be found."
      detail="Hansard republishes each day’s debates overnight. Refresh the MP’s activity, then open it again."
    >
      <ExternalLink
        label="Their speeches on Parliament’s website"
        url={getMemberPageUrl(member.id, 'contributions')}
      />
    </MessageCard>
  );
}
