import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Touchable } from '@/components/primitives/Touchable';
import type { Member } from '@/model/member/member';
import { playSelectionHaptic } from '@/services/deviceActions';
import { showToast } from '@/services/toast';
import { useMyMp } from '@/store/myMpStore';
import { useRecentLookups } from '@/store/recentLookupStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the control. The platform's switch inside it only shows the state. */
function SwitchRow({ label, value, onValueChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      style={styles.row}
      onPress={() => onValueChange(!value)}
    >
      <AppText variant="strong" style={layoutStyles.fill}>
        {label}
      </AppText>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={colors.switchThumb}
          trackColor={{ true: colors.brand, false: colors.switchTrack }}
        />
      </View>
    </Touchable>
  );
}

export function MyMpSwitch({ member }: { member: Member }): ReactNode {
  const { lookups } = useRecentLookups();
  const { myMp, setMyMp, unsetMyMp, restoreMyMp } = useMyMp();

  function changeMyMp(isMyMp: boolean): void {
    playSelectionHaptic();
    if (!isMyMp) return unsetMyMp();
    const postcodeLookup = lookups.find(
      ({ kind, memberId }) => kind === 'postcode' && memberId === member.id,
    );
    setMyMp(member, postcodeLookup?.query ?? null);
    if (myMp && myMp.member.id !== member.id) {
      showToast(`${member.displayName} replaces ${myMp.member.displayName} as your MP.`, 'info', {
        label: 'Undo',
        onPress: () => restoreMyMp(myMp),
      });
    }
  }

  return (
    <SwitchRow
      label="Set as my MP"
      value={myMp?.member.id === member.id}
      onValueChange={changeMyMp}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  indicator: { pointerEvents: 'none' },
});
