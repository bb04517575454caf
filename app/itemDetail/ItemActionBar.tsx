import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { Row } from '@/components/primitives/Stack';
import { useWriteToMember } from '@/components/profile/useWriteToMember';
import type { ActivityItem } from '@/model/activity/activity';
import type { Member } from '@/model/member/member';
import { openWebPage } from '@/services/deviceActions';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { useContentInsets } from '@/theme/useContentInsets';

export function ItemActionBar({ item, member }: { item: ActivityItem; member: Member }): ReactNode {
  const styles = useStyles();
  const { paddingHorizontal, paddingBottom } = useContentInsets();
  const { writeToMember, isPreparing } = useWriteToMember(member, item);
  return (
    <Row style={[styles.bar, { paddingHorizontal, paddingBottom: paddingBottom - SPACING.xs }]}>
      <Button
        icon="open-outline"
        label="View original record"
        style={layoutStyles.fill}
        onPress={() => openWebPage(item.sourceUrl)}
      />
      {member.status === 'current' && (
        <Button
          isLabelHidden
          variant="tinted"
          icon="mail-outline"
          label={`Write to ${member.displayName} about this`}
          isBusy={isPreparing}
          isDisabled={isPreparing}
          onPress={writeToMember}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bar: {
      alignItems: 'stretch',
      paddingTop: SPACING.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.divider,
    },
  }),
);
