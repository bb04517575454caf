import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { createStyleHook, useTheme } from '@/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the text or control beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'brand' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}

export function IconBox({ name, color }: Omit<Props, 'size'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name={name} color={color} size={18} />
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    box: {
      width: 36,
      height: 36,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.button,
      backgroundColor: colors.surfaceMuted,
    },
  }),
);
