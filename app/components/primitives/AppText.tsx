import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function AppText({ variant = 'body', color, style, ...textProps }: Props): ReactNode {
  const { colors } = useTheme();
  const token = color ?? (variant === 'secondary' ? 'textSecondary' : 'textPrimary');
  return <Text {...textProps} style={[TEXT_VARIANTS[variant], { color: colors[token] }, style]} />;
}
