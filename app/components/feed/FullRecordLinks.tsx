import type { ReactNode } from 'react';

import { ACTIVITY_STYLES } from '@/components/activity/activityStyles';
import { ListCard } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import type { ActivityType } from '@/model/activity/activity';
import { BILL_SEARCH_URL, getMemberPageUrl } from '@/model/recordUrls';
import { openWebPage } from '@/services/deviceActions';

interface Props {
  memberId: number;
  types: readonly ActivityType[];
}

export function FullRecordLinks({ memberId, types }: Props): ReactNode {
  const links: Record<ActivityType, { title: string; url: string }> = {
    vote: { title: 'Full voting record', url: getMemberPageUrl(memberId, 'voting') },
    speech: { title: 'Every speech', url: getMemberPageUrl(memberId, 'contributions') },
    question: {
      title: 'Every written question',
      url: getMemberPageUrl(memberId, 'writtenquestions'),
    },
    bill: { title: 'Search all bills', url: BILL_SEARCH_URL },
  };
  return (
    <ListCard>
      {types.map((type) => (
        <ListRow
          key={type}
          icon={ACTIVITY_STYLES[type].icon}
          title={links[type].title}
          subtitle="Free on Parliament’s website"
          destination="link"
          onPress={() => openWebPage(links[type].url)}
        />
      ))}
    </ListCard>
  );
}
