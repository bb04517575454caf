import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Note } from '@/components/primitives/Note';
import { SegmentedControl } from '@/components/primitives/SegmentedControl';
import { TextField } from '@/components/primitives/TextField';
import { LOOKUP_KINDS } from '@/home/lookupKinds';
import { type Lookup, type LookupKind, parseLookup } from '@/model/member/lookup';

const KIND_OPTIONS = (['postcode', 'name', 'constituency'] as const).map((kind) => ({
  value: kind,
  label: LOOKUP_KINDS[kind].label,
}));

interface Props {
  kind: LookupKind;
  onChangeKind: (kind: LookupKind) => void;
  isLoading: boolean;
  /** Why the last valid lookup was refused. */
  errorMessage: string | null;
  onSubmit: (lookup: Lookup) => void;
  onEdit: () => void;
}

export function LookupForm(props: Props): ReactNode {
  const { kind, onChangeKind, isLoading, errorMessage, onSubmit, onEdit } = props;
  const [texts, setTexts] = useState({ postcode: '', name: '', constituency: '' });
  const [formatMessage, setFormatMessage] = useState<string | null>(null);
  const { label, icon, inputProps } = LOOKUP_KINDS[kind];

  function clearMessages(): void {
    setFormatMessage(null);
    onEdit();
  }

  function submitLookup(): void {
    const parsed = parseLookup(kind, texts[kind]);
    if (parsed.status === 'invalid') return setFormatMessage(parsed.message);
    Keyboard.dismiss();
    onSubmit(parsed.lookup);
  }

  return (
    <Card gap="md">
      <AppText role="heading" variant="title">
        Find your MP
      </AppText>
      <SegmentedControl
        label="Search by"
        options={KIND_OPTIONS}
        selectedValue={kind}
        onSelect={(nextKind) => {
          clearMessages();
          onChangeKind(nextKind);
        }}
      />
      <TextField
        {...inputProps}
        isInsideCard
        label={label}
        icon={icon}
        value={texts[kind]}
        errorMessage={formatMessage ?? errorMessage}
        submitBehavior="submit"
        onSubmitEditing={submitLookup}
        onChangeText={(text) => {
          clearMessages();
          setTexts({ ...texts, [kind]: text });
        }}
      />
      <Button label="Search" isBusy={isLoading} onPress={submitLookup} />
      <Note icon="lock-closed-outline" text="Sent only to Parliament. Never to us." />
    </Card>
  );
}
