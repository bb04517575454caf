import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { useContentInsets } from '@/theme/useContentInsets';

const TAB_ICONS: Record<string, IconName> = {
  Activity: 'pulse-outline',
  Roles: 'people-outline',
  Interests: 'briefcase-outline',
  Contact: 'mail-outline',
};

// Four labels fit 320 pt up to this scale. Beyond it, a long press shows iOS's large content viewer.
const MAX_LABEL_SCALE = 1.35;

/** The stock bar gives tabs equal widths, which truncates "Roles & Committees". */
export function ProfileTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const paddingHorizontal = useContentInsets().paddingHorizontal - SPACING.gutter;
  return (
    <View role="tablist" style={[styles.bar, { paddingHorizontal, paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const label = descriptors[key]?.options.title ?? name;
        const isSelected = index === state.index;
        const color = isSelected ? 'brand' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            style={[styles.tab, name === 'Roles' && layoutStyles.shrink]}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          >
            <Icon name={TAB_ICONS[name] ?? 'ellipse-outline'} size={24} color={color} />
            <AppText
              variant="label"
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={layoutStyles.centerText}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.surface,
    },
    tab: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACING.xs, paddingVertical: 6 },
  }),
);
