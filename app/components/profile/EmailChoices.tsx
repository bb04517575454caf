import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { IconButton } from '@/components/primitives/Button';
import { ListCard } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { Note } from '@/components/primitives/Note';
import { Row, Stack } from '@/components/primitives/Stack';
import { Touchable } from '@/components/primitives/Touchable';
import { type EmailChoice, getEmailChoices } from '@/model/member/emailDraft';
import type { ContactDetails } from '@/model/member/profile';
import { joinDetails, joinSentences } from '@/model/text/formatText';
import { useAnnouncement } from '@/services/useAnnouncement';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';

const TITLE = 'Choose an address';

export interface EmailChoicesProps {
  details: ContactDetails;
  onSelect: (address: string) => void;
  onCancel: () => void;
}

function ChoiceRow({ choice, onPress }: { choice: EmailChoice; onPress: () => void }): ReactNode {
  const officeNames = joinDetails([...new Set(choice.offices.map(({ name }) => name))]);
  const notes = [...new Set(choice.offices.flatMap((office) => office.notes ?? []))];
  return (
    <Touchable
      aria-label={joinSentences([officeNames, choice.address, ...notes])}
      style={styles.row}
      onPress={onPress}
    >
      <Row gap="md">
        <Stack isFlexible gap="xs">
          <Stack>
            <AppText variant="strong">{officeNames}</AppText>
            <AppText color="brand">{choice.address}</AppText>
          </Stack>
          {notes.map((note) => (
            <Note key={note} text={note} />
          ))}
        </Stack>
        <Icon name="chevron-forward" color="textSecondary" size={18} />
      </Row>
    </Touchable>
  );
}

/** The member's email addresses, with every note that the record puts beside an office. */
export function EmailChoices({ details, onSelect, onCancel }: EmailChoicesProps): ReactNode {
  useAnnouncement(TITLE);
  const otherNotes = details.offices.flatMap(({ name, emails, notes }) =>
    emails.length === 0 && notes ? [`${name}: ${notes}`] : [],
  );
  return (
    <ListCard>
      <Row style={styles.titleRow}>
        <AppText role="heading" variant="cardTitle" style={layoutStyles.fill}>
          {TITLE}
        </AppText>
        <IconButton
          icon="close"
          label="Cancel"
          color="textSecondary"
          size={20}
          onPress={onCancel}
        />
      </Row>
      {getEmailChoices(details).map((choice) => (
        <ChoiceRow key={choice.address} choice={choice} onPress={() => onSelect(choice.address)} />
      ))}
      {otherNotes.map((note, index) => (
        <Stack key={index} style={styles.row}>
          <Note text={note} />
        </Stack>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, and not its larger touch target, with the card's padding.
  titleRow: { marginRight: -SPACING.md },
  row: { paddingVertical: SPACING.sm + 2 },
});
