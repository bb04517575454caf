import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '../services/deviceActions';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

/** Chips wrap, so that none is hidden on a narrow screen or at large text sizes. */
export function ChipGroup<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            aria-selected={isSelected}
            style={styles.target}
            onPress={() => {
              playSelectionHaptic();
              onSelect(value);
            }}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText variant="secondaryStrong" color={isSelected ? 'onBrand' : 'textSecondary'}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
    target: { flexShrink: 1, paddingVertical: SPACING.xs },
    chip: {
      alignItems: 'center',
      paddingHorizontal: 11,
      paddingVertical: SPACING.sm,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
    },
    selectedChip: { borderColor: colors.brand, backgroundColor: colors.brand },
  }),
);
