import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinSentences } from '@/model/text/formatText';
import type { ColorToken } from '@/theme/colors';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconName;
  /** Null when the count is unknown. */
  count: number | null;
  color: ColorToken;
  caption: string | null;
  /** Opens what was counted. A tile with nothing counted is static. */
  onPress: () => void;
}

export function StatTile({ label, icon, count, color, caption, onPress }: Props): ReactNode {
  const styles = useStyles();
  const spokenLabel = joinSentences([count === null ? label : `${label}: ${count}`, caption]);
  const figureColor = count ? color : 'textSecondary';
  const content = (
    <>
      <Row isSpaceBetween>
        <AppText variant="figure" color={figureColor}>
          {count ?? '–'}
        </AppText>
        <Icon name={icon} color={figureColor} size={22} />
      </Row>
      <Row gap="xs">
        <AppText variant="secondaryStrong" style={layoutStyles.shrink}>
          {label}
        </AppText>
        {!!count && <Icon name="chevron-forward" color="textSecondary" size={14} />}
      </Row>
      {!!caption && <AppText variant="secondary">{caption}</AppText>}
    </>
  );

  return count ? (
    <Touchable aria-label={spokenLabel} style={styles.tile} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={spokenLabel} style={styles.tile}>
      {content}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      alignSelf: 'stretch',
      gap: 2,
      padding: SPACING.md,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surfaceMuted,
    },
  }),
);
