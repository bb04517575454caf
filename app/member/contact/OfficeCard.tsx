import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { Note } from '@/components/primitives/Note';
import { createMailtoUrl } from '@/model/member/emailDraft';
import { getOfficeNumbers, isTextNumber } from '@/model/member/phoneNumbers';
import type { ContactPoint, PhoneNumber } from '@/model/member/profile';
import { NOT_RECORDED } from '@/model/text/messages';
import { copyText, openEmailApp, openMessagingApp, openPhoneApp } from '@/services/deviceActions';
import { SPACING } from '@/theme/metrics';

type RowProps = ComponentProps<typeof ListRow>;

function createCopyAction(text: string, fieldName: string): NonNullable<RowProps['action']> {
  return {
    icon: 'copy-outline',
    label: `Copy ${text}`,
    onPress: () => copyText(text, `${fieldName} copied.`),
  };
}

function createEmailRow(email: string): RowProps {
  return {
    icon: 'mail-outline',
    title: email,
    subtitle: 'Email',
    spokenLabel: `Email ${email}`,
    onPress: () => openEmailApp(createMailtoUrl(email), email),
    action: createCopyAction(email, 'Email address'),
  };
}

function createPhoneRow({ number, label, dialString }: PhoneNumber): RowProps {
  const action = createCopyAction(number, 'Phone number');
  const suffix = label && label !== 'Call' ? ` (${label})` : '';
  return {
    icon: 'call-outline',
    title: number,
    subtitle: `Phone${suffix}`,
    spokenLabel: `${dialString ? 'Call' : 'Phone:'} ${number}${suffix}`,
    onPress: dialString ? () => openPhoneApp(dialString, number) : action.onPress,
    action,
  };
}

function createTextRow({ number, dialString }: PhoneNumber): RowProps {
  const action = createCopyAction(number, 'Phone number');
  return {
    icon: 'chatbubble-outline',
    title: number,
    subtitle: 'Text message',
    spokenLabel: `Text ${number}`,
    onPress: dialString ? () => openMessagingApp(dialString, number) : action.onPress,
    action,
  };
}

function createAddressRow(address: string): RowProps {
  const action = createCopyAction(address, 'Address');
  return {
    icon: 'business-outline',
    title: address,
    subtitle: 'Address',
    onPress: action.onPress,
    action,
  };
}

export function OfficeCard({ office }: { office: ContactPoint }): ReactNode {
  const { emails, phones, address, notes } = office;
  const recordedRows = [
    ...emails.map(createEmailRow),
    ...getOfficeNumbers(office).map((phone) =>
      isTextNumber(phone) ? createTextRow(phone) : createPhoneRow(phone),
    ),
    ...(address ? [createAddressRow(address)] : []),
  ];
  return (
    <ListCard>
      {notes && (
        <View style={styles.notes}>
          <Note text={notes} />
        </View>
      )}
      {recordedRows.map((row, index) => (
        <ListRow key={index} {...row} />
      ))}
      {emails.length === 0 && <ListRow icon="mail-outline" title={NOT_RECORDED} subtitle="Email" />}
      {phones.length === 0 && <ListRow icon="call-outline" title={NOT_RECORDED} subtitle="Phone" />}
      {!address && <ListRow icon="business-outline" title={NOT_RECORDED} subtitle="Address" />}
    </ListCard>
  );
}

const styles = StyleSheet.create({ notes: { paddingVertical: SPACING.md } });
