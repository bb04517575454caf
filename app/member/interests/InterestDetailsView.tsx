import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { SHARE_ICON } from '@/components/primitives/shareIcon';
import { Row, Stack } from '@/components/primitives/Stack';
import { useProfile } from '@/components/profile/useProfile';
import type { Interest } from '@/model/member/interest';
import { getMemberPageUrl } from '@/model/recordUrls';
import { openWebPage, shareText } from '@/services/deviceActions';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { createInterestDetails, type DetailGroup } from './interestDetails';
import { createInterestShareText } from './interestShareText';

function DetailGroupView({ group: { title, lines } }: { group: DetailGroup }): ReactNode {
  const styles = useStyles();
  return (
    <Stack style={styles.group}>
      {title && <AppText variant="section">{title}</AppText>}
      {lines.map(({ label, value }, index) => (
        <Row
          key={index}
          accessible
          aria-label={`${label}: ${value}`}
          gap="md"
          style={layoutStyles.alignTop}
        >
          <AppText variant="secondary" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="secondary" color="textPrimary" style={styles.value}>
            {value}
          </AppText>
        </Row>
      ))}
    </Stack>
  );
}

interface Props {
  interest: Interest;
  categoryName: string;
  /** Given when `interest` is a payment. */
  payer?: Interest;
}

export function InterestDetailsView(props: Props): ReactNode {
  const styles = useStyles();
  const { member } = useProfile();
  const { description, groups } = createInterestDetails(props.interest);
  return (
    <Stack gap="sm">
      {description && <AppText variant="quote">{description}</AppText>}
      {groups.map((group, index) => (
        <DetailGroupView key={index} group={group} />
      ))}
      <Row canWrap gap="md" style={styles.actions}>
        <Button
          variant="plain"
          icon="open-outline"
          label="Original record"
          onPress={() => openWebPage(getMemberPageUrl(member.id, 'registeredinterests'))}
        />
        <Button
          variant="plain"
          icon={SHARE_ICON}
          label="Share"
          onPress={() => shareText(createInterestShareText(member, props))}
        />
      </Row>
    </Stack>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    group: {
      gap: 6,
      padding: SPACING.md,
      borderRadius: RADIUS.button,
      backgroundColor: colors.screenBackground,
    },
    label: { flex: 1 },
    value: { flex: 1 },
    actions: { marginTop: -SPACING.xs, marginLeft: -SPACING.xs, paddingBottom: SPACING.xs },
  }),
);
