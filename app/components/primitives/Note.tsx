import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface Props {
  text: string;
  icon?: IconName;
}

/** A quiet line in the app's own voice. */
export function Note({
  text,
  icon = 'information-circle-outline',
  color = 'textSecondary',
}: Props & { color?: ColorToken }): ReactNode {
  const styles = useStyles();
  return (
    <Row style={layoutStyles.alignTop}>
      <View style={styles.noteIcon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <AppText variant="secondary" color={color} style={layoutStyles.fill}>
        {text}
      </AppText>
    </Row>
  );
}

/** A notice that changes how the rest of the screen should be read. */
export function Banner({ text, icon = 'information-circle-outline' }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.banner}>
      <Icon name={icon} color="warning" />
      <AppText variant="secondaryStrong" style={layoutStyles.fill}>
        {text}
      </AppText>
    </Row>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    noteIcon: { paddingTop: 1 },
    banner: {
      padding: SPACING.md,
      borderRadius: RADIUS.button,
      backgroundColor: colors.warningTint,
    },
  }),
);
