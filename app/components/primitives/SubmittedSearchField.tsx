import { type ReactNode, useState } from 'react';

import { parseSearchText } from '@/model/text/searchText';
import { TextField } from './TextField';

interface Props {
  label: string;
  placeholder: string;
  initialText?: string;
  autoFocus?: boolean;
  /** Receives clean text when the return key is pressed, and null when the field is emptied. */
  onSearch: (searchText: string | null) => void;
}

export function SubmittedSearchField({ initialText = '', onSearch, ...props }: Props): ReactNode {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
    if (nextText === '') onSearch(null);
  }

  function submitText(): void {
    const parsed = parseSearchText(text);
    if (parsed.status === 'valid') onSearch(parsed.text);
    else setErrorMessage(parsed.message);
  }

  return (
    <TextField
      {...props}
      icon="search-outline"
      value={text}
      errorMessage={errorMessage}
      onChangeText={changeText}
      onSubmitEditing={submitText}
    />
  );
}
