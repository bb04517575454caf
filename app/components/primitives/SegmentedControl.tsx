import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/services/deviceActions';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './ChipGroup';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value> & { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => {
              playSelectionHaptic();
              onSelect(option.value);
            }}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText variant="control" color={isSelected ? 'onBrand' : 'textSecondary'}>
                {option.label}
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
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: RADIUS.button,
      backgroundColor: colors.surfaceMuted,
    },
    target: { flexGrow: 1, padding: 3 },
    segment: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACING.xs,
      borderRadius: RADIUS.button - 2,
    },
    selectedSegment: { backgroundColor: colors.brand },
  }),
);
