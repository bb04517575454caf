import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { playSelectionHaptic } from '@/services/deviceActions';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const CHIP_GAP = 5;
const MIN_CHIP_PADDING = 6;

export interface ChoiceProps<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

function Chips<Value extends string>({
  options,
  selectedValue,
  onSelect,
  isStretched,
}: ChoiceProps<Value> & { isStretched: boolean }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return options.map(({ value, label }) => {
    const isSelected = value === selectedValue;
    return (
      <Touchable
        key={value}
        aria-selected={isSelected}
        style={[styles.target, isStretched && styles.stretchedTarget]}
        onPress={() => {
          playSelectionHaptic();
          onSelect(value);
        }}
      >
        <View
          style={[
            styles.chip,
            isStretched && { paddingHorizontal: MIN_CHIP_PADDING * fontScale },
            isSelected && styles.selectedChip,
          ]}
        >
          <AppText variant="secondaryStrong" color={isSelected ? 'onBrand' : 'textSecondary'}>
            {label}
          </AppText>
        </View>
      </Touchable>
    );
  });
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  return (
    <View style={useStyles().group}>
      <Chips {...props} isStretched={false} />
    </View>
  );
}

/** Filter chips that fill one line of the content column, and scroll when they need more. */
export function ChipBar<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      <Chips {...props} isStretched />
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CHIP_GAP },
    bar: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
    barContent: { flexGrow: 1, gap: CHIP_GAP, paddingHorizontal: SPACING.gutter },
    target: { flexShrink: 1, paddingVertical: SPACING.xs },
    stretchedTarget: { flexGrow: 1, flexShrink: 0 },
    chip: {
      alignItems: 'center',
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
    },
    selectedChip: { borderColor: colors.brand, backgroundColor: colors.brand },
  }),
);
