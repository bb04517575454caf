import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { OriginalRecordBar } from '@/components/primitives/OriginalRecordBar';
import { EmailChoices } from '@/components/profile/EmailChoices';
import { useWriteToMember } from '@/components/profile/useWriteToMember';
import type { ActivityItem } from '@/model/activity/activity';
import type { Member } from '@/model/member/member';
import { SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { useContentInsets } from '@/theme/useContentInsets';

export function ItemActionBar({ item, member }: { item: ActivityItem; member: Member }): ReactNode {
  const styles = useStyles();
  const { paddingHorizontal } = useContentInsets();
  const { writeToMember, isPreparing, choices } = useWriteToMember(member, item);
  return (
    <>
      {choices && (
        <ScrollView
          style={styles.choices}
          contentContainerStyle={{ paddingHorizontal, paddingVertical: SPACING.md }}
        >
          <EmailChoices {...choices} />
        </ScrollView>
      )}
      <OriginalRecordBar url={item.sourceUrl}>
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
      </OriginalRecordBar>
    </>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    choices: { flexGrow: 0, flexShrink: 0, maxHeight: '65%', backgroundColor: colors.surfaceMuted },
  }),
);
