import { type ReactNode, useState } from 'react';

import { TextField } from '@/components/primitives/TextField';
import { parseRecordQuery } from '@/recordSearch/parseRecordQuery';

interface Props {
  /** Receives clean text when the return key is pressed, and null when there is nothing to search for. */
  onSearch: (searchText: string | null) => void;
}

export function SearchField({ onSearch }: Props): ReactNode {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
    if (nextText === '') onSearch(null);
  }

  function submitText(): void {
    const parsed = parseRecordQuery(text);
    setErrorMessage(parsed.status === 'valid' ? null : parsed.message);
    onSearch(parsed.status === 'valid' ? parsed.text : null);
  }

  return (
    <TextField
      label="Search this MP’s record"
      placeholder="A topic, a bill or a phrase"
      icon="search-outline"
      autoFocus
      value={text}
      errorMessage={errorMessage}
      onChangeText={changeText}
      onSubmitEditing={submitText}
    />
  );
}
