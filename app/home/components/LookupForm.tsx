import { type ReactNode, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Note } from '@/components/primitives/Note';
import { SegmentedControl } from '@/components/primitives/SegmentedControl';
import { TextField } from '@/components/primitives/TextField';
import type { LookupControls } from '@/home/hooks/useLookup';
import type { LookupFormState } from '@/home/hooks/useLookupForm';
import { LOOKUP_KINDS } from '@/home/lookupKinds';
import { type ParsedLookup, parseLookup } from '@/model/member/lookup';
import { LookupFailure } from './LookupFailure';

const KIND_OPTIONS = (['postcode', 'name', 'constituency'] as const).map((kind) => ({
  value: kind,
  label: LOOKUP_KINDS[kind].label,
}));

/** The window width, at the default text size, that fits the field and a labelled button. */
const MIN_WIDTH_FOR_BUTTON_LABEL = 360;

type InputError = Extract<ParsedLookup, { status: 'invalid' }>;

interface Props {
  form: LookupFormState;
  controls: LookupControls;
  isCompact: boolean;
}

export function LookupForm({ form, controls, isCompact }: Props): ReactNode {
  const { kind, text, updateValues } = form;
  const { runLookup, cancelLookup } = controls;
  const state = controls.state?.origin === 'form' ? controls.state : null;
  const [inputError, setInputError] = useState<InputError | null>(null);
  const { width, fontScale } = useWindowDimensions();
  const { label, icon, inputProps } = LOOKUP_KINDS[kind];
  const suggestedPostcode = inputError?.suggestedPostcode;
  const isIconOnly = isCompact && width / fontScale < MIN_WIDTH_FOR_BUTTON_LABEL;

  function editValues(values: Parameters<typeof updateValues>[0]): void {
    setInputError(null);
    cancelLookup();
    updateValues(values);
  }

  function submitText(submittedText: string): void {
    const parsed = parseLookup(kind, submittedText);
    if (parsed.status === 'invalid') return setInputError(parsed);
    Keyboard.dismiss();
    runLookup(parsed.lookup, 'form');
  }

  const searchButton = (
    <Button
      label="Search"
      icon={isIconOnly ? 'search' : undefined}
      isLabelHidden={isIconOnly}
      isBusy={state?.status === 'loading'}
      onPress={() => submitText(text)}
    />
  );

  return (
    <>
      <Card gap={isCompact ? 'sm' : 'md'}>
        {!isCompact && (
          <AppText role="heading" variant="title">
            Find your MP
          </AppText>
        )}
        <SegmentedControl
          label="Search by"
          options={KIND_OPTIONS}
          selectedValue={kind}
          onSelect={(nextKind) => editValues({ kind: nextKind })}
        />
        <TextField
          {...inputProps}
          placeholder={isIconOnly ? label : inputProps.placeholder}
          isInsideCard
          label={label}
          icon={icon}
          value={text}
          errorMessage={inputError?.message}
          action={isCompact && searchButton}
          submitBehavior="submit"
          onSubmitEditing={() => submitText(text)}
          onChangeText={(nextText) => editValues({ text: nextText })}
        />
        {suggestedPostcode && (
          <Button
            variant="tinted"
            label={`Did you mean ${suggestedPostcode}?`}
            onPress={() => {
              editValues({ text: suggestedPostcode });
              submitText(suggestedPostcode);
            }}
          />
        )}
        {!isCompact && (
          <>
            {searchButton}
            <Note icon="lock-closed-outline" text="Sent only to Parliament. Never to us." />
          </>
        )}
      </Card>
      {state && <LookupFailure state={state} onRetry={runLookup} />}
    </>
  );
}
