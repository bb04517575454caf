import type { PropsWithChildren, ReactNode } from 'react';

import { ACTIVITY_STYLES } from '@/components/activity/activityStyles';
import { TypeBadge } from '@/components/activity/TypeBadge';
import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { TouchableCard } from '@/components/primitives/Card';
import { Row } from '@/components/primitives/Stack';
import type { ActivityItem } from '@/model/activity/activity';
import { labelItemDate, TYPE_LABELS } from '@/model/activity/activityLabels';
import { formatLongDate, formatWeekdayDate } from '@/model/dates/formatDate';
import type { Member } from '@/model/member/member';
import { joinSentences } from '@/model/text/formatText';
import { useAppNavigation } from '@/services/useAppNavigation';
import { useTheme } from '@/theme/theme';

interface Props extends PropsWithChildren {
  item: ActivityItem;
  member: Member;
  /** What `children` say, for screen readers. */
  sentences: (string | null | undefined)[];
  isNew?: boolean;
  searchText?: string;
}

/** The frame of an item in any list. It opens Item Detail. */
export function ItemCard(props: Props): ReactNode {
  const { item, member, sentences, isNew = false, searchText, children } = props;
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const label = joinSentences([
    `${TYPE_LABELS[item.type].singular}, ${labelItemDate(item, formatLongDate(item.date))}`,
    isNew && 'New since your last visit',
    item.title,
    ...sentences,
  ]);

  return (
    <TouchableCard
      label={label}
      edgeColor={colors[ACTIVITY_STYLES[item.type].color]}
      onPress={() => navigation.navigate('ItemDetail', { member, item, searchText })}
    >
      <Row isSpaceBetween canWrap>
        <Row>
          <TypeBadge type={item.type} />
          {isNew && <Badge label="New" color="onBrand" background="brand" />}
        </Row>
        <AppText variant="secondary">{labelItemDate(item, formatWeekdayDate(item.date))}</AppText>
      </Row>
      <AppText variant="cardTitle">{item.title}</AppText>
      {children}
    </TouchableCard>
  );
}
