import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CARD_EDGE_WIDTH, CARD_SHADOW, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  edgeColor?: string;
  gap?: keyof typeof SPACING;
  style?: StyleProp<ViewStyle>;
}

function useCardStyle({ edgeColor, gap = 'sm', style }: Props): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [
    styles.card,
    { gap: SPACING[gap] },
    edgeColor !== undefined && [styles.edge, { borderLeftColor: edgeColor }],
    style,
  ];
}

export function Card(props: Props): ReactNode {
  return <View style={useCardStyle(props)}>{props.children}</View>;
}

interface TouchableCardProps extends Props {
  /** The whole card as one sentence. */
  label: string;
  role?: 'button' | 'link';
  onPress: () => void;
}

export function TouchableCard(props: TouchableCardProps): ReactNode {
  const { label, role, onPress, children } = props;
  return (
    <Touchable role={role} aria-label={label} onPress={onPress} style={useCardStyle(props)}>
      {children}
    </Touchable>
  );
}

/** A card of rows with a divider between each pair. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    card: {
      padding: SPACING.card,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
      boxShadow: CARD_SHADOW,
    },
    edge: { borderLeftWidth: CARD_EDGE_WIDTH, paddingLeft: SPACING.card - CARD_EDGE_WIDTH },
    list: { gap: 0, paddingVertical: SPACING.xs },
    divider: { height: 1, backgroundColor: colors.divider },
  }),
);
