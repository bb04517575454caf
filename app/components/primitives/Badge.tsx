import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
  color?: ColorToken;
  background?: ColorToken;
}

/** Neutral by default, as the member's own vote must be. */
export function Badge({
  label,
  icon,
  color = 'textPrimary',
  background = 'neutralTint',
}: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="label" color={color} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
}

/** `dotColor` is a colour value, because party colours come from the record. */
export function DotLabel({
  label,
  dotColor,
}: {
  label: string;
  dotColor: string | null;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: dotColor ?? colors.textSecondary }]} />
      <AppText variant="secondaryStrong" style={layoutStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 5 },
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.badge },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
