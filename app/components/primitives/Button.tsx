import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook, useTheme } from '@/theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: 'filled' | 'tinted' | 'plain';
  icon?: IconName;
  isLabelHidden?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'filled',
  icon,
  isLabelHidden = false,
  isBusy = false,
  isDisabled = false,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = variant === 'filled' ? 'onBrand' : 'brand';
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && !isBusy && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      {!isLabelHidden && (
        <AppText
          variant={variant === 'plain' ? 'strong' : 'button'}
          color={color}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  size?: number;
}

export function IconButton({ icon, label, onPress, color, size = 24 }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().iconButton}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.card,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.button,
    },
    filled: { minHeight: 48, backgroundColor: colors.brand },
    tinted: {
      minHeight: 48,
      borderWidth: 1,
      borderColor: colors.brandBorder,
      backgroundColor: colors.brandTint,
    },
    plain: { paddingHorizontal: SPACING.xs },
    disabled: { opacity: 0.5 },
    label: { flexShrink: 1, textAlign: 'center' },
    iconButton: { alignItems: 'center', justifyContent: 'center' },
  }),
);
