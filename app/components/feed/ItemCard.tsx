import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACTIVITY_STYLES } from '@/components/activity/activityStyles';
import { TypeBadge } from '@/components/activity/TypeBadge';
import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { Divider } from '@/components/primitives/Card';
import { Row, Stack } from '@/components/primitives/Stack';
import { Touchable } from '@/components/primitives/Touchable';
import type { ActivityItem } from '@/model/activity/activity';
import { labelItemDate, TYPE_LABELS } from '@/model/activity/activityLabels';
import { formatLongDate, formatShortDate, formatWeekdayDate } from '@/model/dates/formatDate';
import type { Member } from '@/model/member/member';
import { joinSentences } from '@/model/text/formatText';
import { useAppNavigation } from '@/services/useAppNavigation';
import { layoutStyles } from '@/theme/layoutStyles';
import { CARD_EDGE_WIDTH, CARD_SHADOW, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook, useTheme } from '@/theme/theme';
import type { CardGroup } from './feedRows';

interface Props extends PropsWithChildren {
  item: ActivityItem;
  member: Member;
  /** What `children` say, for screen readers. */
  sentences: (string | null | undefined)[];
  /** Makes the item one row of a card that it shares. */
  group?: CardGroup | null;
  /** Replaces the plain title, for example to highlight a match. */
  title?: ReactNode;
  isNew?: boolean;
  searchText?: string;
}

/** The frame of an item in any list, with the space below it. It opens Item Detail. */
export function ItemCard(props: Props): ReactNode {
  const {
    item,
    member,
    sentences,
    group = null,
    title = item.title,
    isNew = false,
    searchText,
    children,
  } = props;
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { colors } = useTheme();
  // Search results have no month heading to give the year.
  const formatCardDate = searchText === undefined ? formatWeekdayDate : formatShortDate;
  const isFirst = !group || group.index === 0;
  const isLast = !group || group.index === group.itemCount - 1;
  const newBadge = isNew && <Badge label="New" color="onBrand" background="brand" />;
  const label = joinSentences([
    `${TYPE_LABELS[item.type].singular}, ${labelItemDate(item, formatLongDate(item.date))}`,
    isNew && 'New since your last visit',
    item.title,
    ...sentences,
  ]);

  return (
    <View style={isLast && layoutStyles.listItem}>
      <View
        style={[
          styles.card,
          { borderLeftColor: colors[ACTIVITY_STYLES[item.type].color] },
          isFirst && styles.first,
          isLast && styles.last,
          !group && styles.shadow,
        ]}
      >
        <Touchable
          aria-label={label}
          style={styles.content}
          onPress={() => navigation.push('ItemDetail', { member, item, searchText })}
        >
          {isFirst && (
            <Stack gap="sm" style={styles.heading}>
              {!group?.isTitleOnly && (
                <Row isSpaceBetween canWrap>
                  <Row>
                    <TypeBadge type={item.type} count={group?.itemCount} />
                    {!group && newBadge}
                  </Row>
                  <AppText variant="secondary">
                    {labelItemDate(item, formatCardDate(item.date))}
                  </AppText>
                </Row>
              )}
              <AppText variant="cardTitle">{group ? group.title : title}</AppText>
            </Stack>
          )}
          {group && (
            <View style={styles.divider}>
              <Divider />
            </View>
          )}
          {group && isNew && <Row>{newBadge}</Row>}
          {children}
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    card: { borderLeftWidth: CARD_EDGE_WIDTH, backgroundColor: colors.surface },
    first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    // The shadow of one row would fall on the next, so a shared card has none.
    shadow: { boxShadow: CARD_SHADOW },
    content: {
      gap: SPACING.sm,
      padding: SPACING.card,
      paddingTop: 0,
      paddingLeft: SPACING.card - CARD_EDGE_WIDTH,
    },
    heading: { paddingTop: SPACING.card },
    divider: { paddingBottom: SPACING.xs },
  }),
);
