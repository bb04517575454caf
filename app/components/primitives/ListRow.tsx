import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { joinSentences } from '@/model/text/formatText';
import { SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon, IconBox, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string | null;
  /** Without it the row is muted, static text. */
  onPress?: () => void;
  spokenLabel?: string;
  /** `link` leaves the app; `screen` opens another screen. */
  destination?: 'link' | 'screen';
  action?: { icon: IconName; label: string; onPress: () => void };
}

/** An icon-box row of a `ListCard`. */
export function ListRow(props: Props): ReactNode {
  const { icon, title, subtitle, onPress, spokenLabel, destination, action } = props;
  const label = spokenLabel ?? (subtitle ? joinSentences([title, subtitle]) : title);
  const content = (
    <>
      <IconBox name={icon} color={onPress ? 'brand' : 'textSecondary'} />
      <Stack isFlexible>
        <AppText
          variant={onPress ? 'strong' : 'body'}
          color={onPress ? 'textPrimary' : 'textSecondary'}
        >
          {title}
        </AppText>
        {!!subtitle && <AppText variant="secondary">{subtitle}</AppText>}
      </Stack>
      {destination && (
        <Icon
          name={destination === 'link' ? 'open-outline' : 'chevron-forward'}
          color="textSecondary"
          size={18}
        />
      )}
    </>
  );

  return (
    <Row gap="xs" style={action && styles.withAction}>
      {onPress ? (
        <Touchable
          role={destination === 'link' ? 'link' : 'button'}
          aria-label={label}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <Stack accessible aria-label={label} style={styles.content}>
          {content}
        </Stack>
      )}
      {action && <IconButton {...action} color="textSecondary" size={19} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  // Aligns the action's icon, and not its larger touch target, with the card's padding.
  withAction: { marginRight: -SPACING.md },
});
