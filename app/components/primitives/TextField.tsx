import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/services/useAnnouncement';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook, useTheme } from '@/theme/theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';

interface Props extends TextInputProps {
  label: string;
  icon: IconName;
  value: string;
  onChangeText: (text: string) => void;
  errorMessage?: string | null;
  /** Gives the field a background that stands out from a card. */
  isInsideCard?: boolean;
  /** A control beside the field. */
  action?: ReactNode;
}

export function TextField({
  label,
  icon,
  errorMessage = null,
  isInsideCard = false,
  action,
  ...inputProps
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);

  return (
    <Stack gap="sm">
      <Row>
        <Row
          isFlexible
          style={[
            styles.field,
            isInsideCard && styles.inset,
            isFocused && styles.focused,
            !!errorMessage && styles.invalid,
          ]}
        >
          <Icon name={icon} color="textSecondary" />
          <TextInput
            aria-label={label}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            placeholderTextColor={colors.textSecondary}
            style={styles.input}
            {...inputProps}
            onBlur={(event) => {
              setIsFocused(false);
              inputProps.onBlur?.(event);
            }}
            onFocus={(event) => {
              setIsFocused(true);
              inputProps.onFocus?.(event);
            }}
          />
          {inputProps.value !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear text"
              color="textSecondary"
              size={18}
              onPress={() => inputProps.onChangeText('')}
            />
          )}
        </Row>
        {action}
      </Row>
      {errorMessage && (
        <Row>
          <Icon name="alert-circle" color="negative" size={16} />
          <AppText variant="secondaryStrong" color="negative" style={layoutStyles.fill}>
            {errorMessage}
          </AppText>
        </Row>
      )}
    </Stack>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    field: {
      paddingLeft: SPACING.md,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: RADIUS.button,
      backgroundColor: colors.surface,
    },
    inset: { backgroundColor: colors.screenBackground },
    focused: { borderColor: colors.brand },
    invalid: { borderColor: colors.negative },
    input: {
      flex: 1,
      minHeight: 46,
      paddingVertical: SPACING.sm,
      fontSize: 16,
      color: colors.textPrimary,
    },
  }),
);
