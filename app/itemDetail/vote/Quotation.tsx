import type { ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Stack } from '@/components/primitives/Stack';

interface Props {
  /** Paragraphs are separated by `\n`. */
  text: string;
  attribution: string;
}

/** Words from the record, followed by whose they are. */
export function Quotation({ text, attribution }: Props): ReactNode {
  return (
    <Stack gap="sm">
      {text.split('\n').map((paragraph, index) => (
        <AppText key={index} selectable variant="quote">
          {paragraph}
        </AppText>
      ))}
      <AppText variant="secondary">{attribution}</AppText>
    </Stack>
  );
}
