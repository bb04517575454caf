import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { Button } from '@/components/primitives/Button';
import { ListCard } from '@/components/primitives/Card';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { Row, Stack } from '@/components/primitives/Stack';
import { Touchable } from '@/components/primitives/Touchable';
import type { Role } from '@/model/member/profile';
import type { RolePeriod } from '@/model/member/rolePeriod';
import { joinSentences } from '@/model/text/formatText';
import { openWebPage } from '@/services/deviceActions';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';
import { describePeriod } from './describePeriod';
import type { RoleGroup } from './roleGroups';

const COLLAPSED_ROLE_COUNT = 5;

const KINDS: Record<Role['kind'], { title: string; icon: IconName }> = {
  government: { title: 'Government posts', icon: 'business-outline' },
  opposition: { title: 'Opposition posts', icon: 'chatbubbles-outline' },
  other: { title: 'Other posts', icon: 'ribbon-outline' },
  committee: { title: 'Committees', icon: 'people-outline' },
  billCommittee: { title: 'Bill committees', icon: 'document-text-outline' },
};

function RoleRow({ role, period }: { role: Role; period: RolePeriod }): ReactNode {
  const dates = describePeriod(role, period === 'current');
  const isChair = role.detail === 'Chair';
  return (
    <Touchable
      role="link"
      aria-label={joinSentences([role.name, role.detail, dates])}
      onPress={() => openWebPage(role.sourceUrl)}
    >
      <Row style={styles.row}>
        <Stack isFlexible>
          <AppText variant="strong">{role.name}</AppText>
          {!!role.detail && !isChair && <AppText variant="secondary">{role.detail}</AppText>}
          <Row canWrap>
            {isChair && <Badge label="Chair" color="brand" background="brandTint" />}
            <AppText variant="secondary">{dates}</AppText>
          </Row>
        </Stack>
        <Icon name="open-outline" color="textSecondary" size={18} />
      </Row>
    </Touchable>
  );
}

export function RoleGroupCard({
  group,
  period,
}: {
  group: RoleGroup;
  period: RolePeriod;
}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, icon } = KINDS[group.kind];
  const canCollapse = period !== 'current' && group.roles.length > COLLAPSED_ROLE_COUNT + 1;
  const roles =
    canCollapse && !isExpanded ? group.roles.slice(0, COLLAPSED_ROLE_COUNT) : group.roles;

  return (
    <ListCard>
      <Row style={styles.row}>
        <Icon name={icon} size={18} />
        <AppText role="heading" variant="secondaryStrong" color="brand" style={layoutStyles.fill}>
          {title}
        </AppText>
      </Row>
      {roles.map((role) => (
        <RoleRow key={role.id} role={role} period={period} />
      ))}
      {canCollapse && (
        <Button
          variant="plain"
          label={
            isExpanded ? 'Show fewer' : `Show all ${group.roles.length} ${title.toLowerCase()}`
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm + 2 } });
